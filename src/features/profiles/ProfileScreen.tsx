import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';

import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { navigateBack } from '../../components/navigateBack';
import { Row, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useConfiguration, useUpdateConfiguration } from '../configuration/ConfigurationProvider';
import type { Profile } from '../configuration/schemas';
import { MissingItemScreen } from '../functionRow/MissingItemScreen';
import { DeleteProfileButton } from './DeleteProfileButton';
import { ProfileApps } from './ProfileApps';
import { ProfileNameSheet } from './ProfileNameSheet';
import { updateProfile } from './profileUpdates';

export function ProfileScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { profiles } = useConfiguration();
  const updateConfiguration = useUpdateConfiguration();
  const [isRenaming, setIsRenaming] = useState(false);
  // Displayed during the closing transition, instead of the not-found state.
  const [deletedProfile, setDeletedProfile] = useState<Profile>();
  const profile = profiles.find((candidate) => candidate.id === id) ?? deletedProfile;
  if (profile === undefined) return <MissingItemScreen title="Profile" />;

  function renameProfile(name: string): void {
    if (updateConfiguration((current) => updateProfile(current, id, { name }))) setIsRenaming(false);
  }

  function closeAfterDeletion(): void {
    setDeletedProfile(profile);
    toast.success('Profile deleted');
    navigateBack();
  }

  return (
    <Screen title="Profile" action={<DeleteProfileButton profile={profile} onDeleted={closeAfterDeletion} />}>
      <RowGroup>
        <Row
          title="Name"
          description={profile.name}
          aria-label={`Rename ${profile.name}`}
          trailing={<Icon name="edit" />}
          onPress={() => setIsRenaming(true)}
        />
        <SwitchRow
          title="Treat as a terminal"
          description="Real key presses and no autocorrect, for SSH clients and web shells"
          value={profile.isTerminal}
          onValueChange={(isTerminal) => updateConfiguration((current) => updateProfile(current, id, { isTerminal }))}
        />
      </RowGroup>
      <ProfileApps profile={profile} />
      {isRenaming && (
        <ProfileNameSheet
          title="Rename"
          submitLabel="Save"
          initialName={profile.name}
          otherProfiles={profiles.filter((candidate) => candidate !== profile)}
          onSubmit={renameProfile}
          onDismiss={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
