import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Keycap } from '../../components/Keycap';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

/** In a shorter window the illustration has no extra padding, so that the first step's button stays in view. */
const TALL_WINDOW_HEIGHT_DP: number = 820;

export function SetupIllustration(): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.row, height >= TALL_WINDOW_HEIGHT_DP && styles.tallRow]}>
      <View style={styles.column}>
        <Keycap label="Esc" size="large" variant="illustration" />
      </View>
      <View style={styles.column}>
        <Keycap label="Ctrl" size="large" variant="locked" />
        <View style={styles.padlock}>
          <Icon name="lock-fill" size={15} color="onModifier" />
        </View>
        <View style={[styles.underline, { backgroundColor: colors.onModifier }]} />
      </View>
      <View style={styles.column}>
        <Keycap label="F5" size="large" variant="illustration" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 294, flexDirection: 'row', gap: SPACING.gap },
  tallRow: { paddingVertical: 52 },
  column: { flex: 1 },
  padlock: { position: 'absolute', top: 5, right: 5 },
  underline: { position: 'absolute', bottom: 8, left: '25%', right: '25%', height: 3, borderRadius: 2 },
});
