import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { TYPOGRAPHY, type ColorToken, type TextVariant } from '../theme/tokens';

// Android 14 scales large text less than body text; these limits do the same on earlier versions.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { headline: 1.4, title: 1.6 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
