import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { AppBar } from './AppBar';

const MAX_CONTENT_WIDTH_DP = 640;

interface ScreenProps {
  /** Shows an app bar with a back button. */
  title?: string;
  /** The trailing content of the app bar. */
  action?: ReactNode;
  /** Fixed full-width content above `children`. */
  header?: ReactNode;
  /** Fixed content that stays above the on-screen keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ title, action, header, footer, isScrollable = true, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    // The keyboard's height includes the bottom inset, which the column already pads.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.background, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, { paddingTop: top, paddingBottom: bottom }]}>
        {title !== undefined && <AppBar title={title} action={action} />}
        {header}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH_DP, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
});
