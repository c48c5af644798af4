import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { SPACING } from '../../theme/tokens';
import { APP_NAME } from '../about/appInfo';
import { AppLogo } from '../about/AppLogo';

export function HomeHeader({ isKeyboardActive }: { isKeyboardActive: boolean }): ReactElement {
  // Large text leaves no room for the badge; Home's banner still reports an inactive keyboard.
  const hasBadge = !useIsLargeText();
  return (
    <View style={styles.header}>
      <AppLogo size={36} />
      <Text role="heading" variant="subtitle" maxFontSizeMultiplier={1.4} style={styles.title}>
        {APP_NAME}
      </Text>
      {hasBadge &&
        (isKeyboardActive ? <Badge tone="success" icon="check" label="Active" /> : <Badge label="Inactive" />)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.small,
  },
  title: { flex: 1, fontSize: 20, lineHeight: 24 },
});
