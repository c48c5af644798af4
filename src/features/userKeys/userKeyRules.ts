import * as v from 'valibot';

import { LIMITS } from '../configuration/limits';
import { excludeNames } from '../configuration/names';
import { LabelSchema, type Configuration, type CustomKey, type Macro } from '../configuration/schemas';
import type { UserKeyKind } from './userKeyKinds';

/** A key that the user creates. All profiles share these keys. */
export type UserKey = CustomKey | Macro;
export type UserKeys = Pick<Configuration, 'customKeys' | 'macros'>;

const DUPLICATE_LABEL_MESSAGE: string = 'You already have a key with this label.';
export const USER_KEY_LIMIT_MESSAGE: string = `You can have up to ${LIMITS.maxUserKeyCount} custom keys and macros together.`;

export function getUserKeyKind(key: UserKey): UserKeyKind {
  return 'steps' in key ? 'macro' : 'custom';
}

export function listUserKeys({ customKeys, macros }: UserKeys): UserKey[] {
  return [...customKeys, ...macros];
}

export function canAddUserKeys(userKeys: UserKeys, addedCount: number): boolean {
  return listUserKeys(userKeys).length + addedCount <= LIMITS.maxUserKeyCount;
}

/** Rejects the label of every key other than the one with `editedKeyId`. */
export function createUniqueLabelSchema(userKeys: UserKeys, editedKeyId: string): v.GenericSchema<string> {
  const usedLabels = listUserKeys(userKeys)
    .filter((key) => key.id !== editedKeyId)
    .map((key) => key.label);
  return v.pipe(LabelSchema, excludeNames(usedLabels, DUPLICATE_LABEL_MESSAGE));
}

/** The custom keys that work without Premium: the oldest ones, with ties in list order. */
export function getFreeCustomKeyIds(customKeys: readonly CustomKey[]): string[] {
  return customKeys
    .map(({ id, createdAt }) => ({ id, createdAtMs: Date.parse(createdAt) }))
    .sort((first, second) => first.createdAtMs - second.createdAtMs)
    .slice(0, LIMITS.freeCustomKeyCount)
    .map((key) => key.id);
}

/** `keyId` can be the id of a key that is not saved yet. */
export function requiresPremium(customKeys: readonly CustomKey[], kind: UserKeyKind, keyId: string): boolean {
  if (kind === 'macro') return true;
  return customKeys.length >= LIMITS.freeCustomKeyCount && !getFreeCustomKeyIds(customKeys).includes(keyId);
}
