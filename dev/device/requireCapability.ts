import { useDeviceState } from './useDeviceState';

/** Rejects, as the platform call would, when the simulated phone lacks `capability`. */
export function requireCapability(
  capability: 'hasInputMethodSettings' | 'canAccessFiles' | 'canListApps',
): Promise<void> {
  return useDeviceState.getState()[capability]
    ? Promise.resolve()
    : Promise.reject(new Error(`${capability} is false`));
}
