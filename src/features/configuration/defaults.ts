import * as v from 'valibot';

import settingsAsset from '../../../modules/keyboard/assets/settings.json';
import { BUILTIN_KEYS } from '../keys/builtinKeys';
import { LANGUAGES } from './languages';
import { SettingsSchema, type Configuration, type Row, type Settings } from './schemas';
import { createSlots } from './slots';

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, settingsAsset.defaults);

export const BUILTIN_ROW: Row = {
  slots: createSlots(BUILTIN_KEYS.map((key) => ({ kind: 'builtin', refId: key.id, visible: true }))),
  pinnedKeyCount: 0,
};

export const DEFAULT_CONFIGURATION: Configuration = {
  settings: DEFAULT_SETTINGS,
  defaultRow: BUILTIN_ROW,
  customKeys: [],
  macros: [],
  profiles: [],
};

/** Also enables the language of the BCP 47 `deviceLanguageTag`, if the keyboard has it. */
export function getDeviceDefaultSettings(deviceLanguageTag: string): Settings {
  const [languageSubtag = ''] = deviceLanguageTag.toLowerCase().split('-');
  const deviceLanguageIds = LANGUAGES.filter(({ localeCodes }) => localeCodes.includes(languageSubtag)).map(
    ({ id }) => id,
  );
  return {
    ...DEFAULT_SETTINGS,
    enabledLanguages: [...new Set([...DEFAULT_SETTINGS.enabledLanguages, ...deviceLanguageIds])],
  };
}
