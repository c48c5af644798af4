import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useServices } from '../../services/ServicesProvider';
import { createSetupStore, type SetupState } from './setupStore';

const SetupContext = createContext<StoreApi<SetupState> | null>(null);

/** Checks the setup status at start and on each foreground. */
export function SetupProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const [store] = useState(() => createSetupStore(system));
  useEffect(() => {
    const { refreshStatus } = store.getState();
    void refreshStatus();
    return system.addForegroundListener(() => void refreshStatus());
  }, [store, system]);
  return <SetupContext value={store}>{children}</SetupContext>;
}

export function useSetupState(): SetupState {
  const store = use(SetupContext);
  if (store === null) throw new Error('useSetupState requires a SetupProvider ancestor');
  return useStore(store);
}
