import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useConfiguration, useUpdateConfiguration } from '../configuration/ConfigurationProvider';
import type { Configuration, Profile } from '../configuration/schemas';
import { createKeyCatalog, getShownKeys, listRowEntries, type RowKey } from '../functionRow/rowEntries';
import { RowKeycap } from '../functionRow/RowKeycap';
import { useIsPremium } from '../premium/useIsPremium';
import { canAddUserKeys, USER_KEY_LIMIT_MESSAGE } from '../userKeys/userKeyRules';
import type { PresetRow } from './presets';
import { ProfileNameSheet } from './ProfileNameSheet';
import { canAddProfile, PROFILE_LIMIT_MESSAGE, suggestProfileName } from './profileRules';
import { addProfile } from './profileUpdates';

export type ProfileTemplate = Pick<Profile, 'name' | 'isTerminal'> & PresetRow;

/** Covers every preset. A copy of the default row can have hundreds of keys. */
const MAX_PREVIEWED_KEY_COUNT: number = 40;

function KeycapGrid({ title, keys }: { title: string; keys: readonly RowKey[] }): ReactElement {
  return (
    <>
      <SectionHeader title={title} detail={String(keys.length)} />
      <View style={styles.grid}>
        {keys.slice(0, MAX_PREVIEWED_KEY_COUNT).map((key) => (
          <RowKeycap key={key.slotId} rowKey={key} />
        ))}
        {keys.length > MAX_PREVIEWED_KEY_COUNT && <Text color="textSecondary">and more</Text>}
      </View>
    </>
  );
}

function findExceededLimit(configuration: Configuration, template: ProfileTemplate): string | undefined {
  if (!canAddProfile(configuration.profiles)) return PROFILE_LIMIT_MESSAGE;
  return canAddUserKeys(configuration, template.newMacros.length) ? undefined : USER_KEY_LIMIT_MESSAGE;
}

interface NewProfileSheetProps {
  template: ProfileTemplate;
  onDismiss: () => void;
}

export function NewProfileSheet({ template, onDismiss }: NewProfileSheetProps): ReactElement {
  const configuration = useConfiguration();
  const updateConfiguration = useUpdateConfiguration();
  const isPremium = useIsPremium();
  const { customKeys, macros, profiles } = configuration;
  const { row, newMacros, isTerminal } = template;
  const entries = listRowEntries(row, createKeyCatalog({ customKeys, macros: [...macros, ...newMacros] }, isPremium));
  const lockedKeys = entries.filter(({ key, isVisible }) => isVisible && key.isLocked).map(({ key }) => key);
  const limitMessage = findExceededLimit(configuration, template);

  function createProfile(name: string): void {
    const profile: Profile = { id: randomUUID(), name, packageNames: [], isTerminal, row };
    if (!updateConfiguration((current) => addProfile(current, profile, newMacros))) return;
    onDismiss();
    router.dismissTo({ pathname: '/function-row', params: { profileId: profile.id } });
  }

  function openPremiumScreen(): void {
    onDismiss();
    router.navigate('/premium');
  }

  return (
    <ProfileNameSheet
      title={template.name}
      submitLabel="Create profile"
      initialName={suggestProfileName(template.name, profiles)}
      otherProfiles={profiles}
      isSubmitDisabled={limitMessage !== undefined}
      onSubmit={createProfile}
      onDismiss={onDismiss}
    >
      {limitMessage !== undefined && (
        <Banner tone="error" icon="error" title="No room for this profile" description={limitMessage} />
      )}
      {lockedKeys.length > 0 && (
        <Banner
          icon="lock-fill"
          title={lockedKeys.length === 1 ? '1 key needs Premium' : `${lockedKeys.length} keys need Premium`}
          description="The profile is free. Premium keys are added locked, and join the row when you unlock them."
          action={{ label: 'See Premium', onPress: openPremiumScreen }}
        />
      )}
      <KeycapGrid title="In the row" keys={getShownKeys(entries)} />
      {lockedKeys.length > 0 && <KeycapGrid title="With Premium" keys={lockedKeys} />}
    </ProfileNameSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
