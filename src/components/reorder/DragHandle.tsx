import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { MIN_TOUCH_TARGET_DP } from '../../theme/tokens';
import { Icon } from '../Icon';
import { useReorderContext, type ReorderItem } from './ReorderContext';

// `onPressIn` can run after the finger has lifted, which would start a drag that nothing ends.
const DRAG_DELAY_MS: number = 20;

/** Drags its row. A tap opens the list's `MoveSheet`. */
export function DragHandle({ index, label }: ReorderItem): ReactElement {
  const { itemCount, moveItem, recordDragStart, openMoveSheet } = useReorderContext();
  const startDrag = useReorderableDrag();
  const accessibilityActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];
  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${label}`}
      accessibilityActions={accessibilityActions}
      delayLongPress={DRAG_DELAY_MS}
      style={styles.handle}
      onAccessibilityAction={(event) =>
        moveItem(index, event.nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
      }
      onLongPress={() => {
        recordDragStart({ index, label });
        startDrag();
      }}
      onPress={() => openMoveSheet({ index, label })}
    >
      {({ pressed }) => <Icon name="drag_indicator" color={pressed ? 'primary' : 'textSecondary'} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_TARGET_DP, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
