import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';

import { RowGroup } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { Icon } from '../../components/Icon';
import { navigateBack } from '../../components/navigateBack';
import { Row, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useConfiguration, useUpdateConfiguration } from '../configuration/ConfigurationProvider';
import type { Profile } from '../configuration/schemas';
import { MissingItemScreen } from '../functionRow/MissingItemScreen';
import { ProfileApps } from './ProfileApps';
import { ProfileNameSheet } from './ProfileNameSheet';
import { deleteProfile, updateProfile } from './profileUpdates';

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

  function confirmDeletion(): void {
    if (!updateConfiguration((current) => deleteProfile(current, id))) return;
    setDeletedProfile(profile);
    toast.success('Profile deleted');
    navigateBack();
  }

  return (
    <Screen
      title="Profile"
      action={
        <DeleteButton
          itemName={profile.name}
          message="Its apps go back to the default row. Your custom keys and macros are kept."
          onDelete={confirmDeletion}
        />
      }
    >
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
          description="No autocorrect or suggestions, and real Enter and Backspace keys. For SSH clients and web shells."
          value={profile.isTerminal}
          onValueChange={(isTerminal) => updateConfiguration((current) => updateProfile(current, id, { isTerminal }))}
        />
      </RowGroup>
      <ProfileApps profile={profile} />
      {isRenaming && (
        <ProfileNameSheet
          title="Rename profile"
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
