import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { SetupStatus, SystemService } from '../../services/SystemService';

const INCOMPLETE_STATUS: SetupStatus = { isEnabled: false, isSelected: false };

export interface SetupState {
  /** Null until the first check completes. */
  status: SetupStatus | null;
  /**
   * Whether Home redirects to Setup: the keyboard was not enabled at launch, and the user has not left Setup.
   * A user who only switched to another keyboard starts on Home.
   */
  isSetupRequired: boolean;
  refreshStatus: () => Promise<void>;
  dismissSetup: () => void;
}

export function isKeyboardActive(status: SetupStatus | null): boolean {
  return status !== null && status.isEnabled && status.isSelected;
}

export function createSetupStore(system: SystemService): StoreApi<SetupState> {
  return createStore<SetupState>((setState, getState) => ({
    status: null,
    isSetupRequired: false,
    refreshStatus: async (): Promise<void> => {
      const status = await system.getSetupStatus().catch(() => getState().status ?? INCOMPLETE_STATUS);
      const previousStatus = getState().status;
      if (previousStatus === null) setState({ status, isSetupRequired: !status.isEnabled });
      else if (!shallow(previousStatus, status)) setState({ status });
    },
    dismissSetup: (): void => setState({ isSetupRequired: false }),
  }));
}
