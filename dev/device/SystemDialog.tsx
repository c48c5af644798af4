import type { ReactElement } from 'react';
import { create } from 'zustand';

import type { DeviceState } from './DeviceState';
import { useDeviceState } from './useDeviceState';

interface DialogContent {
  title: string;
  /** Maps each button label to the change that the button makes. */
  choices: Record<string, Partial<DeviceState>>;
}

interface OpenDialog extends DialogContent {
  onClose(): void;
}

const useSystemDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves after the chosen change is applied. */
export function showSystemDialog(content: DialogContent): Promise<void> {
  return new Promise((resolve) => useSystemDialog.setState({ dialog: { ...content, onClose: resolve } }));
}

/** Stands in for Android's settings screens, keyboard picker and permission prompt. */
export function SystemDialog(): ReactElement | null {
  const { dialog } = useSystemDialog();
  if (dialog === null) return null;

  const applyChoice = (change: Partial<DeviceState>): void => {
    useDeviceState.setState(change);
    useSystemDialog.setState({ dialog: null });
    dialog.onClose();
  };

  return (
    <div className="system-scrim">
      <div className="system-dialog" role="dialog" aria-label={dialog.title}>
        <p>Simulated Android system</p>
        <h2>{dialog.title}</h2>
        {Object.entries(dialog.choices).map(([label, change]) => (
          <button key={label} onClick={() => applyChoice(change)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
