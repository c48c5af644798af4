import type { ScrollViewProps, ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MIN_THUMB_WIDTH_DP: number = 24;

interface ScrollIndicator {
  listProps: Pick<ScrollViewProps, 'onContentSizeChange' | 'onScroll'>;
  onViewportLayout: ScrollViewProps['onLayout'];
  thumbStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** The geometry of the keyboard's position indicator, for a horizontal list. */
export function useScrollIndicator(): ScrollIndicator {
  const viewportWidth = useSharedValue(0);
  const contentWidth = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle((): ViewStyle => {
    const maxOffset = contentWidth.get() - viewportWidth.get();
    if (maxOffset < 1) return { width: 0, left: 0 };
    const width = Math.max(viewportWidth.get() ** 2 / contentWidth.get(), MIN_THUMB_WIDTH_DP);
    return { width, left: ((viewportWidth.get() - width) * scrollOffset.get()) / maxOffset };
  });
  return {
    listProps: {
      onContentSizeChange: (width) => contentWidth.set(width),
      onScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.x),
    },
    onViewportLayout: (event) => viewportWidth.set(event.nativeEvent.layout.width),
    thumbStyle,
  };
}
