import type { MicrophonePermission } from '../../src/services/SystemService';

/** The localStorage key of the JSON `DeviceState`. */
export const DEVICE_STATE_KEY = 'device';

/** The localStorage prefix of the keys that MMKV holds on a phone. */
export const STORE_KEY_PREFIX = 'store.';

export type BillingOutcome = 'purchased' | 'pending' | 'cancelled' | 'badSignature' | 'unavailable';

export type SpeechOutcome = 'transcript' | 'noSpeech' | 'error' | 'unavailable';

/** The state of the simulated phone, which every stand-in reads. */
export interface DeviceState {
  isKeyboardEnabled: boolean;
  isKeyboardSelected: boolean;
  hasInputMethodSettings: boolean;
  /** Rotates the phone in a wide window. A narrow window has the orientation of its own shape. */
  isLandscape: boolean;
  hasHardwareKeyboard: boolean;
  hasVibrator: boolean;
  isDeviceLocked: boolean;
  /** The package name that the keyboard receives for the focused field. */
  packageName: string;
  microphonePermission: MicrophonePermission;
  speechOutcome: SpeechOutcome;
  billingOutcome: BillingOutcome;
  /** Whether the store account has the purchase, regardless of the stored entitlement. */
  isPremiumOwned: boolean;
  isStorageWritable: boolean;
  canAccessFiles: boolean;
  canListApps: boolean;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isKeyboardEnabled: false,
  isKeyboardSelected: false,
  hasInputMethodSettings: true,
  isLandscape: false,
  hasHardwareKeyboard: false,
  hasVibrator: true,
  isDeviceLocked: false,
  packageName: 'app.functionkeykeyboard',
  microphonePermission: 'requestable',
  speechOutcome: 'transcript',
  billingOutcome: 'purchased',
  isPremiumOwned: false,
  isStorageWritable: true,
  canAccessFiles: true,
  canListApps: true,
};
