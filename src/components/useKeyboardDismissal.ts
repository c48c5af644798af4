import { useEffect } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Hides the on-screen keyboard when an overlay opens, so that typing cannot reach a field behind the overlay. */
export function useKeyboardDismissal(isOverlayVisible: boolean): void {
  useEffect(() => {
    if (isOverlayVisible) void KeyboardController.dismiss();
  }, [isOverlayVisible]);
}
