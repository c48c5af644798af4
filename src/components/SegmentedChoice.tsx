import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_TARGET_DP, RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface ChoiceOption<Value extends string | number> {
  value: Value;
  label: string;
}

interface SegmentedChoiceProps<Value extends string | number> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isHorizontal = !useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isHorizontal && styles.horizontalGroup, { backgroundColor: colors.background }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            borderRadius={RADIUS.button}
            style={[
              isHorizontal && styles.horizontalSegment,
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
            contentStyle={styles.segmentContent}
            onPress={() => onValueChange(option.value)}
          >
            {isSelected && <Icon name="check" size={18} color="onPrimaryContainer" />}
            <Text variant="label" color={isSelected ? 'onPrimaryContainer' : 'textSecondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.button },
  horizontalGroup: { flexDirection: 'row' },
  horizontalSegment: { flex: 1 },
  segmentContent: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: SPACING.small,
  },
});
