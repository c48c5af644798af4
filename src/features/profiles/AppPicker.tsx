import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CheckboxRow } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import type { InstalledApp } from '../../services/SystemService';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useConfiguration, useUpdateConfiguration } from '../configuration/ConfigurationProvider';
import { MAX_PROFILE_APP_COUNT } from '../configuration/limits';
import { PROFILE_APP_LIMIT_MESSAGE, type Profile } from '../configuration/schemas';
import { AppTile } from './AppTile';
import { searchApps } from './installedApps';
import { assignApp } from './profileUpdates';
import type { InstalledApps } from './useInstalledApps';

interface AppPickerProps {
  profile: Profile;
  installedApps: InstalledApps;
}

/** Each change is saved immediately. */
export function AppPicker({ profile, installedApps }: AppPickerProps): ReactElement {
  const { colors } = useTheme();
  const { profiles } = useConfiguration();
  const updateConfiguration = useUpdateConfiguration();
  const [query, setQuery] = useState('');
  const { status, apps, reloadApps } = installedApps;

  function setAppAssigned(packageName: string, isAssigned: boolean): void {
    if (isAssigned && profile.packageNames.length >= MAX_PROFILE_APP_COUNT) toast.error(PROFILE_APP_LIMIT_MESSAGE);
    else updateConfiguration((current) => assignApp(current, packageName, isAssigned ? profile.id : undefined));
  }

  function renderApp({ label, packageName }: InstalledApp): ReactElement {
    const owner = profiles.find(({ packageNames }) => packageNames.includes(packageName));
    const isAssigned = owner?.id === profile.id;
    return (
      <CheckboxRow
        title={label}
        description={owner && !isAssigned ? `In ${owner.name}. Select to move it here.` : packageName}
        leading={<AppTile label={label} />}
        value={isAssigned}
        onValueChange={(value) => setAppAssigned(packageName, value)}
      />
    );
  }

  if (status === 'loading')
    return <ActivityIndicator aria-label="Loading apps" size="large" color={colors.primary} style={styles.fill} />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon="error"
        tone="error"
        title="Couldn’t list your apps"
        description="The apps you already added keep this row."
        action={<Button variant="tonal" icon="refresh" label="Try again" onPress={reloadApps} />}
      />
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search apps" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={searchApps(apps, query)}
        keyExtractor={(app) => app.packageName}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderApp(item)}
        ListEmptyComponent={
          <EmptyState
            icon="search_off"
            title="No app matches"
            description="Check the spelling, or install the app first."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.small },
});
