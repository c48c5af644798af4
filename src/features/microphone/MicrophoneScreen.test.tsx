import { screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { performAction, pressButton } from '../../../test/screenActions';

function renderMicrophone(requestResult) {
  const services = createFakeServices();
  services.system.requestMicrophonePermission.mockResolvedValue(requestResult);
  return renderApp('/microphone', services);
}

it('requests the permission as soon as it opens', async () => {
  await renderMicrophone('granted');

  expect(screen.getByText('You’re ready to dictate')).toBeVisible();
});

it('does not prompt again when the prompt returns the focus', async () => {
  const { system } = await renderMicrophone('requestable');

  await performAction(system.emitForeground);

  expect(system.requestMicrophonePermission).toHaveBeenCalledTimes(1);
});

it('prompts again on request after a denial', async () => {
  const { system } = await renderMicrophone('requestable');

  await pressButton('Allow microphone');

  expect(system.requestMicrophonePermission).toHaveBeenCalledTimes(2);
});

it('leads to the system settings after a permanent denial', async () => {
  const { system } = await renderMicrophone('blocked');

  await pressButton('Open app settings');

  expect(system.openAppSettings).toHaveBeenCalledTimes(1);
});

it('detects a permission that was granted in the system settings', async () => {
  const { system } = await renderMicrophone('blocked');
  system.hasMicrophonePermission.mockResolvedValue(true);

  await performAction(system.emitForeground);

  expect(screen.getByText('You’re ready to dictate')).toBeVisible();
});

describe('"Back to typing"', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

  async function returnToEditor({ isKeyboardVisible }) {
    exitApp.mockClear();
    KeyboardController.isVisible.mockReturnValue(isKeyboardVisible);
    await renderMicrophone('granted');
    await pressButton('Back to typing');
  }

  it('leaves the app when the editor is in another app', async () => {
    await returnToEditor({ isKeyboardVisible: false });

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('stays in the app when the editor is its own', async () => {
    await returnToEditor({ isKeyboardVisible: true });

    expect(exitApp).not.toHaveBeenCalled();
  });
});
