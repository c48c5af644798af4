import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';
import { FADE_DURATION_MS, MIN_TOUCH_TARGET_DP } from '../theme/tokens';
import { Icon } from './Icon';

interface SwitchIndicatorProps {
  value: boolean;
}

/** The Material 3 switch shape, which neither React Native nor react-native-paper draws. Not interactive. */
export function SwitchIndicator({ value }: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const trackColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: value ? colors.onPrimary : colors.outline,
            transform: [{ translateX: value ? 20 : 0 }, { scale: value ? 1 : 2 / 3 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : FADE_DURATION_MS,
          },
        ]}
      >
        {value && <Icon name="check" size={16} color="primary" />}
      </Animated.View>
    </View>
  );
}

interface SwitchProps extends SwitchIndicatorProps {
  /** The accessibility label. */
  label: string;
  onValueChange: (value: boolean) => void;
}

export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
      onPress={() => onValueChange(!value)}
    >
      <SwitchIndicator value={value} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, padding: 2 },
  thumb: { width: 24, height: 24, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  touchTarget: { minHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
