import { createFakeViews } from './createFakeViews';
import { FakeKeyValueStore } from './FakeKeyValueStore';

function createFakeSystem() {
  const foregroundListeners = new Set<() => void>();
  return {
    getSetupStatus: jest.fn().mockResolvedValue({ isEnabled: true, isSelected: true }),
    openInputMethodSettings: jest.fn().mockResolvedValue(undefined),
    showInputMethodPicker: jest.fn().mockResolvedValue(undefined),
    getDeviceLanguageTag: jest.fn().mockReturnValue('en-US'),
    listInstalledApps: jest.fn().mockResolvedValue([]),
    hasVibrator: jest.fn().mockReturnValue(true),
    playKeyFeedback: jest.fn(),
    hasMicrophonePermission: jest.fn().mockResolvedValue(false),
    requestMicrophonePermission: jest.fn().mockResolvedValue('granted'),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
    addForegroundListener(listener: () => void) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    emitForeground() {
      for (const listener of [...foregroundListeners]) listener();
    },
  };
}

// The rules behind these functions are in the Kotlin core, so the fake only records calls.
function createFakeCompanion() {
  return {
    setClipPinned: jest.fn().mockResolvedValue('done'),
    deleteClip: jest.fn().mockResolvedValue(undefined),
    clearUnpinnedClips: jest.fn().mockResolvedValue(undefined),
    deleteLearnedWord: jest.fn().mockResolvedValue(undefined),
    clearLearnedWords: jest.fn().mockResolvedValue(undefined),
    setOneHandedSide: jest.fn().mockResolvedValue(undefined),
    getPremiumProduct: jest.fn().mockResolvedValue({ formattedPrice: '$4.99' }),
    purchasePremium: jest.fn().mockResolvedValue('cancelled'),
    restorePurchases: jest.fn().mockResolvedValue('nothingToRestore'),
  };
}

/** A device on which setup is complete. `storedValues` are serialized into the store. */
export function createFakeServices(storedValues: Record<string, unknown> = {}) {
  return {
    store: new FakeKeyValueStore(storedValues),
    system: createFakeSystem(),
    companion: createFakeCompanion(),
    backupFiles: { saveFile: jest.fn().mockResolvedValue(true), pickFile: jest.fn().mockResolvedValue(null) },
    views: createFakeViews(),
  };
}

export const PREMIUM_ENTITLEMENT = { premium: true, purchaseToken: 'token', verifiedAt: '2026-01-01T00:00:00.000Z' };
