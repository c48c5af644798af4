import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_TARGET_DP, RADIUS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ActionChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A compact button inside a full-size touch target. */
export function ActionChip({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isHighlighted,
  onPress,
}: ActionChipProps): ReactElement {
  const { colors } = useTheme();
  const fill = isHighlighted ? colors.primaryContainer : colors.surface;
  const contentColor = isHighlighted ? 'onPrimaryContainer' : 'textSecondary';
  return (
    <Pressable role="button" aria-label={accessibilityLabel} style={styles.touchTarget} onPress={onPress}>
      {({ pressed }) => (
        <View style={[styles.chip, { backgroundColor: pressed ? colors.keyPressed : fill }]}>
          {icon && <Icon name={icon} size={18} color={contentColor} />}
          <Text variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET_DP, maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  chip: { flexDirection: 'row', alignItems: 'center', gap: 4, borderRadius: RADIUS.field, padding: 9 },
  label: { flexShrink: 1, paddingHorizontal: 2 },
});
