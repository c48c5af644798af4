import { useEffect } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { create } from 'zustand';

const useOpenOverlayCount = create(() => 0);

/** Registers a dialog or sheet, and hides the on-screen keyboard so that typing cannot reach a field behind it. */
export function useOverlay(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) return undefined;
    void KeyboardController.dismiss();
    useOpenOverlayCount.setState((count) => count + 1);
    return () => useOpenOverlayCount.setState((count) => count - 1);
  }, [isVisible]);
}

/** Android has no modal accessibility flag, so the content behind an overlay must be hidden from TalkBack. */
export function useIsOverlayOpen(): boolean {
  return useOpenOverlayCount((count) => count > 0);
}
