import NativeSlider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_TARGET_DP } from '../theme/tokens';
import { SplitLine } from './SplitLine';
import { Text } from './Text';

const THUMB_SIZE_DP: number = 22;

interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  range: { min: number; max: number };
  step: number;
  /** Marks the middle of the track. */
  midpointLabel?: string;
  /** Disables the slider and is shown below the label. */
  disabledReason?: string;
  /** Returns whether the value was accepted. */
  onValueChange: (value: number) => boolean;
}

export function Slider({
  label,
  value,
  valueText,
  range,
  step,
  midpointLabel,
  disabledReason,
  onValueChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  // The native slider is uncontrolled: only a remount returns its thumb to an unchanged `value`.
  const [rejectionCount, setRejectionCount] = useState(0);
  const isDisabled = disabledReason !== undefined;
  const accentColor = isDisabled ? colors.outline : colors.primary;
  return (
    <View>
      <SplitLine>
        <Text variant="row" color={isDisabled ? 'textSecondary' : 'text'}>
          {label}
        </Text>
        <Text variant="label" color={isDisabled ? 'textSecondary' : 'primary'}>
          {valueText}
        </Text>
      </SplitLine>
      {isDisabled && <Text color="textSecondary">{disabledReason}</Text>}
      <NativeSlider
        key={rejectionCount}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        disabled={isDisabled}
        thumbSize={THUMB_SIZE_DP}
        thumbTintColor={accentColor}
        minimumTrackTintColor={accentColor}
        maximumTrackTintColor={`${colors.outline}99`}
        style={styles.slider}
        // TalkBack adjustments emit onValueChange but not onSlidingComplete.
        onValueChange={(nextValue) => {
          if (nextValue !== value && !onValueChange(nextValue)) setRejectionCount(rejectionCount + 1);
        }}
      />
      {midpointLabel !== undefined && (
        <View aria-hidden style={styles.midpoint}>
          <View style={[styles.tick, { backgroundColor: colors.outline }]} />
          <Text variant="caption" color="textSecondary">
            {midpointLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_TARGET_DP },
  midpoint: { alignItems: 'center', gap: 2, marginTop: -10, pointerEvents: 'none' },
  tick: { width: 2, height: 4, borderRadius: 1 },
});
