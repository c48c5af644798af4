import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { STORE_KEY_PREFIX } from '../device/DeviceState';
import { useDeviceState } from '../device/useDeviceState';

const changeListeners = new Set<(key: string) => void>();

function notifyListeners(key: string): void {
  changeListeners.forEach((listener) => listener(key));
}

window.addEventListener('storage', ({ key }) => {
  if (key?.startsWith(STORE_KEY_PREFIX)) notifyListeners(key.slice(STORE_KEY_PREFIX.length));
});

/** Stands in for MMKV. */
export const browserStore: KeyValueStore = {
  readText: (key) => localStorage.getItem(STORE_KEY_PREFIX + key) ?? undefined,

  writeText(key, value) {
    if (!useDeviceState.getState().isStorageWritable)
      throw new Error(`Cannot write key "${key}": isStorageWritable is false`);
    localStorage.setItem(STORE_KEY_PREFIX + key, value);
    // A phone reports a change through a broadcast, never during the write.
    queueMicrotask(() => notifyListeners(key));
  },

  addChangeListener(listener) {
    changeListeners.add(listener);
    return () => changeListeners.delete(listener);
  },
};
