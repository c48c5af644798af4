import languagesAsset from '../../../modules/keyboard/assets/languages.json';

export interface Language {
  id: string;
  englishName: string;
  nativeName: string;
  localeCodes: string[];
}

export const LANGUAGES: readonly Language[] = languagesAsset;
