import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ChoiceOption } from '../../components/SegmentedChoice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_TARGET_DP, SPACING } from '../../theme/tokens';
import type { FieldType } from '../testField/fieldTypes';

const OPTIONS: readonly ChoiceOption<FieldType>[] = [
  { value: 'text', label: 'Text' },
  { value: 'terminal', label: 'Terminal' },
  { value: 'password', label: 'Password' },
  { value: 'number', label: 'Number' },
  { value: 'phone', label: 'Phone' },
  { value: 'date', label: 'Date' },
];

interface FieldTypeSelectorProps {
  value: FieldType;
  onValueChange: (value: FieldType) => void;
}

export function FieldTypeSelector({ value, onValueChange }: FieldTypeSelectorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      fadingEdgeLength={20}
      contentContainerStyle={styles.fill}
    >
      <View role="radiogroup" aria-label="Field type" style={styles.tabs}>
        {OPTIONS.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              style={styles.fill}
              contentStyle={styles.tab}
              onPress={() => onValueChange(option.value)}
            >
              <Text variant="label" color={isSelected ? 'primary' : 'textSecondary'}>
                {option.label}
              </Text>
              {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: SPACING.small },
  tab: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
  },
  indicator: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
