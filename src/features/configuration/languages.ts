import languagesAsset from '../../../modules/keyboard/assets/languages.json';

export interface Language {
  id: string;
  englishName: string;
  nativeName: string;
  localeCodes: string[];
}

export const LANGUAGES: readonly Language[] = languagesAsset;

/** In the order of `languageIds`. */
export function getLanguages(languageIds: readonly string[]): Language[] {
  return languageIds.flatMap((languageId) => LANGUAGES.filter((language) => language.id === languageId));
}
