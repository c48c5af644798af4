import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { COLORS_BY_TONE, type Tone } from './tones';

export interface BannerProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, description, tone = 'primary', action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = COLORS_BY_TONE[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={styles.message}>
        <Icon name={icon} color={content} />
        <View style={styles.textColumn}>
          <Text variant="label" color={content}>
            {title}
          </Text>
          {description !== undefined && <Text color={content}>{description}</Text>}
        </View>
      </View>
      {action && <Button variant={tone === 'error' ? 'destructive' : 'text'} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.small,
    borderRadius: RADIUS.button,
    padding: SPACING.page,
  },
  message: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', gap: SPACING.gap },
  textColumn: { flexShrink: 1, justifyContent: 'center', gap: 2 },
  // The touch target extends into the banner's padding.
  action: { marginVertical: -SPACING.gap, marginRight: -SPACING.gap },
});
