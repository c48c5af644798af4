import { useCoreValue } from '../storedData/useCoreValue';

export function useIsPremium(): boolean {
  return useCoreValue('entitlement').premium;
}
