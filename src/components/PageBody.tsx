import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/tokens';

/** The `contentContainerStyle` of a list that fills a page. */
export const PAGE_MARGINS: ViewStyle = { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page };

export interface PageBodyProps {
  /** Fixed content that stays above the on-screen keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` has a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The content and footer of a screen or sheet. */
export function PageBody({ footer, isScrollable = true, children }: PageBodyProps): ReactElement {
  return (
    <>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[PAGE_MARGINS, styles.scrollContent]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, gap: SPACING.gap },
  fixedContent: { flex: 1 },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
});
