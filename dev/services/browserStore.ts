import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { STORE_KEY_PREFIX } from '../device/DeviceState';
import { useDeviceState } from '../device/useDeviceState';
import { notifyHost } from '../host/hostConnection';

const changeListeners = new Set<(key: string) => void>();

function notifyListeners(key: string): void {
  changeListeners.forEach((listener) => listener(key));
}

export function readAllValues(): Record<string, string> {
  const items = Object.entries<string>(localStorage).filter(([itemKey]) => itemKey.startsWith(STORE_KEY_PREFIX));
  return Object.fromEntries(items.map(([itemKey, value]) => [itemKey.slice(STORE_KEY_PREFIX.length), value]));
}

/** Stores a value that the core wrote. */
export function storeValue(key: string, value: string): void {
  localStorage.setItem(STORE_KEY_PREFIX + key, value);
  notifyListeners(key);
}

// A write in another tab.
window.addEventListener('storage', ({ key: itemKey, newValue }) => {
  if (!itemKey?.startsWith(STORE_KEY_PREFIX) || newValue === null) return;
  const key = itemKey.slice(STORE_KEY_PREFIX.length);
  notifyHost({ type: 'setValue', key, value: newValue });
  notifyListeners(key);
});

/** Stands in for MMKV with localStorage. */
export const browserStore: KeyValueStore = {
  readText: (key) => localStorage.getItem(STORE_KEY_PREFIX + key) ?? undefined,

  writeText(key, value) {
    const { isStorageWritable } = useDeviceState.getState();
    if (!isStorageWritable) throw new Error(`Cannot write key "${key}": isStorageWritable is false`);
    localStorage.setItem(STORE_KEY_PREFIX + key, value);
    notifyHost({ type: 'setValue', key, value });
  },

  addChangeListener(listener) {
    changeListeners.add(listener);
    return () => changeListeners.delete(listener);
  },
};
