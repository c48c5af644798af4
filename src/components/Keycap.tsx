import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, type ColorToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/**
 * `builtin` is for a card, `functionRow` for the function row's background and `illustration` for a
 * `primaryContainer` background. `custom` is a custom key or macro, and `locked` a locked modifier.
 */
export type KeycapVariant = 'builtin' | 'functionRow' | 'illustration' | 'custom' | 'locked';

function getKeycapColors(variant: KeycapVariant, isDark: boolean): Record<'fill' | 'edge' | 'content', ColorToken> {
  switch (variant) {
    case 'builtin':
      return { fill: isDark ? 'key' : 'keyboard', edge: 'keyEdge', content: 'text' };
    case 'functionRow':
      return { fill: 'functionKey', edge: 'keyEdge', content: 'text' };
    case 'custom':
      return { fill: 'primaryContainer', edge: 'keyEdge', content: 'onPrimaryContainer' };
    case 'locked':
      return { fill: 'modifier', edge: isDark ? 'modifierContainer' : 'modifierOutline', content: 'onModifier' };
    case 'illustration':
      return isDark
        ? { fill: 'onPrimaryContainer', edge: 'outline', content: 'onPrimary' }
        : { fill: 'key', edge: 'keyEdge', content: 'text' };
  }
}

interface KeycapProps {
  label: string;
  /** Drawn instead of the label. */
  icon?: IconName;
  variant?: KeycapVariant;
  size?: 'small' | 'medium' | 'large';
  /** Adds the underline of an inactive modifier. */
  isModifier?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Keycap({
  label,
  icon,
  variant = 'builtin',
  size = 'medium',
  isModifier = false,
  style,
}: KeycapProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { fill, edge, content } = getKeycapColors(variant, isDark);
  const boxShadow = `0 ${size === 'large' ? 3 : 1}px 0 ${colors[edge]}`;
  return (
    <View style={[styles.keycap, styles[size], { backgroundColor: colors[fill], boxShadow }, style]}>
      {icon ? (
        <Icon name={icon} size={18} color={content} />
      ) : (
        <Text
          variant="keycap"
          color={content}
          numberOfLines={1}
          maxFontSizeMultiplier={variant === 'illustration' || size === 'large' ? 1 : 1.5}
          style={size === 'large' && styles.largeLabel}
        >
          {label}
        </Text>
      )}
      {isModifier && <View style={[styles.underline, { backgroundColor: colors.textSecondary }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  keycap: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.keycap },
  small: { minWidth: 26, minHeight: 28, paddingHorizontal: 9 },
  medium: { minWidth: 44, minHeight: 36, paddingHorizontal: 8 },
  large: { minWidth: 76, minHeight: 58, paddingHorizontal: 13, borderRadius: RADIUS.field },
  largeLabel: { fontSize: 21, lineHeight: 28 },
  underline: { position: 'absolute', bottom: 4, width: 4, height: 2, borderRadius: 1 },
});
