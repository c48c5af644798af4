import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';
import { useOverlay } from './useOverlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown below the message. */
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  children,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const isOpen = useOverlay(isVisible);
  return (
    <Portal>
      <Dialog visible={isOpen} style={styles.dialog} onDismiss={onCancel}>
        <View role="alertdialog" aria-label={title} style={styles.body}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button variant="text" label={cancelLabel} onPress={onCancel} />
            <Button variant={isDestructive ? 'destructive' : 'text'} label={confirmLabel} onPress={onConfirm} />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '86%', maxWidth: 420, maxHeight: '90%', alignSelf: 'center' },
  body: { flexShrink: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: 24 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    padding: SPACING.gap,
  },
});
