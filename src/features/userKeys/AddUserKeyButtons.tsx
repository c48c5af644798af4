import type { ReactElement } from 'react';

import { ButtonRow } from '../../components/ButtonRow';
import { useConfiguration } from '../configuration/ConfigurationProvider';
import { useIsPremium } from '../premium/useIsPremium';
import { USER_KEY_KINDS, type UserKeyKind } from './userKeyKinds';
import { NEW_KEY_ID, openUserKeyEditor } from './userKeyRoutes';
import { requiresPremium } from './userKeyRules';

const KINDS: readonly UserKeyKind[] = ['custom', 'macro'];

export function AddUserKeyButtons({ profileId }: { profileId: string | undefined }): ReactElement {
  const { customKeys } = useConfiguration();
  const isPremium = useIsPremium();
  return (
    <ButtonRow
      buttons={KINDS.map((kind) => ({
        label: USER_KEY_KINDS[kind].title,
        accessibilityLabel: `Add ${USER_KEY_KINDS[kind].title.toLowerCase()}`,
        icon: !isPremium && requiresPremium(customKeys, kind, NEW_KEY_ID) ? 'lock-fill' : 'add',
        onPress: () => openUserKeyEditor(kind, NEW_KEY_ID, profileId),
      }))}
    />
  );
}
