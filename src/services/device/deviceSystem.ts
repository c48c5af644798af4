import { AppState, Linking, PermissionsAndroid, type PermissionStatus } from 'react-native';

import { systemModule } from '../../../modules/keyboard';
import type { Unsubscribe } from '../KeyValueStore';
import type { MicrophonePermission, SystemService } from '../SystemService';

const MICROPHONE_PERMISSION_BY_STATUS: Record<PermissionStatus, MicrophonePermission> = {
  granted: 'granted',
  denied: 'requestable',
  never_ask_again: 'blocked',
};

function addForegroundListener(listener: () => void): Unsubscribe {
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
    // The input method picker takes the window focus without pausing the activity.
    AppState.addEventListener('focus', () => listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  const status = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  return MICROPHONE_PERMISSION_BY_STATUS[status];
}

export const deviceSystem: SystemService = {
  getSetupStatus: () => systemModule.getSetupStatus(),
  openInputMethodSettings: () => systemModule.openInputMethodSettings(),
  showInputMethodPicker: () => systemModule.showInputMethodPicker(),
  addForegroundListener,
  getDeviceLanguageTag: () => systemModule.getDeviceLanguageTag(),
  listInstalledApps: () => systemModule.listInstalledApps(),
  hasVibrator: () => systemModule.hasVibrator(),
  playKeyFeedback: (haptic, volume) => systemModule.playKeyFeedback(haptic, volume),
  hasMicrophonePermission: () => PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO),
  requestMicrophonePermission,
  openAppSettings: () => Linking.openSettings(),
};
