import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { LIMITS } from '../configuration/limits';

interface OutputTextFieldProps<Values extends FieldValues> extends Pick<TextInputProps, 'readOnly' | 'autoFocus'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** The output of a custom key or of a macro's text step. */
export function OutputTextField<Values extends FieldValues>(props: OutputTextFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...props}
      label="Text to insert"
      multiline
      isMonospace
      autoCapitalize="none"
      autoCorrect={false}
      maxCharacterCount={LIMITS.maxOutputLength}
    />
  );
}
