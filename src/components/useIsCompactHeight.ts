import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from './useBottomInset';

const HEADER_AND_FOOTER_HEIGHT_DP: number = 200;
const LABELLED_FIELD_HEIGHT_SP: number = 150;

/** The measured height of the root view, in dp. */
export const RootHeightContext = createContext(Infinity);

/** Whether the uncovered part of the root view is too short to stack a header, a field and a footer. */
export function useIsCompactHeight(): boolean {
  const { fontScale } = useWindowDimensions();
  const uncoveredHeight = use(RootHeightContext) - useSafeAreaInsets().top - useBottomInset();
  return uncoveredHeight < HEADER_AND_FOOTER_HEIGHT_DP + LABELLED_FIELD_HEIGHT_SP * fontScale;
}
