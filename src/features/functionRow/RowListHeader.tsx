import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionChip } from '../../components/ActionChip';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme/tokens';
import { ProfileSummary } from '../profiles/ProfileSummary';
import { ProfileSwitcher } from '../profiles/ProfileSwitcher';
import { PinSheet } from './PinSheet';
import { isFKey } from './rowEntries';
import type { RowEditor } from './useRowEditor';

export function RowListHeader({ editor }: { editor: RowEditor }): ReactElement {
  const { profile, entries, shownKeys, pinnedKeyCount, setPinnedKeyCount, setFKeysVisible } = editor;
  const [isPinSheetVisible, setIsPinSheetVisible] = useState(false);
  const hasShownFKey = shownKeys.some(isFKey);
  return (
    <View style={styles.header}>
      <View style={styles.chips}>
        <ProfileSwitcher selectedProfile={profile} />
        <ActionChip
          icon={pinnedKeyCount > 0 ? 'keep-fill' : 'keep'}
          label={pinnedKeyCount > 0 ? `${pinnedKeyCount} pinned` : 'Pin keys'}
          isHighlighted={pinnedKeyCount > 0}
          onPress={() => setIsPinSheetVisible(true)}
        />
        <ActionChip
          label={hasShownFKey ? 'Hide F1–F12' : 'Show F1–F12'}
          onPress={() => setFKeysVisible(!hasShownFKey)}
        />
      </View>
      {profile && <ProfileSummary profile={profile} />}
      <SectionHeader title="Drag to reorder" detail={`${shownKeys.length} of ${entries.length} shown`} />
      {isPinSheetVisible && (
        <PinSheet
          shownKeys={shownKeys}
          pinnedKeyCount={pinnedKeyCount}
          onPinnedKeyCountChange={setPinnedKeyCount}
          onDismiss={() => setIsPinSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingTop: SPACING.small, paddingBottom: SPACING.gap },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
