import type { Row, Slot } from './schemas';

export type KeyReference = Pick<Slot, 'kind' | 'refId'>;
export type SlotContent = Pick<Slot, 'kind' | 'refId' | 'visible'>;

/** A row has at most one slot for each key, so the reference identifies the slot. */
export function getSlotId({ kind, refId }: KeyReference): string {
  return `${kind}:${refId}`;
}

/** Each slot's `order` is its index in `contents`. */
export function createSlots(contents: readonly SlotContent[]): Slot[] {
  return contents.map(({ kind, refId, visible }, order) => ({
    id: getSlotId({ kind, refId }),
    kind,
    refId,
    visible,
    order,
  }));
}

export function getSortedSlots(row: Row): Slot[] {
  return [...row.slots].sort((first, second) => first.order - second.order);
}
