import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '../../components/Card';
import { formatNames } from '../../components/formatNames';
import { NavigationRow } from '../../components/Row';
import { SPACING } from '../../theme/tokens';
import type { Profile } from '../configuration/schemas';
import { findAppLabel } from './installedApps';
import { useInstalledApps } from './useInstalledApps';

/** Links from the row editor to the profile's own screen. */
export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const { apps } = useInstalledApps();
  const appLabels = profile.packageNames.map((packageName) => findAppLabel(apps, packageName) ?? packageName);
  return (
    <RowGroup style={styles.card}>
      <NavigationRow
        icon={appLabels.length === 0 ? 'add' : 'settings'}
        title={appLabels.length === 0 ? 'Choose apps' : 'Apps and settings'}
        description={appLabels.length === 0 ? 'No app uses this row yet' : `Used in ${formatNames(appLabels)}`}
        onPress={() => router.navigate({ pathname: '/profile/[id]', params: { id: profile.id } })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.small },
});
