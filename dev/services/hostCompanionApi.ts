import type { CompanionApi, PurchaseResult } from '../../src/services/CompanionApi';
import { useDeviceState } from '../device/useDeviceState';
import { callHost } from '../host/hostConnection';

function callCompanion<Result>(name: keyof CompanionApi, ...parameters: string[]): Promise<Result> {
  return callHost({ type: 'callCompanion', name, parameters });
}

/** Forwards each call to the core's `CompanionApi` in the host. */
export const hostCompanionApi: CompanionApi = {
  setClipPinned: (clipId, isPinned) => callCompanion('setClipPinned', clipId, String(isPinned)),
  deleteClip: (clipId) => callCompanion('deleteClip', clipId),
  clearUnpinnedClips: () => callCompanion('clearUnpinnedClips'),
  deleteLearnedWord: (word) => callCompanion('deleteLearnedWord', word),
  clearLearnedWords: () => callCompanion('clearLearnedWords'),
  setOneHandedSide: (side) => callCompanion('setOneHandedSide', side),
  restorePurchases: () => callCompanion('restorePurchases'),

  async getPremiumProduct() {
    const formattedPrice = await callCompanion<string | null>('getPremiumProduct');
    return formattedPrice === null ? null : { formattedPrice };
  },

  async purchasePremium() {
    const result = await callCompanion<PurchaseResult>('purchasePremium');
    // The host's fake store ends with the connection, so the browser records the account's purchase.
    if (result === 'purchased') useDeviceState.setState({ isPremiumOwned: true });
    return result;
  },
};
