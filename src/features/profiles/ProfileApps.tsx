import { useState, type ReactElement } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { useUpdateConfiguration } from '../configuration/ConfigurationProvider';
import type { Profile } from '../configuration/schemas';
import { AppPicker } from './AppPicker';
import { AppTile } from './AppTile';
import { findAppLabel } from './installedApps';
import { assignApp } from './profileUpdates';
import { useInstalledApps } from './useInstalledApps';

export function ProfileApps({ profile }: { profile: Profile }): ReactElement {
  const installedApps = useInstalledApps();
  const updateConfiguration = useUpdateConfiguration();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const hasApps = profile.packageNames.length > 0;

  function renderApp(packageName: string): ReactElement {
    const installedLabel = findAppLabel(installedApps.apps, packageName);
    const label = installedLabel ?? packageName;
    return (
      <Row
        key={packageName}
        title={label}
        description={installedApps.status === 'loaded' && installedLabel === undefined ? 'Not installed' : undefined}
        leading={<AppTile label={label} />}
        trailing={
          <IconButton
            icon="close"
            label={`Remove ${label}`}
            onPress={() => updateConfiguration((current) => assignApp(current, packageName, undefined))}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title="Apps" />
      <RowGroup>
        {hasApps ? (
          profile.packageNames.map(renderApp)
        ) : (
          <EmptyState
            icon="grid_view"
            title="No apps yet"
            description="The keyboard switches to this row in the apps you add."
          />
        )}
      </RowGroup>
      <Button
        variant={hasApps ? 'tonal' : 'filled'}
        icon="add"
        label="Add apps"
        onPress={() => setIsPickerVisible(true)}
      />
      <BottomSheet
        isVisible={isPickerVisible}
        title="Add apps"
        isScrollable={false}
        footer={<Button label="Done" onPress={() => setIsPickerVisible(false)} />}
        onDismiss={() => setIsPickerVisible(false)}
      >
        <AppPicker profile={profile} installedApps={installedApps} />
      </BottomSheet>
    </>
  );
}
