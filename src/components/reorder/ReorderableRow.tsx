import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { CardSegment } from '../Card';
import { DragHandle } from './DragHandle';
import { useReorderContext, type ReorderItem } from './ReorderContext';

interface ReorderableRowProps extends ReorderItem {
  /** Hides the drag handle. */
  isReadOnly?: boolean;
  /** Laid out horizontally after the drag handle, with no trailing padding. */
  children: ReactNode;
}

export function ReorderableRow({ index, label, isReadOnly = false, children }: ReorderableRowProps): ReactElement {
  const { colors } = useTheme();
  const { itemCount } = useReorderContext();
  const isDragged = useIsActive();
  return (
    <CardSegment
      isFirst={index === 0 || isDragged}
      isLast={index === itemCount - 1 || isDragged}
      style={[styles.row, isReadOnly && styles.readOnlyRow, isDragged && styles.draggedRow]}
    >
      {!isReadOnly && <DragHandle index={index} label={label} />}
      {children}
      {isDragged && <View style={[StyleSheet.absoluteFill, styles.draggedOutline, { borderColor: colors.primary }]} />}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center' },
  readOnlyRow: { paddingLeft: SPACING.page },
  draggedRow: { boxShadow: '0 4px 12px #00000033' },
  draggedOutline: { borderWidth: 2, borderRadius: RADIUS.card, pointerEvents: 'none' },
});
