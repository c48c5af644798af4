import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH_DP } from '../theme/tokens';
import { AppBar } from './AppBar';
import { PageBody, type PageBodyProps } from './PageBody';

interface ScreenProps extends PageBodyProps {
  /** Shows an app bar with a back button. */
  title?: string;
  /** The trailing content of the app bar. */
  action?: ReactNode;
  /** Fixed full-width content above `children`. */
  header?: ReactNode;
}

export function Screen({ title, action, header, footer, isScrollable, children }: ScreenProps): ReactElement {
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
        <PageBody isScrollable={isScrollable} footer={footer}>
          {children}
        </PageBody>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH_DP, alignSelf: 'center' },
});
