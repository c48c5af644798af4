import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionChip } from '../../components/ActionChip';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { formatCount } from '../../components/formatCount';
import { HintText } from '../../components/HintText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SPACING } from '../../theme/tokens';
import { useConfiguration } from '../configuration/ConfigurationProvider';
import type { Profile } from '../configuration/schemas';
import { canAddProfile, PROFILE_LIMIT_MESSAGE } from './profileRules';

/** Selects the edited row through the `profileId` parameter of the route. An undefined profile is the default row. */
export function ProfileSwitcher({ selectedProfile }: { selectedProfile: Profile | undefined }): ReactElement {
  const { profiles } = useConfiguration();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const defaultRowName = profiles.length === 0 ? 'All apps' : 'Default';
  const selectedName = selectedProfile?.name ?? defaultRowName;

  function selectProfile(profileId: string | undefined): void {
    setIsSheetVisible(false);
    router.setParams({ profileId });
  }

  function openNewProfileScreen(): void {
    setIsSheetVisible(false);
    router.navigate('/profile/new');
  }

  function renderOption(profile: Profile | undefined): ReactElement {
    const isSelected = profile === selectedProfile;
    const profileIcon = profile?.isTerminal ? 'terminal' : 'keyboard';
    return (
      <Row
        key={profile?.id}
        role="radio"
        aria-checked={isSelected}
        icon={profile ? profileIcon : 'grid_view'}
        title={profile?.name ?? defaultRowName}
        description={profile ? formatCount(profile.packageNames.length, 'app') : 'Every app without a profile'}
        trailing={isSelected && <Icon name="check" color="primary" />}
        onPress={() => selectProfile(profile?.id)}
      />
    );
  }

  return (
    <>
      <ActionChip
        icon="grid_view"
        trailingIcon="keyboard_arrow_down"
        label={selectedName}
        accessibilityLabel={`Profile: ${selectedName}`}
        isHighlighted={selectedProfile !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Profiles"
        footer={
          <Button
            variant="tonal"
            icon="add"
            label="New profile"
            isDisabled={!canAddProfile(profiles)}
            onPress={openNewProfileScreen}
          />
        }
        onDismiss={() => setIsSheetVisible(false)}
      >
        <HintText>
          {canAddProfile(profiles)
            ? 'A profile gives the apps you choose their own function row.'
            : `${PROFILE_LIMIT_MESSAGE} Delete one to add another.`}
        </HintText>
        <View role="radiogroup" aria-label="Profiles" style={styles.options}>
          {renderOption(undefined)}
          {profiles.map(renderOption)}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACING.page, marginBottom: -SPACING.page },
});
