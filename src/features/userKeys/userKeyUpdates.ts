import { mapRows, updateRow } from '../configuration/rows';
import type { Configuration, Row } from '../configuration/schemas';
import { createSlots, getSortedSlots, type KeyReference, type SlotContent } from '../configuration/slots';
import { USER_KEY_KINDS } from './userKeyKinds';
import { getUserKeyKind, type UserKey } from './userKeyRules';

/** About one screen of keys: Esc to the arrows in the built-in row. */
const LEADING_KEY_COUNT: number = 8;

/** Inserts after the leading keys, which keep their positions, so that a short scroll reaches the new key. */
function insertSlot(row: Row, reference: KeyReference): Row {
  const contents: SlotContent[] = getSortedSlots(row);
  const nextContent = contents.filter((content) => content.visible)[LEADING_KEY_COUNT];
  contents.splice(nextContent ? contents.indexOf(nextContent) : contents.length, 0, { ...reference, visible: true });
  return { ...row, slots: createSlots(contents) };
}

/** Replaces the key with the same `id`. A new key is also added to the row that `profileId` selects. */
export function saveUserKey(configuration: Configuration, key: UserKey, profileId?: string): Configuration {
  const kind = getUserKeyKind(key);
  const { listName } = USER_KEY_KINDS[kind];
  const keys = configuration[listName];
  if (keys.some(({ id }) => id === key.id)) {
    return { ...configuration, [listName]: keys.map((storedKey) => (storedKey.id === key.id ? key : storedKey)) };
  }
  return updateRow({ ...configuration, [listName]: [...keys, key] }, profileId, (row) =>
    insertSlot(row, { kind, refId: key.id }),
  );
}

/** Also removes the key's slot from every row. */
export function deleteUserKey(configuration: Configuration, key: UserKey): Configuration {
  const kind = getUserKeyKind(key);
  const { listName } = USER_KEY_KINDS[kind];
  const remainingKeys = configuration[listName].filter(({ id }) => id !== key.id);
  return mapRows({ ...configuration, [listName]: remainingKeys }, (row) => ({
    ...row,
    slots: row.slots.filter((slot) => slot.kind !== kind || slot.refId !== key.id),
  }));
}
