import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ThemeProvider } from '../../theme/ThemeProvider';

/** Replaces the root layout, so it mounts the providers that `Screen` needs. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <KeyboardProvider>
      <ThemeProvider themeName="system">
        <StatusBar style="auto" />
        <Screen footer={<Button label="Try again" onPress={() => void retry()} />}>
          <EmptyState
            icon="error"
            tone="error"
            title="Something went wrong"
            description="The keyboard keeps working, and your saved settings aren’t affected."
          />
          <Card>
            <Text selectable variant="keycap" color="textSecondary">
              {error.message}
            </Text>
          </Card>
        </Screen>
      </ThemeProvider>
    </KeyboardProvider>
  );
}
