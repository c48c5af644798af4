import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps as NativeTextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { SPACING, TYPOGRAPHY } from '../theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  isMonospace?: boolean;
}

/** A themed input that fills a `FieldOutline`. */
export function TextInput({ isMonospace = false, style, ...inputProps }: TextInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={`${colors.primary}55`}
      style={[styles.input, isMonospace ? TYPOGRAPHY.code : TYPOGRAPHY.row, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
