import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import themes from '../../modules/keyboard/assets/themes.json';
import type { ColorToken } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
}

const LIGHT_THEME: Theme = { isDark: false, colors: themes.light };
const DARK_THEME: Theme = { isDark: true, colors: themes.dark };

const ThemeContext = createContext(LIGHT_THEME);

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: `${themes.dark.keyEdge}99`,
      elevation: { ...baseTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

interface ThemeProviderProps {
  themeName: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const colorScheme = themeName === 'system' ? systemColorScheme : themeName;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
