import type { SystemService } from '../../src/services/SystemService';
import { INSTALLED_APPS } from '../device/installedApps';
import { requireCapability } from '../device/requireCapability';
import { showSystemDialog } from '../device/SystemDialog';
import { useDeviceState } from '../device/useDeviceState';

const getDeviceState = useDeviceState.getState;

export const fakeSystemService: SystemService = {
  getSetupStatus() {
    const { isKeyboardEnabled, isKeyboardSelected } = getDeviceState();
    return Promise.resolve({ isEnabled: isKeyboardEnabled, isSelected: isKeyboardEnabled && isKeyboardSelected });
  },

  async openInputMethodSettings() {
    await requireCapability('hasInputMethodSettings');
    void showSystemDialog({
      title: 'On-screen keyboards',
      choices: getDeviceState().isKeyboardEnabled
        ? { 'Turn off Function Key Keyboard': { isKeyboardEnabled: false, isKeyboardSelected: false }, Back: {} }
        : { 'Turn on Function Key Keyboard': { isKeyboardEnabled: true }, Back: {} },
    });
  },

  showInputMethodPicker: () =>
    showSystemDialog({
      title: 'Choose input method',
      choices: {
        ...(getDeviceState().isKeyboardEnabled && { 'Function Key Keyboard': { isKeyboardSelected: true } }),
        'Another keyboard': { isKeyboardSelected: false },
      },
    }),

  // Closing a system dialog and using the control panel both set the state, and both count as a return to the app.
  addForegroundListener(listener) {
    return useDeviceState.subscribe(() => listener());
  },

  getDeviceLanguageTag: () => navigator.language,

  async listInstalledApps() {
    await requireCapability('canListApps');
    return INSTALLED_APPS;
  },

  hasVibrator: () => getDeviceState().hasVibrator,

  // A browser has neither Android's key sounds nor vibration with an amplitude.
  playKeyFeedback: () => undefined,

  hasMicrophonePermission: () => Promise.resolve(getDeviceState().microphonePermission === 'granted'),

  async requestMicrophonePermission() {
    if (getDeviceState().microphonePermission === 'requestable') {
      await showSystemDialog({
        title: 'Allow Function Key Keyboard to record audio?',
        choices: {
          'While using the app': { microphonePermission: 'granted' },
          'Don’t allow': {},
          'Don’t ask again': { microphonePermission: 'blocked' },
        },
      });
    }
    return getDeviceState().microphonePermission;
  },

  openAppSettings: () =>
    showSystemDialog({
      title: 'App permissions',
      choices: { 'Allow the microphone': { microphonePermission: 'granted' }, Back: {} },
    }),
};
