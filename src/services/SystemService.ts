import type { Unsubscribe } from './KeyValueStore';

export interface SetupStatus {
  isEnabled: boolean;
  isSelected: boolean;
}

export interface InstalledApp {
  packageName: string;
  label: string;
}

/** `blocked` is a permanent denial, which only the system settings can change. */
export type MicrophonePermission = 'granted' | 'requestable' | 'blocked';

export interface SystemService {
  getSetupStatus(): Promise<SetupStatus>;
  /** Rejects when the device has no such settings screen. */
  openInputMethodSettings(): Promise<void>;
  showInputMethodPicker(): Promise<void>;
  /** Reports each resume of the app and each return of window focus. */
  addForegroundListener(listener: () => void): Unsubscribe;
  /** BCP 47, such as `pt-BR`. */
  getDeviceLanguageTag(): string;
  /** The apps that have a launcher entry, in no particular order. */
  listInstalledApps(): Promise<InstalledApp[]>;
  hasVibrator(): boolean;
  /** Plays one key press. `haptic` and `volume` are in 0..100. */
  playKeyFeedback(haptic: number, volume: number): void;
  hasMicrophonePermission(): Promise<boolean>;
  /** Shows the system prompt, unless the permission is already granted or blocked. */
  requestMicrophonePermission(): Promise<MicrophonePermission>;
  openAppSettings(): Promise<void>;
}
