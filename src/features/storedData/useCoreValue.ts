import { useMemo } from 'react';

import { readCoreValue, type CoreValues } from './coreValues';
import { useStoredText } from './useStoredText';

/** The live value that the keyboard core stores under `key`. */
export function useCoreValue<Key extends keyof CoreValues>(key: Key): CoreValues[Key] {
  const text = useStoredText(key);
  return useMemo(() => readCoreValue(key, text), [key, text]);
}
