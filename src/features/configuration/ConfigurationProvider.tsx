import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import type { KeyValueStore } from '../../services/KeyValueStore';
import {
  createConfigurationStore,
  type ConfigurationState,
  type ConfigurationStore,
  type ConfigurationUpdate,
  type SaveFailure,
} from './configurationStore';
import type { Configuration, Settings } from './schemas';

export const SAVE_FAILURE_MESSAGES: Record<SaveFailure, string> = {
  writeFailed: 'Couldn’t save. Free up some storage and try again.',
  newerVersion: 'Your data is from a newer version. Update the app to make changes.',
  tooLarge: 'Your keys hold too much text to back up. Shorten or delete some first.',
};

const ConfigurationContext = createContext<ConfigurationStore | null>(null);

interface ConfigurationProviderProps {
  storage: KeyValueStore;
  deviceLanguageTag: string;
  children: ReactNode;
}

export function ConfigurationProvider({
  storage,
  deviceLanguageTag,
  children,
}: ConfigurationProviderProps): ReactElement {
  const [store] = useState(() => createConfigurationStore(storage, deviceLanguageTag));
  return <ConfigurationContext value={store}>{children}</ConfigurationContext>;
}

export function useConfigurationState<Selection>(selector: (state: ConfigurationState) => Selection): Selection {
  const store = use(ConfigurationContext);
  if (store === null) throw new Error('useConfigurationState requires a ConfigurationProvider ancestor');
  return useStore(store, selector);
}

export function useConfiguration(): Configuration {
  return useConfigurationState((state) => state.configuration);
}

export function useSettings(): Settings {
  return useConfigurationState((state) => state.configuration.settings);
}

/** The returned function reports whether it saved. A failure shows a toast and changes nothing. */
export function useUpdateConfiguration(): (update: ConfigurationUpdate) => boolean {
  const updateConfiguration = useConfigurationState((state) => state.updateConfiguration);
  return useCallback(
    (update) => {
      const result = updateConfiguration(update);
      if (result !== 'saved') toast.error(SAVE_FAILURE_MESSAGES[result]);
      return result === 'saved';
    },
    [updateConfiguration],
  );
}

/** Like `useUpdateConfiguration`, for some fields of the settings. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const updateConfiguration = useUpdateConfiguration();
  return useCallback(
    (changes) => updateConfiguration((current) => ({ ...current, settings: { ...current.settings, ...changes } })),
    [updateConfiguration],
  );
}
