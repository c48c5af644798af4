import { LANGUAGES, type Language } from '../configuration/languages';

/** In the order of `languageIds`. */
export function getLanguages(languageIds: readonly string[]): Language[] {
  return languageIds.flatMap((languageId) => LANGUAGES.filter((language) => language.id === languageId));
}
