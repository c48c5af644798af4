import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH_DP, RADIUS, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { PageBody, type PageBodyProps } from './PageBody';
import { Text } from './Text';
import { useOverlay } from './useOverlay';

interface BottomSheetProps extends PageBodyProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
}

/** The sheet is as tall as its content, or has its maximum height when `isScrollable` is false. */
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
  useOverlay(isVisible);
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
          <PageBody isScrollable={isScrollable} footer={footer}>
            {children}
          </PageBody>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: 56 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH_DP,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.page,
    paddingRight: SPACING.small,
    paddingVertical: SPACING.gap,
  },
});
