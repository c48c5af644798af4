import * as v from 'valibot';

import { MODIFIERS } from '../keys/chords';
import { isPcKeyCode } from '../keys/pcKeys';
import { LANGUAGES } from './languages';
import { LIMITS, MAX_PROFILE_APP_COUNT } from './limits';
import { createIntegerSchema, findDuplicateIndex, limitGraphemeCount } from './validation';

/** The core decodes integers as `kotlin.Int`. */
const MAX_INT32: number = 2 ** 31 - 1;

const IdSchema = v.pipe(v.string(), v.nonEmpty('An id can’t be empty.'));

// The core sorts `createdAt` as text, so every offset and precision is converted to one form.
const TIMESTAMP_MESSAGE: string = 'Expected a date and time such as 2026-01-31T09:30:00Z.';
const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(TIMESTAMP_MESSAGE),
  v.toDate(TIMESTAMP_MESSAGE),
  v.transform((date) => date.toISOString()),
);

function createSingleLineSchema(maxLength: number, emptyMessage: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(emptyMessage),
    limitGraphemeCount(maxLength),
    v.check((text) => !/\p{Cc}/u.test(text), 'Remove line breaks, tabs and control characters.'),
  );
}

export const LabelSchema = createSingleLineSchema(LIMITS.maxLabelLength, 'Enter a label.');

export const ProfileNameSchema = createSingleLineSchema(LIMITS.maxProfileNameLength, 'Enter a name.');

export const OutputTextSchema = v.pipe(
  v.string(),
  v.nonEmpty('Enter the text to insert.'),
  limitGraphemeCount(LIMITS.maxOutputLength),
);

export const LanguageIdSchema = v.picklist(
  LANGUAGES.map((language) => language.id),
  'This language isn’t available.',
);

export const SettingsSchema = v.object({
  enabledLanguages: v.pipe(
    v.array(LanguageIdSchema),
    v.nonEmpty('Keep at least one language.'),
    v.check((languageIds) => findDuplicateIndex(languageIds) === -1, 'A language is listed twice.'),
  ),
  theme: v.picklist(['system', 'light', 'dark']),
  keySize: v.picklist(['s', 'm', 'l']),
  heightPct: createIntegerSchema(LIMITS.heightPct),
  preview: v.boolean(),
  haptic: createIntegerSchema(LIMITS.haptic),
  volume: createIntegerSchema(LIMITS.volume),
  longPressMs: createIntegerSchema(LIMITS.longPressMs),
  suggestions: v.boolean(),
  autocorrect: v.boolean(),
  isAutoCapitalizationEnabled: v.boolean(),
  isNumberRowEnabled: v.boolean(),
});

export const CustomKeySchema = v.object({
  id: IdSchema,
  label: LabelSchema,
  output: OutputTextSchema,
  createdAt: TimestampSchema,
});

const MacroStepSchema = v.variant('type', [
  v.object({
    type: v.literal('chord'),
    modifiers: v.pipe(
      v.array(v.picklist(MODIFIERS)),
      v.check((modifiers) => findDuplicateIndex(modifiers) === -1, 'A modifier is listed twice.'),
    ),
    keyCode: v.pipe(
      v.number(),
      v.check(isPcKeyCode, (issue) => `${issue.received} isn’t the code of a PC key.`),
    ),
  }),
  v.object({ type: v.literal('text'), text: OutputTextSchema }),
]);

export const STEP_LIMIT_MESSAGE: string = `A macro can have up to ${LIMITS.maxMacroStepCount} steps.`;

export const MacroSchema = v.object({
  id: IdSchema,
  label: LabelSchema,
  steps: v.pipe(
    v.array(MacroStepSchema),
    v.nonEmpty('A macro needs at least one step.'),
    v.maxLength(LIMITS.maxMacroStepCount, STEP_LIMIT_MESSAGE),
  ),
  createdAt: TimestampSchema,
});

export const SlotSchema = v.object({
  id: IdSchema,
  kind: v.picklist(['builtin', 'custom', 'macro']),
  refId: IdSchema,
  visible: v.boolean(),
  order: createIntegerSchema({ min: 0, max: MAX_INT32 }),
});

export const RowSchema = v.object({
  slots: v.array(SlotSchema),
  pinnedKeyCount: createIntegerSchema({ min: 0, max: LIMITS.maxPinnedKeyCount }),
});

export const PackageNameSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z][\w.]*$/, 'Expected an app’s package name, such as com.termux.'),
);

export const PROFILE_APP_LIMIT_MESSAGE: string = `A profile can have up to ${MAX_PROFILE_APP_COUNT} apps.`;

export const ProfileSchema = v.object({
  id: IdSchema,
  name: ProfileNameSchema,
  packageNames: v.pipe(v.array(PackageNameSchema), v.maxLength(MAX_PROFILE_APP_COUNT, PROFILE_APP_LIMIT_MESSAGE)),
  isTerminal: v.boolean(),
  row: RowSchema,
});

export const ConfigurationSchema = v.object({
  settings: SettingsSchema,
  defaultRow: RowSchema,
  customKeys: v.array(CustomKeySchema),
  macros: v.array(MacroSchema),
  profiles: v.array(ProfileSchema),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type CustomKey = v.InferOutput<typeof CustomKeySchema>;
export type MacroStep = v.InferOutput<typeof MacroStepSchema>;
export type Macro = v.InferOutput<typeof MacroSchema>;
export type Slot = v.InferOutput<typeof SlotSchema>;
export type Row = v.InferOutput<typeof RowSchema>;
export type Profile = v.InferOutput<typeof ProfileSchema>;
export type Configuration = v.InferOutput<typeof ConfigurationSchema>;
