import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { TextField } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Only displayed. Longer input is a validation error, so pasted text is never truncated. */
  maxCharacterCount: number;
}

/** A `TextField` that is bound to a form and counts user-perceived characters. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  maxCharacterCount,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      counter={`${countGraphemes(value)} of ${maxCharacterCount}`}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
