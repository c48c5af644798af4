import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useTheme } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH_DP, RADIUS, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { PageBody, type PageBodyProps } from './PageBody';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';
import { useIsCompactHeight } from './useIsCompactHeight';
import { useOverlay } from './useOverlay';

interface BottomSheetProps extends PageBodyProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
}

/**
 * The sheet is as tall as its content, or has its maximum height when `isScrollable` is false.
 * At a compact height, `footer` moves beside the title, which leaves more room for the content.
 */
export function BottomSheet({
  isVisible,
  title,
  footer,
  isScrollable = true,
  children,
  onDismiss,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isCompact = useIsCompactHeight();
  const isOpen = useOverlay(isVisible);
  return (
    <Portal>
      <Modal
        visible={isOpen}
        overlayAccessibilityLabel="Dismiss"
        style={[styles.overlay, !isCompact && styles.insetOverlay]}
        contentContainerStyle={[styles.sheet, !isScrollable && styles.fill, { backgroundColor: colors.surface }]}
        onDismiss={onDismiss}
      >
        <View role="dialog" aria-label={title} style={[styles.body, { paddingBottom: bottomInset }]}>
          <View style={[styles.header, isCompact && styles.compactHeader]}>
            <Text role="heading" variant="title" numberOfLines={isCompact ? 1 : 2} style={styles.title}>
              {title}
            </Text>
            {isCompact && <View style={styles.compactFooter}>{footer}</View>}
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </View>
          <PageBody isScrollable={isScrollable} footer={!isCompact && footer}>
            {children}
          </PageBody>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  insetOverlay: { paddingTop: 56 },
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
  compactHeader: { paddingVertical: SPACING.small },
  compactFooter: { flexShrink: 1 },
  title: { flex: 1, paddingHorizontal: 4 },
});
