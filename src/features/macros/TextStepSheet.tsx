import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { OutputTextSchema, type MacroStep } from '../configuration/schemas';
import { DiscardDialog } from '../userKeys/DiscardDialog';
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
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const submitForm = handleSubmit(({ text }) => onSubmit({ type: 'text', text }));
  return (
    <>
      <BottomSheet
        isVisible
        title="Text step"
        footer={
          <Button label={initialText === undefined ? 'Add step' : 'Update step'} onPress={() => void submitForm()} />
        }
        onDismiss={isDirty ? () => setIsDiscardDialogVisible(true) : onDismiss}
      >
        <OutputTextField control={control} name="text" autoFocus />
      </BottomSheet>
      <DiscardDialog
        isVisible={isDiscardDialogVisible}
        onConfirm={onDismiss}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </>
  );
}
