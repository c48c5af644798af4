import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { useIsLargeText } from './useIsLargeText';

interface ButtonRowProps {
  buttons: readonly ComponentProps<typeof Button>[];
}

/** Tonal buttons of equal width, stacked at large font sizes. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactElement {
  const isHorizontal = !useIsLargeText();
  return (
    <View style={[styles.group, isHorizontal && styles.horizontalGroup]}>
      {buttons.map((button) => (
        <Button key={button.label} variant="tonal" style={isHorizontal && styles.horizontalButton} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.small },
  horizontalGroup: { flexDirection: 'row' },
  horizontalButton: { flex: 1 },
});
