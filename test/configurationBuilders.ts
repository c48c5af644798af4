import { BUILTIN_ROW, DEFAULT_CONFIGURATION } from '../src/features/configuration/defaults';
import { LIMITS } from '../src/features/configuration/limits';
import type { Configuration, CustomKey, Macro, MacroStep, Profile, Row } from '../src/features/configuration/schemas';
import { createSlots, getSortedSlots } from '../src/features/configuration/slots';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

export const CTRL_K: MacroStep = { type: 'chord', modifiers: ['ctrl'], keyCode: 39 };
export const CTRL_B: MacroStep = { type: 'chord', modifiers: ['ctrl'], keyCode: 30 };

/** The id defaults to the label. */
export function createCustomKey({ label = 'sig', ...fields }: Partial<CustomKey> = {}): CustomKey {
  return { id: label, label, output: 'Regards, Sam', createdAt: CREATED_AT, ...fields };
}

/** Labelled `key1`, `key2`, and so on. */
export function createCustomKeys(count: number): CustomKey[] {
  return Array.from({ length: count }, (_, index) => createCustomKey({ label: `key${index + 1}` }));
}

/** The id defaults to the label. */
export function createMacro({ label = 'sidebar', ...fields }: Partial<Macro> = {}): Macro {
  return { id: label, label, steps: [CTRL_K, CTRL_B], createdAt: CREATED_AT, ...fields };
}

/** The id defaults to the name. */
export function createProfile({ name = 'Work', ...fields }: Partial<Profile> = {}): Profile {
  return { id: name, name, packageNames: [], isTerminal: false, row: BUILTIN_ROW, ...fields };
}

export function createProfiles(count: number): Profile[] {
  return Array.from({ length: count }, (_, index) => createProfile({ name: `Profile ${index + 1}` }));
}

/** Unless it is given, the default row shows the built-in keys, then the custom keys, then the macros. */
export function createConfiguration(fields: Partial<Configuration> = {}): Configuration {
  const slots = createSlots([
    ...BUILTIN_ROW.slots,
    ...(fields.customKeys ?? []).map(({ id }) => ({ kind: 'custom' as const, refId: id, visible: true })),
    ...(fields.macros ?? []).map(({ id }) => ({ kind: 'macro' as const, refId: id, visible: true })),
  ]);
  return { ...DEFAULT_CONFIGURATION, defaultRow: { slots, pinnedKeyCount: 0 }, ...fields };
}

/** The maximum number of macros, steps, profiles and slots. Every step is `step`. */
export function createLargestConfiguration(step: MacroStep): Configuration {
  const steps = Array.from({ length: LIMITS.maxMacroStepCount }, () => step);
  const macros = Array.from({ length: LIMITS.maxUserKeyCount }, (_, index) =>
    createMacro({ id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`, label: `macro${index}`, steps }),
  );
  const configuration = createConfiguration({ macros });
  const profiles = createProfiles(LIMITS.maxProfileCount).map((profile) => ({
    ...profile,
    row: configuration.defaultRow,
  }));
  return { ...configuration, profiles };
}

export function listVisibleKeyIds(row: Row): string[] {
  return getSortedSlots(row)
    .filter((slot) => slot.visible)
    .map((slot) => slot.refId);
}
