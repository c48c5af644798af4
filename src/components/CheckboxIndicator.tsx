import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

/** Not interactive: the enclosing row has the checkbox role. */
export function CheckboxIndicator({ value }: { value: boolean }): ReactElement {
  const { colors } = useTheme();
  const boxColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return <View style={[styles.box, boxColors]}>{value && <Icon name="check" size={20} color="onPrimary" />}</View>;
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, borderRadius: 7, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
});
