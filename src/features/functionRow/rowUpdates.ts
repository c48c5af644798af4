import { BUILTIN_ROW } from '../configuration/defaults';
import type { Row } from '../configuration/schemas';
import { createSlots, getSortedSlots } from '../configuration/slots';
import { listRowEntries, type KeyCatalog, type RowEntry, type RowKey } from './rowEntries';

function replaceEntries(row: Row, entries: readonly RowEntry[]): Row {
  const contents = entries.map(({ key, isVisible }) => ({ kind: key.kind, refId: key.refId, visible: isVisible }));
  return { ...row, slots: createSlots(contents) };
}

export function setKeysVisible(
  row: Row,
  catalog: KeyCatalog,
  isTarget: (key: RowKey) => boolean,
  isVisible: boolean,
): Row {
  const entries = listRowEntries(row, catalog).map((entry) => (isTarget(entry.key) ? { ...entry, isVisible } : entry));
  return replaceEntries(row, entries);
}

/** Both indices refer to the result of `listRowEntries`. */
export function moveEntry(row: Row, catalog: KeyCatalog, fromIndex: number, toIndex: number): Row {
  const entries = listRowEntries(row, catalog);
  const movedEntries = entries.splice(fromIndex, 1);
  entries.splice(toIndex, 0, ...movedEntries);
  return replaceEntries(row, entries);
}

/** Restores the built-in row. Custom keys and macros follow it and keep their visibility. */
export function resetRow(row: Row): Row {
  const userSlots = getSortedSlots(row).filter((slot) => slot.kind !== 'builtin');
  return { ...BUILTIN_ROW, slots: createSlots([...BUILTIN_ROW.slots, ...userSlots]) };
}
