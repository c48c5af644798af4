import { useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { toast } from 'sonner-native';

import { Button } from '../../components/Button';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigateBack';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesProvider';
import type { MicrophonePermission } from '../../services/SystemService';
import { APP_NAME } from '../about/appInfo';
import { useMicrophonePermission } from './useMicrophonePermission';

const MESSAGES: Record<MicrophonePermission, EmptyStateProps> = {
  requestable: {
    icon: 'mic',
    title: 'Allow the microphone to dictate',
    description: 'Your speech is turned into text on this device, and only while the voice panel is open.',
  },
  blocked: {
    icon: 'mic_off',
    tone: 'error',
    title: 'The microphone is blocked',
    description: 'Open the app’s settings, tap Permissions, then allow Microphone.',
  },
  granted: {
    icon: 'mic',
    tone: 'success',
    title: 'You’re ready to dictate',
    description: 'Tap the microphone on the keyboard and start speaking.',
  },
};

export function MicrophoneScreen(): ReactElement {
  const { system } = useServices();
  const { permission, requestPermission } = useMicrophonePermission();
  // The keyboard opens this screen. It covers this app's window at that time only when the editor is in this app.
  const [isEditorInThisApp] = useState(() => KeyboardController.isVisible());

  function returnToEditor(): void {
    navigateBack();
    if (!isEditorInThisApp) BackHandler.exitApp();
  }

  function openAppSettings(): void {
    system.openAppSettings().catch(() => toast.error(`Couldn’t open settings. Find ${APP_NAME} under Settings, Apps.`));
  }

  const buttons: Record<MicrophonePermission, ReactElement> = {
    requestable: <Button label="Allow microphone" onPress={requestPermission} />,
    blocked: <Button label="Open app settings" trailingIcon="open_in_new" onPress={openAppSettings} />,
    granted: <Button label="Back to typing" onPress={returnToEditor} />,
  };

  return (
    <Screen title="Microphone" footer={buttons[permission]}>
      <EmptyState {...MESSAGES[permission]} />
    </Screen>
  );
}
