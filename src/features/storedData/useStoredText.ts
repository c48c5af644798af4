import { useCallback, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../../services/KeyValueStore';
import { useServices } from '../../services/ServicesProvider';

/** The text stored under `key`. It is also read on each foreground, because a stopped app can miss a notification. */
export function useStoredText(key: string): string | undefined {
  const { store, system } = useServices();
  const subscribe = useCallback(
    (onChange: () => void): Unsubscribe => {
      const removeChangeListener = store.addChangeListener((changedKey) => {
        if (changedKey === key) onChange();
      });
      const removeForegroundListener = system.addForegroundListener(onChange);
      return () => {
        removeChangeListener();
        removeForegroundListener();
      };
    },
    [store, system, key],
  );
  return useSyncExternalStore(subscribe, () => store.readText(key));
}
