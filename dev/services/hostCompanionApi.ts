import type { CompanionApi } from '../../src/services/CompanionApi';

const rejectCall = (): Promise<never> => Promise.reject(new Error('The keyboard host is not running'));

export const hostCompanionApi: CompanionApi = {
  setClipPinned: rejectCall,
  deleteClip: rejectCall,
  clearUnpinnedClips: rejectCall,
  deleteLearnedWord: rejectCall,
  clearLearnedWords: rejectCall,
  setOneHandedSide: rejectCall,
  getPremiumProduct: rejectCall,
  purchasePremium: rejectCall,
  restorePurchases: rejectCall,
};
