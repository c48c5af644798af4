import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { HintText } from '../../components/HintText';
import { SegmentedChoice, type ChoiceOption } from '../../components/SegmentedChoice';
import { RADIUS } from '../../theme/tokens';
import { LIMITS } from '../configuration/limits';
import type { RowKey } from './rowEntries';
import { RowStrip } from './RowStrip';

const COUNT_OPTIONS: readonly ChoiceOption<number>[] = Array.from(
  { length: LIMITS.maxPinnedKeyCount + 1 },
  (_, count) => ({
    value: count,
    label: count === 0 ? 'None' : String(count),
  }),
);

interface PinSheetProps {
  shownKeys: readonly RowKey[];
  pinnedKeyCount: number;
  onPinnedKeyCountChange: (pinnedKeyCount: number) => void;
  onDismiss: () => void;
}

export function PinSheet({
  shownKeys,
  pinnedKeyCount,
  onPinnedKeyCountChange,
  onDismiss,
}: PinSheetProps): ReactElement {
  return (
    <BottomSheet isVisible title="Pin keys" onDismiss={onDismiss}>
      <HintText>Keep the first keys of the row in view while the rest scrolls.</HintText>
      <View style={styles.preview}>
        <RowStrip shownKeys={shownKeys} pinnedKeyCount={pinnedKeyCount} />
      </View>
      <SegmentedChoice
        label="Number of pinned keys"
        options={COUNT_OPTIONS}
        value={pinnedKeyCount}
        onValueChange={onPinnedKeyCountChange}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS.field, overflow: 'hidden' },
});
