import { createMMKV } from 'react-native-mmkv';

import { storeModule } from '../../../modules/keyboard';
import type { KeyValueStore, Unsubscribe } from '../KeyValueStore';

// MmkvStore.kt opens the same instance.
const STORE_ID: string = 'keyboard';

export function createDeviceStore(): KeyValueStore {
  const mmkv = createMMKV({ id: STORE_ID, mode: 'multi-process' });
  return {
    readText: (key) => mmkv.getString(key),
    writeText(key, value): void {
      mmkv.set(key, value);
      storeModule.notifyStoreChanged(key);
    },
    addChangeListener(listener): Unsubscribe {
      const subscription = storeModule.addListener('onStoreChange', ({ key }) => listener(key));
      return () => subscription.remove();
    },
  };
}
