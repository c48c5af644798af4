import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteButtonProps {
  itemName: string;
  /** The consequence, shown in the confirmation dialog. */
  message: string;
  /** Shown below the message. */
  children?: ReactNode;
  onDelete: () => void;
}

/** An app bar action that calls `onDelete` after a confirmation. */
export function DeleteButton({ itemName, message, children, onDelete }: DeleteButtonProps): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        label="Delete"
        accessibilityLabel={`Delete ${itemName}`}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={`Delete “${itemName}”?`}
        message={message}
        confirmLabel="Yes, delete"
        onConfirm={() => {
          setIsDialogVisible(false);
          onDelete();
        }}
        onCancel={() => setIsDialogVisible(false)}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
