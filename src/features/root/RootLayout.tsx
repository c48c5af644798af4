import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useServices } from '../../services/ServicesProvider';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ConfigurationProvider, useConfigurationState } from '../configuration/ConfigurationProvider';
import { useEntitlementRefresh } from '../premium/useEntitlementRefresh';
import { SetupProvider } from '../setup/SetupProvider';
import { RootNavigator } from './RootNavigator';

function ThemedNavigator(): ReactElement {
  const themeName = useConfigurationState((state) => state.configuration.settings.theme);
  return (
    <ThemeProvider themeName={themeName}>
      <RootNavigator />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  const { store, system } = useServices();
  useEntitlementRefresh();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ConfigurationProvider storage={store} deviceLanguageTag={system.getDeviceLanguageTag()}>
          <SetupProvider>
            <ThemedNavigator />
          </SetupProvider>
        </ConfigurationProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
