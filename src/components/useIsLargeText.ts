import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH_DP: number = 290;

/** Whether the font is so large for the window's width that side-by-side text must be stacked. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH_DP;
}
