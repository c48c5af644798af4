import { useState, type ReactElement, type ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  hasUnsavedChanges: boolean;
  isSubmitDisabled?: boolean;
  children: ReactNode;
  onSubmit: () => void;
  onDismiss: () => void;
}

/** A sheet with a submit button. It asks before a dismissal discards typed text. */
export function FormSheet({
  title,
  submitLabel,
  hasUnsavedChanges,
  isSubmitDisabled,
  children,
  onSubmit,
  onDismiss,
}: FormSheetProps): ReactElement {
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  return (
    <>
      <BottomSheet
        isVisible
        title={title}
        footer={<Button label={submitLabel} isDisabled={isSubmitDisabled} onPress={onSubmit} />}
        onDismiss={hasUnsavedChanges ? () => setIsDiscardDialogVisible(true) : onDismiss}
      >
        {children}
      </BottomSheet>
      <DiscardDialog
        isVisible={isDiscardDialogVisible}
        onConfirm={onDismiss}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </>
  );
}
