import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { HintText } from '../../components/HintText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { LIMITS } from '../configuration/limits';
import { createKeyCatalog } from '../functionRow/rowEntries';
import { useIsPremium } from '../premium/useIsPremium';
import type { Backup } from './backupFormat';
import { BACKUP_SECTIONS, listChangedSettings } from './backupSummary';
import type { PendingImport } from './useBackup';

function CountChange({ currentCount, importedCount }: { currentCount: number; importedCount: number }): ReactElement {
  return (
    <View accessible aria-label={`${currentCount} now, ${importedCount} after the import`} style={styles.countChange}>
      <Text variant="row" color="textSecondary">
        {currentCount}
      </Text>
      <Icon name="arrow_forward" size={16} />
      <Text variant="subtitle" style={styles.importedCount}>
        {importedCount}
      </Text>
    </View>
  );
}

interface ImportSheetProps {
  currentBackup: Backup;
  pendingImport: PendingImport;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportSheet({ currentBackup, pendingImport, onConfirm, onCancel }: ImportSheetProps): ReactElement {
  const { colors } = useTheme();
  const isPremium = useIsPremium();
  const { fileName, backup } = pendingImport;
  const changedSettings = listChangedSettings(currentBackup, backup);
  const hasLockedKeys = [...createKeyCatalog(backup.configuration, isPremium).values()].some((key) => key.isLocked);
  return (
    <BottomSheet
      isVisible
      title="Import this backup?"
      footer={<Button label="Replace" onPress={onConfirm} />}
      onDismiss={onCancel}
    >
      <HintText>{`${fileName} replaces everything below. This can’t be undone.`}</HintText>
      <SectionHeader title="What changes" detail="Now → After" />
      <RowGroup style={{ backgroundColor: colors.background }}>
        {BACKUP_SECTIONS.map(({ title, countItems }) => (
          <Row
            key={title}
            title={title}
            trailing={
              <CountChange
                currentCount={countItems(currentBackup.configuration)}
                importedCount={countItems(backup.configuration)}
              />
            }
          />
        ))}
        <Row
          title="Settings"
          description={changedSettings.length === 0 ? 'Same as now' : `Changes ${changedSettings.join(', ')}`}
        />
      </RowGroup>
      {hasLockedKeys && (
        <Banner
          icon="lock-fill"
          title="Some keys need Premium"
          description={`Macros, and custom keys after the first ${LIMITS.freeCustomKeyCount}, are imported but stay locked.`}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  countChange: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  importedCount: { minWidth: 22, textAlign: 'right' },
});
