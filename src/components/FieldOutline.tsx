import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { RADIUS } from '../theme/tokens';

interface FieldOutlineProps {
  isFocused: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FieldOutline({ isFocused, hasError = false, style, children }: FieldOutlineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.outline,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isFocused && [styles.emphasized, { borderColor: colors.primary }],
        hasError && [styles.emphasized, { borderColor: colors.error }],
        style,
      ]}
    >
      {children}
    </View>
  );
}

// borderWidth plus padding is constant, so the content does not move on focus.
const styles = StyleSheet.create({
  outline: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    padding: 1,
  },
  emphasized: { borderWidth: 2, padding: 0 },
});
