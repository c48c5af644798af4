import type { Row } from '../configuration/schemas';
import { getSlotId, getSortedSlots, type KeyReference } from '../configuration/slots';
import { BUILTIN_KEYS, type BuiltinKey } from '../keys/builtinKeys';
import { formatStep } from '../macros/formatStep';
import { summarizeText } from '../userKeys/summarizeText';
import { getFreeCustomKeyIds, type UserKeys } from '../userKeys/userKeyRules';

/** A built-in key, custom key or macro, as the editor displays it. */
export interface RowKey extends KeyReference {
  slotId: string;
  label: string;
  description: string;
  isLocked: boolean;
  isModifier?: boolean;
  icon?: BuiltinKey['icon'];
}

export interface RowEntry {
  key: RowKey;
  isVisible: boolean;
}

/** Every key that a row can hold, by slot id. */
export type KeyCatalog = ReadonlyMap<string, RowKey>;

const MAX_DESCRIBED_STEP_COUNT: number = 8;

export function createKeyCatalog({ customKeys, macros }: UserKeys, isPremium: boolean): KeyCatalog {
  const freeKeyIds = getFreeCustomKeyIds(customKeys);
  const keys: Omit<RowKey, 'slotId'>[] = [
    ...BUILTIN_KEYS.map(({ id, label, name, isModifier, icon }) => ({
      kind: 'builtin' as const,
      refId: id,
      label,
      description: name,
      isLocked: false,
      isModifier,
      icon,
    })),
    ...customKeys.map(({ id, label, output }) => ({
      kind: 'custom' as const,
      refId: id,
      label,
      description: summarizeText(output),
      isLocked: !isPremium && !freeKeyIds.includes(id),
    })),
    ...macros.map(({ id, label, steps }) => ({
      kind: 'macro' as const,
      refId: id,
      label,
      description: steps.slice(0, MAX_DESCRIBED_STEP_COUNT).map(formatStep).join(', '),
      isLocked: !isPremium,
    })),
  ];
  return new Map(keys.map((key) => [getSlotId(key), { ...key, slotId: getSlotId(key) }]));
}

/** One entry for each key of `catalog`, in the order of `row`. Keys without a slot come last, hidden. */
export function listRowEntries(row: Row, catalog: KeyCatalog): RowEntry[] {
  const entries = new Map<RowKey, RowEntry>();
  for (const slot of getSortedSlots(row)) {
    const key = catalog.get(getSlotId(slot));
    if (key !== undefined && !entries.has(key)) entries.set(key, { key, isVisible: slot.visible });
  }
  for (const key of catalog.values()) {
    if (!entries.has(key)) entries.set(key, { key, isVisible: false });
  }
  return [...entries.values()];
}

/** The keys that the keyboard shows. */
export function getShownKeys(entries: readonly RowEntry[]): RowKey[] {
  return entries.filter(({ key, isVisible }) => isVisible && !key.isLocked).map(({ key }) => key);
}

/** Built-in labels are abbreviations, so sentences and screen readers use the full name. */
export function getKeyName(key: RowKey): string {
  return key.kind === 'builtin' ? key.description : key.label;
}

export function isFKey(key: RowKey): boolean {
  return key.kind === 'builtin' && /^f\d+$/.test(key.refId);
}
