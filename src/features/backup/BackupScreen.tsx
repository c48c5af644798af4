import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { BACKUP_SECTIONS } from './backupSummary';
import { ImportSheet } from './ImportSheet';
import { useBackup } from './useBackup';

export function BackupScreen(): ReactElement {
  const { state, currentBackup, exportBackup, pickBackup, confirmImport, cancelImport } = useBackup();
  const isExporting = state.status === 'exporting';
  const isImporting = state.status === 'importing';
  const footer = (
    <ButtonRow
      buttons={[
        {
          label: 'Import',
          accessibilityLabel: 'Import backup',
          icon: 'download',
          isLoading: isImporting,
          isDisabled: isExporting,
          onPress: () => void pickBackup(),
        },
        {
          label: 'Export',
          accessibilityLabel: 'Export backup',
          variant: 'filled',
          icon: 'upload',
          isLoading: isExporting,
          isDisabled: isImporting,
          onPress: () => void exportBackup(),
        },
      ]}
    />
  );
  return (
    <Screen title="Backup" footer={footer}>
      {state.status === 'failed' && (
        <Banner tone="error" icon="error" title={state.title} description={state.description} />
      )}
      <SectionHeader title="Saved in one file" />
      <RowGroup>
        {BACKUP_SECTIONS.map(({ title, icon, countItems }) => (
          <Row
            key={title}
            icon={icon}
            title={title}
            trailing={
              <Text variant="row" color="textSecondary">
                {countItems(currentBackup.configuration)}
              </Text>
            }
          />
        ))}
        <Row
          icon="settings"
          title="Settings"
          trailing={
            <Text variant="row" color="textSecondary">
              All
            </Text>
          }
        />
      </RowGroup>
      <SectionHeader title="Never included" />
      <RowGroup>
        <Row icon="verified_user" title="Clipboard and learned words" description="They stay on this device" />
        <Row icon="workspace_premium" title="Premium" description="Restore it from the Premium screen" />
      </RowGroup>
      {state.status === 'confirming' && (
        <ImportSheet
          currentBackup={currentBackup}
          pendingImport={state}
          onConfirm={() => void confirmImport(state)}
          onCancel={cancelImport}
        />
      )}
    </Screen>
  );
}
