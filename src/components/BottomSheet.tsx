import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useKeyboardDismissal } from './useKeyboardDismissal';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Fixed content that stays above the on-screen keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` has a list, which scrolls and pads itself. The sheet then has its maximum height. */
  isScrollable?: boolean;
  children: ReactNode;
  onDismiss: () => void;
}

export function BottomSheet({
  isVisible,
  title,
  footer,
  isScrollable = true,
  children,
  onDismiss,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  useKeyboardDismissal(isVisible);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        overlayAccessibilityLabel="Dismiss"
        style={styles.overlay}
        contentContainerStyle={[styles.sheet, !isScrollable && styles.fill, { backgroundColor: colors.surface }]}
        onDismiss={onDismiss}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.body, { paddingBottom: Math.max(insets.bottom, keyboardHeight) }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: 40 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.small,
    paddingVertical: SPACING.gap,
  },
  scrollContent: { gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
});
