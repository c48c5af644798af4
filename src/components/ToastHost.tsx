import type { ReactElement } from 'react';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';

import { useTheme } from '../theme/ThemeProvider';
import { FADE_DURATION_MS, MAX_CONTENT_WIDTH_DP, RADIUS, TYPOGRAPHY } from '../theme/tokens';
import { Icon } from './Icon';
import { useBottomInset } from './useBottomInset';

const TOAST_DURATION_MS: number = 3000;
const FOOTER_HEIGHT_DP: number = 72;
const ANIMATION = { enter: FadeIn.duration(FADE_DURATION_MS), exit: FadeOut.duration(FADE_DURATION_MS) };

/** Displays sonner-native's `toast` calls above the keyboard and a screen's footer, so Back and Save stay reachable. */
export function ToastHost(): ReactElement {
  const { colors, isDark } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <Toaster
      position="bottom-center"
      offset={bottomInset + FOOTER_HEIGHT_DP}
      theme={isDark ? 'dark' : 'light'}
      visibleToasts={1}
      duration={TOAST_DURATION_MS}
      animation={ANIMATION}
      icons={{
        success: <Icon name="check_circle" size={20} color="successContainer" />,
        error: <Icon name="error-fill" size={20} color="errorContainer" />,
      }}
      toastOptions={{
        toastContainerStyle: { maxWidth: MAX_CONTENT_WIDTH_DP, alignSelf: 'center' },
        style: { backgroundColor: colors.text, borderRadius: RADIUS.button },
        titleStyle: { ...TYPOGRAPHY.label, color: colors.background },
      }}
    />
  );
}
