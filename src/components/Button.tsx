import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_TARGET_DP, RADIUS, SPACING, type ColorToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive';

const COLORS_BY_VARIANT: Record<ButtonVariant, { fill?: ColorToken; content: ColorToken }> = {
  filled: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  text: { content: 'primary' },
  destructive: { content: 'error' },
};

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'filled',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = COLORS_BY_VARIANT[variant];
  const contentColor = isDisabled ? 'textSecondary' : content;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      borderRadius={RADIUS.button}
      rippleColor={`${colors[content]}29`}
      style={[fill && { backgroundColor: colors[isDisabled ? 'divider' : fill] }, style]}
      contentStyle={styles.content}
      onPress={onPress}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <Text variant="button" color={contentColor} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: MIN_TOUCH_TARGET_DP,
    minWidth: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
