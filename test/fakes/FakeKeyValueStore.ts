import type { KeyValueStore } from '../../src/services/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  /** While true, `writeText` throws. */
  isWriteFailing = false;
  private readonly textByKey = new Map<string, string>();
  private readonly listeners = new Set<(key: string) => void>();

  constructor(values: Record<string, unknown> = {}) {
    for (const [key, value] of Object.entries(values)) this.writeJson(key, value);
  }

  readText(key: string) {
    return this.textByKey.get(key);
  }

  writeText(key: string, value: string) {
    if (this.isWriteFailing) throw new Error(`Writing key "${key}" failed`);
    this.textByKey.set(key, value);
    for (const listener of [...this.listeners]) listener(key);
  }

  addChangeListener(listener: (key: string) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  readJson(key: string) {
    const text = this.readText(key);
    return text === undefined ? undefined : JSON.parse(text);
  }

  readSettings() {
    return this.readJson('configuration').settings;
  }

  writeJson(key: string, value: unknown) {
    this.writeText(key, JSON.stringify(value));
  }
}
