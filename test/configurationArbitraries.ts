import * as fc from 'fast-check';

import { BUILTIN_ROW } from '../src/features/configuration/defaults';
import { LANGUAGES } from '../src/features/configuration/languages';
import { LIMITS } from '../src/features/configuration/limits';
import { createSlots } from '../src/features/configuration/slots';
import { MODIFIERS } from '../src/features/keys/chords';
import { PC_KEY_GROUPS } from '../src/features/keys/pcKeys';
import { createConfiguration, createCustomKey, createMacro, createProfile } from './configurationBuilders';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const outputText = fc.string({ unit: 'binary', minLength: 1, maxLength: LIMITS.maxOutputLength });

const step = fc.oneof(
  fc.record({ type: fc.constant('text'), text: outputText }),
  fc.record({
    type: fc.constant('chord'),
    modifiers: fc.subarray([...MODIFIERS]),
    keyCode: fc.constantFrom(...PC_KEY_GROUPS.flatMap(({ keys }) => keys.map((key) => key.keyCode))),
  }),
);

const settings = fc.record({
  enabledLanguages: fc.shuffledSubarray(
    LANGUAGES.map(({ id }) => id),
    { minLength: 1 },
  ),
  theme: fc.constantFrom('system', 'light', 'dark'),
  keySize: fc.constantFrom('s', 'm', 'l'),
  heightPct: fc.integer(LIMITS.heightPct),
  preview: fc.boolean(),
  haptic: fc.integer(LIMITS.haptic),
  volume: fc.integer(LIMITS.volume),
  longPressMs: fc.integer(LIMITS.longPressMs),
  suggestions: fc.boolean(),
  autocorrect: fc.boolean(),
  isAutoCapitalizationEnabled: fc.boolean(),
  isNumberRowEnabled: fc.boolean(),
});

const row = fc.record({
  slots: fc.shuffledSubarray(BUILTIN_ROW.slots).map(createSlots),
  pinnedKeyCount: fc.nat(LIMITS.maxPinnedKeyCount),
});

export const configurationArbitrary = fc
  .record({
    settings,
    outputs: fc.array(outputText),
    stepLists: fc.array(fc.array(step, { minLength: 1, maxLength: LIMITS.maxMacroStepCount })),
    rows: fc.array(row, { maxLength: 3 }),
  })
  .map((values) =>
    createConfiguration({
      settings: values.settings,
      customKeys: values.outputs.map((output, index) => createCustomKey({ label: `🔑${index}`, output })),
      macros: values.stepLists.map((steps, index) => createMacro({ label: `macro${index}`, steps })),
      profiles: values.rows.map((profileRow, index) =>
        createProfile({ name: `Profile ${index}`, packageNames: [`com.example.app${index}`], row: profileRow }),
      ),
    }),
  );

export function createTruncationArbitrary(text: string) {
  return fc.nat(text.length - 1).map((length) => text.slice(0, length));
}

/** The path of every value below `value`, such as `['macros', '0', 'label']`. */
function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

function replaceValue(value: unknown, [key, ...remainingPath]: string[], replacement: unknown): unknown {
  if (key === undefined) return typeof value === typeof replacement ? null : replacement;
  const parent = value as Record<string, unknown>;
  return Object.assign(Array.isArray(value) ? [] : {}, parent, {
    [key]: replaceValue(parent[key], remainingPath, replacement),
  });
}

/** The JSON text of `document` with one value replaced by null or a value of another type, and that value's field. */
export function createMistypedArbitrary(document: object) {
  const replacements = fc.constantFrom<unknown>(null, true, 1.5, 'text', [], {});
  return fc.tuple(fc.constantFrom(...listPaths(document)), replacements).map(([path, replacement]) => ({
    text: JSON.stringify(replaceValue(document, path, replacement)),
    rootField: path[0],
    fieldPath: path.join('.').replace(/\.(\d+)/g, '[$1]'),
  }));
}
