import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { TYPOGRAPHY, type ColorToken, type TextVariant } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps): ReactElement {
  const { colors } = useTheme();
  return <NativeText style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} {...textProps} />;
}
