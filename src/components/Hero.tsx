import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

interface HeroProps {
  title: string;
  subtitle: string;
  /** For a screen with no app bar. */
  hasTopMargin?: boolean;
  /** The illustration, which is hidden from screen readers. */
  children: ReactNode;
}

export function Hero({ title, subtitle, hasTopMargin = false, children }: HeroProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={hasTopMargin && styles.topMargin}>
      <View aria-hidden style={[styles.illustration, { backgroundColor: colors.primaryContainer }]}>
        {children}
      </View>
      <View style={styles.textColumn}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="row" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topMargin: { marginTop: SPACING.small },
  illustration: { alignItems: 'center', borderRadius: 24, paddingHorizontal: SPACING.gap, paddingVertical: 20 },
  textColumn: { gap: SPACING.small, paddingHorizontal: 4, paddingTop: 20, paddingBottom: 4 },
});
