import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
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
  title,
  submitLabel,
  initialName,
  otherProfiles,
  isSubmitDisabled,
  children,
  onSubmit,
  onDismiss,
}: ProfileNameSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: valibotResolver(createProfileNameFormSchema(otherProfiles)),
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));
  return (
    <BottomSheet
      isVisible
      title={title}
      footer={<Button label={submitLabel} isDisabled={isSubmitDisabled} onPress={() => void submitForm()} />}
      onDismiss={onDismiss}
    >
      {children}
      <FormTextField
        control={control}
        name="name"
        label="Profile name"
        autoFocus={children === undefined}
        maxCharacterCount={LIMITS.maxProfileNameLength}
      />
    </BottomSheet>
  );
}
