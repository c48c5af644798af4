import { create } from 'zustand';

import { DEFAULT_DEVICE_STATE, DEVICE_STATE_KEY, type DeviceState } from './DeviceState';

function readDeviceState(): DeviceState {
  const storedState = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as Partial<DeviceState>;
  return { ...DEFAULT_DEVICE_STATE, ...storedState };
}

export const useDeviceState = create<DeviceState>(readDeviceState);

useDeviceState.subscribe((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));

window.addEventListener('storage', ({ key }) => {
  if (key === DEVICE_STATE_KEY) useDeviceState.setState(readDeviceState());
});
