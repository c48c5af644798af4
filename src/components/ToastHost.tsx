import type { ReactElement } from 'react';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';

import { useTheme } from '../theme/ThemeProvider';
import { FADE_DURATION_MS, RADIUS, TYPOGRAPHY } from '../theme/tokens';
import { Icon } from './Icon';

const TOAST_DURATION_MS: number = 3000;
const ANIMATION = { enter: FadeIn.duration(FADE_DURATION_MS), exit: FadeOut.duration(FADE_DURATION_MS) };

/** Displays sonner-native's `toast` calls at the top, where the on-screen keyboard cannot cover them. */
export function ToastHost(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Toaster
      position="top-center"
      theme={isDark ? 'dark' : 'light'}
      visibleToasts={1}
      duration={TOAST_DURATION_MS}
      animation={ANIMATION}
      icons={{
        success: <Icon name="check_circle" size={20} color="success" />,
        error: <Icon name="error-fill" size={20} color="error" />,
        info: <Icon name="info" size={20} color="primary" />,
      }}
      toastOptions={{
        style: { backgroundColor: colors.popup, borderRadius: RADIUS.button },
        titleStyle: { ...TYPOGRAPHY.label, color: colors.text },
        descriptionStyle: { ...TYPOGRAPHY.body, color: colors.text },
      }}
    />
  );
}
