import { mapRows, updateRow } from '../configuration/rows';
import type { Configuration } from '../configuration/schemas';
import { createSlots, getSortedSlots } from '../configuration/slots';
import { USER_KEY_KINDS } from './userKeyKinds';
import { getUserKeyKind, type UserKey } from './userKeyRules';

/** Replaces the key with the same `id`. A new key is also appended to the row that `profileId` selects. */
export function saveUserKey(configuration: Configuration, key: UserKey, profileId?: string): Configuration {
  const kind = getUserKeyKind(key);
  const { listName } = USER_KEY_KINDS[kind];
  const keys = configuration[listName];
  if (keys.some(({ id }) => id === key.id)) {
    return { ...configuration, [listName]: keys.map((storedKey) => (storedKey.id === key.id ? key : storedKey)) };
  }
  return updateRow({ ...configuration, [listName]: [...keys, key] }, profileId, (row) => ({
    ...row,
    slots: createSlots([...getSortedSlots(row), { kind, refId: key.id, visible: true }]),
  }));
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
