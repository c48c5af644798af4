import { useMemo, useState, type ReactElement, type Ref } from 'react';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import DraggableList, { type ReorderableListProps as DraggableListProps } from 'react-native-reorderable-list';

import { PAGE_MARGINS } from '../PageBody';
import { MoveSheet } from './MoveSheet';
import { ReorderContext, type ReorderItem } from './ReorderContext';
import { useDragHandleTap } from './useDragHandleTap';

const TOUCH_SLOP_DP: number = 8;
const DRAGGED_CELL_STYLE = { opacity: 1, transform: [{ scale: 1.03 }] };

interface ReorderableListProps<Item> extends Omit<DraggableListProps<Item>, 'onReorder'> {
  ref?: Ref<FlatList<Item>>;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A virtualized list with page margins. `renderItem` returns a `ReorderableRow`. */
export function ReorderableList<Item>({ onMove, ...listProps }: ReorderableListProps<Item>): ReactElement {
  const [selectedItem, setSelectedItem] = useState<ReorderItem | null>(null);
  const itemCount = listProps.data.length;
  const { recordDragStart, handleDragEnd } = useDragHandleTap(setSelectedItem);
  const context = useMemo(
    () => ({ itemCount, moveItem: onMove, recordDragStart, openMoveSheet: setSelectedItem }),
    [itemCount, onMove, recordDragStart],
  );
  // A horizontal drag belongs to a child, such as a text field or a horizontal scroll view.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-TOUCH_SLOP_DP, TOUCH_SLOP_DP]), []);
  return (
    <ReorderContext value={context}>
      <DraggableList
        shouldUpdateActiveItem
        keyboardShouldPersistTaps="handled"
        cellAnimations={DRAGGED_CELL_STYLE}
        contentContainerStyle={PAGE_MARGINS}
        panGesture={panGesture}
        onDragEnd={handleDragEnd}
        onReorder={({ from, to }) => onMove(from, to)}
        {...listProps}
      />
      {selectedItem && (
        <MoveSheet
          item={selectedItem}
          itemCount={itemCount}
          onMove={(toIndex) => {
            onMove(selectedItem.index, toIndex);
            setSelectedItem({ ...selectedItem, index: toIndex });
          }}
          onDismiss={() => setSelectedItem(null)}
        />
      )}
    </ReorderContext>
  );
}
