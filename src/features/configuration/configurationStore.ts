import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../../services/KeyValueStore';
import { getDeviceDefaultSettings } from './defaults';
import { MAX_CONFIGURATION_BYTES } from './limits';
import { readConfiguration } from './readConfiguration';
import type { Configuration } from './schemas';

const STORAGE_FORMAT_VERSION: number = 1;
const FORMAT_VERSION_KEY: string = 'formatVersion';
const CONFIGURATION_KEY: string = 'configuration';
const UNREADABLE_CONFIGURATION_KEY: string = `unreadable.${CONFIGURATION_KEY}`;
const MAX_UTF8_BYTES_PER_CODE_UNIT: number = 3;

export type SaveFailure = 'writeFailed' | 'newerVersion' | 'tooLarge';
export type SaveResult = 'saved' | SaveFailure;
export type ConfigurationUpdate = (configuration: Configuration) => Configuration;

export interface ConfigurationState {
  /** Changes only after a successful write, so a control that is bound to it reverts when a save fails. */
  configuration: Configuration;
  /** The stored `formatVersion` is greater than this app's, and nothing is written. */
  isFromNewerVersion: boolean;
  updateConfiguration: (update: ConfigurationUpdate) => SaveResult;
}

export type ConfigurationStore = StoreApi<ConfigurationState>;

function exceedsSizeLimit(text: string): boolean {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_CONFIGURATION_BYTES) return false;
  return new TextEncoder().encode(text).length > MAX_CONFIGURATION_BYTES;
}

function tryWriteText(storage: KeyValueStore, key: string, text: string): boolean {
  try {
    storage.writeText(key, text);
    return true;
  } catch {
    return false;
  }
}

export function createConfigurationStore(storage: KeyValueStore, deviceLanguageTag: string): ConfigurationStore {
  const isFromNewerVersion = Number(storage.readText(FORMAT_VERSION_KEY)) > STORAGE_FORMAT_VERSION;
  const storedText = storage.readText(CONFIGURATION_KEY);
  const { configuration, problems } = readConfiguration(storedText, getDeviceDefaultSettings(deviceLanguageTag));
  let unpreservedText = problems.length > 0 ? storedText : undefined;

  function preserveUnreadableText(): boolean {
    if (unpreservedText !== undefined && tryWriteText(storage, UNREADABLE_CONFIGURATION_KEY, unpreservedText)) {
      unpreservedText = undefined;
    }
    return unpreservedText === undefined;
  }

  function ensureFormatVersion(): boolean {
    if (storage.readText(FORMAT_VERSION_KEY) !== undefined) return true;
    return tryWriteText(storage, FORMAT_VERSION_KEY, JSON.stringify(STORAGE_FORMAT_VERSION));
  }

  // The copy also triggers the notice on Home. If this write fails, each save repeats it before overwriting.
  if (!isFromNewerVersion) preserveUnreadableText();

  return createStore<ConfigurationState>((setState, getState) => ({
    configuration,
    isFromNewerVersion,
    updateConfiguration: (update): SaveResult => {
      if (isFromNewerVersion) return 'newerVersion';
      const nextConfiguration = update(getState().configuration);
      const text = JSON.stringify(nextConfiguration);
      if (exceedsSizeLimit(text)) return 'tooLarge';
      const isWritten =
        preserveUnreadableText() && ensureFormatVersion() && tryWriteText(storage, CONFIGURATION_KEY, text);
      if (!isWritten) return 'writeFailed';
      setState({ configuration: nextConfiguration });
      return 'saved';
    },
  }));
}
