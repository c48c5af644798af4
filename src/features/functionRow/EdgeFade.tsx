import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import type { ColorToken } from '../../theme/tokens';

const FADE_LENGTH_DP: number = 20;

interface EdgeFadeProps {
  edge: 'right' | 'bottom';
  color: ColorToken;
}

/** Fades the end of a list into `color`, to show that it scrolls. */
export function EdgeFade({ edge, color }: EdgeFadeProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x2={edge === 'right' ? 1 : 0} y2={edge === 'bottom' ? 1 : 0}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0} />
            <Stop offset={1} stopColor={colors[color]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
  right: { top: 0, width: FADE_LENGTH_DP },
  bottom: { left: 0, height: FADE_LENGTH_DP },
});
