import type { ComponentProps, ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

type DiscardDialogProps = Pick<ComponentProps<typeof ConfirmDialog>, 'isVisible' | 'onConfirm' | 'onCancel'>;

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title="Discard your changes?"
      message="They haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
    />
  );
}
