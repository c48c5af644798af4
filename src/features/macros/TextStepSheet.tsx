import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { FormSheet } from '../../components/FormSheet';
import { OutputTextSchema, type MacroStep } from '../configuration/schemas';
import { OutputTextField } from '../userKeys/OutputTextField';

const TextStepFormSchema = v.object({ text: OutputTextSchema });

interface TextStepSheetProps {
  /** Undefined for a new step. */
  initialText: string | undefined;
  onSubmit: (step: MacroStep) => void;
  onDismiss: () => void;
}

export function TextStepSheet({ initialText, onSubmit, onDismiss }: TextStepSheetProps): ReactElement {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ defaultValues: { text: initialText ?? '' }, resolver: valibotResolver(TextStepFormSchema) });
  const submitForm = handleSubmit(({ text }) => onSubmit({ type: 'text', text }));
  return (
    <FormSheet
      title="Text step"
      submitLabel={initialText === undefined ? 'Add step' : 'Update step'}
      hasUnsavedChanges={isDirty}
      onSubmit={() => void submitForm()}
      onDismiss={onDismiss}
    >
      <OutputTextField control={control} name="text" autoFocus />
    </FormSheet>
  );
}
