import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { LIMITS } from '../configuration/limits';
import type { Profile } from '../configuration/schemas';
import { createProfileNameFormSchema } from './profileRules';

interface ProfileNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  /** The profiles whose names are rejected. */
  otherProfiles: readonly Profile[];
  isSubmitDisabled?: boolean;
  /** Shown above the field. Without it, the field takes the focus. */
  children?: ReactNode;
  onSubmit: (name: string) => void;
  onDismiss: () => void;
}

export function ProfileNameSheet({
  initialName,
  otherProfiles,
  children,
  onSubmit,
  ...sheetProps
}: ProfileNameSheetProps): ReactElement {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: { name: initialName },
    resolver: valibotResolver(createProfileNameFormSchema(otherProfiles)),
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));
  return (
    <FormSheet {...sheetProps} hasUnsavedChanges={isDirty} onSubmit={() => void submitForm()}>
      {children}
      <FormTextField
        control={control}
        name="name"
        label="Profile name"
        autoFocus={children === undefined}
        maxCharacterCount={LIMITS.maxProfileNameLength}
      />
    </FormSheet>
  );
}
