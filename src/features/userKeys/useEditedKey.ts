import { useState } from 'react';

import { useConfiguration } from '../configuration/ConfigurationProvider';
import { useIsPremium } from '../premium/useIsPremium';
import type { UserKeyKind } from './userKeyKinds';
import { NEW_KEY_ID } from './userKeyRoutes';
import { canAddUserKeys, getUserKeyKind, requiresPremium, type UserKey } from './userKeyRules';

interface InitialState<Key> {
  status: 'stored' | 'new' | 'limitReached' | 'notFound';
  /** An empty key unless `status` is `stored`. */
  key: Key;
}

export interface EditedKey<Key> extends InitialState<Key> {
  kind: UserKeyKind;
  isLocked: boolean;
}

/** Resolves `keyId` once, so that the editor does not change state while it closes after a save or a deletion. */
export function useEditedKey<Key extends UserKey>(
  keyId: string,
  storedKeys: readonly Key[],
  createEmptyKey: () => Key,
): EditedKey<Key> {
  const configuration = useConfiguration();
  const isPremium = useIsPremium();
  const [{ status, key }] = useState((): InitialState<Key> => {
    const storedKey = storedKeys.find(({ id }) => id === keyId);
    if (storedKey !== undefined) return { status: 'stored', key: storedKey };
    if (keyId !== NEW_KEY_ID) return { status: 'notFound', key: createEmptyKey() };
    return { status: canAddUserKeys(configuration, 1) ? 'new' : 'limitReached', key: createEmptyKey() };
  });
  const kind = getUserKeyKind(key);
  return { status, key, kind, isLocked: !isPremium && requiresPremium(configuration.customKeys, kind, key.id) };
}
