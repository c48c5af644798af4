import { router } from 'expo-router';

import { useDeviceState } from '../device/useDeviceState';
import { hideKeyboard } from '../keyboard/focusedField';
import { readAllValues, storeValue } from '../services/browserStore';
import { fakeSystemService } from '../services/fakeSystemService';
import { addHostListener, notifyHost, openConnection } from './hostConnection';
import { SHOW_NODE_EVENT } from './protocol';

/** Shares the store and the device state with the host, and performs the keyboard's system actions. */
export function connectToHost(): void {
  openConnection({
    type: 'connect',
    storedValues: readAllValues(),
    deviceLanguageTag: fakeSystemService.getDeviceLanguageTag(),
    device: useDeviceState.getState(),
  });
  useDeviceState.subscribe((device) => notifyHost({ type: 'setDevice', device }));
  window.addEventListener(SHOW_NODE_EVENT, (event) => {
    notifyHost({ type: 'showNode', nodeId: (event as CustomEvent<string>).detail });
  });

  addHostListener('value', ({ key, value }) => storeValue(key, value));
  addHostListener('showInputMethodPicker', () => void fakeSystemService.showInputMethodPicker());
  addHostListener('openApp', ({ uri }) => {
    hideKeyboard();
    router.navigate(new URL(uri).pathname);
  });
}
