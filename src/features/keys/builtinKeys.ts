import functionKeysAsset from '../../../modules/keyboard/assets/function-keys.json';

export interface BuiltinKey {
  id: string;
  label: string;
  name: string;
  keyCode: number;
  isModifier: boolean;
  icon?: string;
}

/** In the default order of the function row. */
export const BUILTIN_KEYS: readonly BuiltinKey[] = functionKeysAsset;
