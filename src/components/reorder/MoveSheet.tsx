import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { HintText } from '../HintText';
import type { IconName } from '../Icon';
import type { ReorderItem } from './ReorderContext';

interface MoveSheetProps {
  item: ReorderItem;
  itemCount: number;
  onMove: (toIndex: number) => void;
  onDismiss: () => void;
}

/** Reorders without dragging. It stays open, so that an item can move several positions. */
export function MoveSheet({ item, itemCount, onMove, onDismiss }: MoveSheetProps): ReactElement {
  const lastIndex = itemCount - 1;
  const moves: { label: string; icon: IconName; toIndex: number }[] = [
    { label: 'Move up', icon: 'arrow_upward', toIndex: Math.max(item.index - 1, 0) },
    { label: 'Move down', icon: 'arrow_downward', toIndex: Math.min(item.index + 1, lastIndex) },
    { label: 'Move to top', icon: 'vertical_align_top', toIndex: 0 },
    { label: 'Move to end', icon: 'vertical_align_bottom', toIndex: lastIndex },
  ];
  return (
    <BottomSheet isVisible title={`Move ${item.label}`} onDismiss={onDismiss}>
      <HintText aria-live="polite">{`Position ${item.index + 1} of ${itemCount}`}</HintText>
      <View style={styles.grid}>
        {moves.map(({ label, icon, toIndex }) => (
          <Button
            key={label}
            variant="tonal"
            label={label}
            icon={icon}
            isDisabled={toIndex === item.index}
            style={styles.button}
            onPress={() => onMove(toIndex)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { flexGrow: 1, flexBasis: '40%' },
});
