import * as v from 'valibot';

import presetsAsset from '../../../modules/keyboard/assets/presets.json';
import { LIMITS } from '../configuration/limits';
import { getComparisonKey, includesName } from '../configuration/names';
import { MacroSchema, RowSchema, type Macro, type Row } from '../configuration/schemas';
import { createSlots, type SlotContent } from '../configuration/slots';
import type { KeyIdentity } from '../userKeys/createKeyIdentity';
import { listUserKeys, type UserKeys } from '../userKeys/userKeyRules';

const PresetMacroSchema = v.pick(MacroSchema, ['label', 'steps']);

const PresetSchema = v.object({
  id: v.string(),
  name: v.string(),
  description: v.string(),
  isTerminal: v.boolean(),
  pinnedKeyCount: RowSchema.entries.pinnedKeyCount,
  keys: v.array(v.union([v.object({ builtinKeyId: v.string() }), v.object({ macro: PresetMacroSchema })])),
});

type PresetMacro = v.InferOutput<typeof PresetMacroSchema>;
export type Preset = v.InferOutput<typeof PresetSchema>;

export const PRESETS: readonly Preset[] = v.parse(v.array(PresetSchema), presetsAsset);

export interface PresetRow {
  row: Row;
  /** The macros that `row` refers to and that the user does not have yet. */
  newMacros: Macro[];
}

/** Returns the user's identical macro, or else the first unused label of `zoom`, `zoom2`, `zoom3`, and so on. */
function findMacroOrUnusedLabel({ label, steps }: PresetMacro, userKeys: UserKeys): Macro | string {
  const usedLabels = listUserKeys(userKeys).map((key) => key.label);
  let candidateLabel = label;
  for (let suffix = 2; includesName(usedLabels, candidateLabel); suffix++) {
    const macro = userKeys.macros.find((key) => getComparisonKey(key.label) === getComparisonKey(candidateLabel));
    if (macro !== undefined && JSON.stringify(macro.steps) === JSON.stringify(steps)) return macro;
    candidateLabel = `${label.slice(0, LIMITS.maxLabelLength - String(suffix).length)}${suffix}`;
  }
  return candidateLabel;
}

export function createPresetRow(preset: Preset, userKeys: UserKeys, createIdentity: () => KeyIdentity): PresetRow {
  const newMacros: Macro[] = [];

  function resolveMacro(presetMacro: PresetMacro): Macro {
    const match = findMacroOrUnusedLabel(presetMacro, { ...userKeys, macros: [...userKeys.macros, ...newMacros] });
    if (typeof match !== 'string') return match;
    const macro = { ...createIdentity(), label: match, steps: presetMacro.steps };
    newMacros.push(macro);
    return macro;
  }

  const contents = preset.keys.map((key): SlotContent =>
    'macro' in key
      ? { kind: 'macro', refId: resolveMacro(key.macro).id, visible: true }
      : { kind: 'builtin', refId: key.builtinKeyId, visible: true },
  );
  return { row: { slots: createSlots(contents), pinnedKeyCount: preset.pinnedKeyCount }, newMacros };
}
