export type OneHandedSide = 'off' | 'left' | 'right';

export type PinResult = 'done' | 'pinLimitReached';

export interface PremiumProduct {
  formattedPrice: string;
}

export type PurchaseResult =
  'purchased' | 'restored' | 'pending' | 'cancelled' | 'nothingToRestore' | 'verificationFailed' | 'storeUnavailable';

/**
 * What the app asks of the keyboard core; each function forwards to the Kotlin class of the same name.
 * A promise resolves after its change is stored, and rejects when the write fails.
 */
export interface CompanionApi {
  setClipPinned(clipId: string, isPinned: boolean): Promise<PinResult>;
  deleteClip(clipId: string): Promise<void>;
  clearUnpinnedClips(): Promise<void>;
  deleteLearnedWord(word: string): Promise<void>;
  clearLearnedWords(): Promise<void>;
  setOneHandedSide(side: OneHandedSide): Promise<void>;
  /** Null when the store is unavailable. */
  getPremiumProduct(): Promise<PremiumProduct | null>;
  purchasePremium(): Promise<PurchaseResult>;
  restorePurchases(): Promise<PurchaseResult>;
}
