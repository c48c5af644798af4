import { router, useLocalSearchParams } from 'expo-router';

import { USER_KEY_KINDS, type UserKeyKind } from './userKeyKinds';

export const NEW_KEY_ID: string = 'new';

/** `profileId` selects the row that receives a new key; the default row when undefined. */
type UserKeyRouteParams = { id: string; profileId?: string };

export function openUserKeyEditor(kind: UserKeyKind, id: string, profileId?: string): void {
  router.navigate({ pathname: USER_KEY_KINDS[kind].editorPath, params: { id, profileId } });
}

export function useUserKeyRouteParams(): UserKeyRouteParams {
  return useLocalSearchParams<UserKeyRouteParams>();
}
