import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ToastHost } from '../../components/ToastHost';
import { RootHeightContext } from '../../components/useIsCompactHeight';
import { useIsOverlayOpen } from '../../components/useOverlay';
import { useTheme } from '../../theme/ThemeProvider';
import { FONT_ASSETS } from '../../theme/tokens';
import { useSetupState } from '../setup/SetupProvider';

void SplashScreen.preventAutoHideAsync();

export function RootNavigator(): ReactElement | null {
  const { colors, isDark } = useTheme();
  const [isFontLoaded, fontError] = useFonts(FONT_ASSETS);
  const isFontSettled = isFontLoaded || fontError !== null;
  // The setup status selects the first screen.
  const isReady = useSetupState().status !== null && isFontSettled;
  const isOverlayOpen = useIsOverlayOpen();
  const [rootHeight, setRootHeight] = useState(Infinity);
  const systemBarStyle = isDark ? 'light' : 'dark';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (!isFontSettled) return null;
  return (
    <RootHeightContext value={rootHeight}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      {/* Dialogs and sheets use this host, so that toasts are drawn above them. */}
      <Portal.Host>
        <View
          collapsable={false}
          aria-hidden={isOverlayOpen}
          style={styles.screens}
          onLayout={(event) => setRootHeight(event.nativeEvent.layout.height)}
        >
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
        </View>
      </Portal.Host>
      <ToastHost />
    </RootHeightContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
