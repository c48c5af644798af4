export type Unsubscribe = () => void;

/** The store that the app shares with the keyboard. Values are JSON text. */
export interface KeyValueStore {
  readText(key: string): string | undefined;
  /** Writes the value and notifies the keyboard. Throws when the write fails. */
  writeText(key: string, value: string): void;
  /** Reports the keys that the core writes. It can also report the app's own writes. */
  addChangeListener(listener: (key: string) => void): Unsubscribe;
}
