import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '../../components/ToastHost';
import { useServices } from '../../services/ServicesProvider';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { MONOSPACE_FONT_FAMILY } from '../../theme/tokens';
import { ConfigurationProvider, useConfigurationState } from '../configuration/ConfigurationProvider';
import { useEntitlementRefresh } from '../premium/useEntitlementRefresh';
import { Portal } from 'react-native-paper';

function Navigator(): ReactElement {
  const { colors, isDark } = useTheme();
  useFonts({ [MONOSPACE_FONT_FAMILY]: require('../../../modules/keyboard/assets/fonts/JetBrainsMono-Medium.ttf') });
  useEntitlementRefresh();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationBar style={isDark ? 'light' : 'dark'} />
      <Portal.Host>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      </Portal.Host>
      <ToastHost />
    </>
  );
}

function ThemedNavigator(): ReactElement {
  const themeName = useConfigurationState((state) => state.configuration.settings.theme);
  return (
    <ThemeProvider themeName={themeName}>
      <Navigator />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  const { store, system } = useServices();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <ConfigurationProvider storage={store} deviceLanguageTag={system.getDeviceLanguageTag()}>
          <ThemedNavigator />
        </ConfigurationProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
