import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_TARGET_DP, RADIUS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  /** Replaced by a checkmark while selected. */
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, role = 'button', icon, isSelected = false, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const displayedIcon = isSelected ? 'check' : icon;
  const contentColor = isSelected ? 'onPrimaryContainer' : 'text';
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { borderColor: colors.outline };
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      onPress={onPress}
    >
      {({ pressed }) => (
        <View style={[styles.chip, chipColors, pressed && { backgroundColor: colors.keyPressed }]}>
          {displayedIcon && <Icon name={displayedIcon} size={18} color={contentColor} />}
          <Text variant="label" color={contentColor} numberOfLines={1}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_TARGET_DP, minHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
});
