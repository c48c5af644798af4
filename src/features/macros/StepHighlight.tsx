import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';

/** A step plays for about one frame, so the highlight is perceptible only while it fades. */
const FADE_OUT_DURATION_MS: number = 700;

/** The background of a step's row. */
export function StepHighlight({ isPlaying }: { isPlaying: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        {
          backgroundColor: colors.primaryContainer,
          opacity: isPlaying ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: isPlaying ? 0 : FADE_OUT_DURATION_MS,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: { zIndex: -1, pointerEvents: 'none' },
});
