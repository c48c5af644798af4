import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { create } from 'zustand';

const useOpenOverlayCount = create(() => 0);

/**
 * Registers a dialog or sheet, and hides the on-screen keyboard so that typing cannot reach a field behind it.
 * Returns whether to draw it: an overlay is above the whole stack, so it hides while a deep link covers its screen.
 */
export function useOverlay(isVisible: boolean): boolean {
  const isOpen = useIsFocused() && isVisible;
  useEffect(() => {
    if (!isOpen) return undefined;
    void KeyboardController.dismiss();
    useOpenOverlayCount.setState((count) => count + 1);
    return () => useOpenOverlayCount.setState((count) => count - 1);
  }, [isOpen]);
  return isOpen;
}

/** Android has no modal accessibility flag, so the content behind an overlay must be hidden from TalkBack. */
export function useIsOverlayOpen(): boolean {
  return useOpenOverlayCount((count) => count > 0);
}
