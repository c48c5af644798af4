import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height in dp that the on-screen keyboard, or else the navigation bar, covers. */
export function useBottomInset(): number {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return Math.max(useSafeAreaInsets().bottom, keyboardHeight);
}
