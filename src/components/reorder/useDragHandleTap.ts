import { useCallback, useRef } from 'react';
import type { ReorderableListDragEndEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { ReorderItem } from './ReorderContext';

const MAX_TAP_DURATION_MS: number = 700;
const DROP_SETTLE_DELAY_MS: number = 100;

interface DragListeners {
  recordDragStart: (item: ReorderItem) => void;
  /** A worklet. */
  handleDragEnd: (event: ReorderableListDragEndEvent) => void;
}

/** A handle starts a drag almost at once, so most taps arrive as a short drag that ends at its starting index. */
export function useDragHandleTap(onTap: (item: ReorderItem) => void): DragListeners {
  const dragRef = useRef<{ item: ReorderItem; startTimeMs: number }>(null);

  const recordDragStart = useCallback((item: ReorderItem) => {
    dragRef.current = { item, startTimeMs: Date.now() };
  }, []);

  const detectTap = useCallback(() => {
    const drag = dragRef.current;
    if (drag === null || Date.now() - drag.startTimeMs > MAX_TAP_DURATION_MS) return;
    setTimeout(() => onTap(drag.item), DROP_SETTLE_DELAY_MS);
  }, [onTap]);

  const handleDragEnd = useCallback(
    ({ from, to }: ReorderableListDragEndEvent) => {
      'worklet';
      if (from === to) scheduleOnRN(detectTap);
    },
    [detectTap],
  );

  return { recordDragStart, handleDragEnd };
}
