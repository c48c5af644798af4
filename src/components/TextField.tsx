import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { FieldOutline } from './FieldOutline';
import { Icon } from './Icon';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useIsCompactHeight } from './useIsCompactHeight';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown beside the label, such as `3 of 8`. */
  counter?: string;
  error?: string;
  /** Shown at the end of the field while there is no error. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  counter,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const multilineStyle = useIsCompactHeight() ? styles.compactMultilineInput : styles.multilineInput;
  const hasError = error !== undefined;
  const trailingContent = hasError ? <Icon name="error-fill" color="error" /> : trailing;
  return (
    <View>
      <SectionHeader title={label} detail={counter} style={styles.header} />
      <FieldOutline isFocused={isFocused} hasError={hasError}>
        <TextInput
          {...inputProps}
          aria-label={label}
          style={inputProps.multiline && multilineStyle}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailingContent && <View style={styles.trailing}>{trailingContent}</View>}
      </FieldOutline>
      {hasError && (
        <Text role="alert" aria-live="polite" variant="caption" color="error" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.small },
  multilineInput: { minHeight: 112, maxHeight: 160, textAlignVertical: 'top' },
  compactMultilineInput: { maxHeight: 72 },
  trailing: { maxWidth: '50%', paddingRight: SPACING.small },
  error: { paddingHorizontal: SPACING.page, paddingTop: 6 },
});
