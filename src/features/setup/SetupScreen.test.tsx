import { act, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

const FRESH_INSTALL = { isEnabled: false, isSelected: false };
const ENABLED = { isEnabled: true, isSelected: false };
const SELECTED = { isEnabled: true, isSelected: true };

async function launchApp(status, url = '/') {
  const services = createFakeServices();
  services.system.getSetupStatus.mockResolvedValue(status);
  return (await renderApp(url, services)).system;
}

function resumeApp(system, status) {
  system.getSetupStatus.mockResolvedValue(status);
  return act(async () => system.emitForeground());
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

it('acceptance check 1: returning with the keyboard enabled and selected marks both steps done and opens Home', async () => {
  const system = await launchApp(FRESH_INSTALL);
  expect(screen.getByText('Not enabled')).toBeVisible();
  expect(screen.getByText('Not selected')).toBeVisible();

  await resumeApp(system, SELECTED);
  expect(screen.getByText('Enabled')).toBeVisible();
  expect(screen.getByText('Selected')).toBeVisible();

  await advanceTime(1000);
  expect(screen.getByLabelText('Test field')).toBeVisible();
});

it('shows both steps as being checked until the status arrives', async () => {
  await launchApp(new Promise(() => {}), '/setup');

  expect(screen.getAllByText('Checking…')).toHaveLength(2);
});

it('opens the system keyboard settings from the first step', async () => {
  const system = await launchApp(FRESH_INSTALL);

  await pressButton('Open keyboard settings');

  expect(system.openInputMethodSettings).toHaveBeenCalledTimes(1);
});

it('gives manual directions when the settings cannot open', async () => {
  const system = await launchApp(FRESH_INSTALL);
  system.openInputMethodSettings.mockRejectedValue(new Error('No activity'));

  await pressButton('Open keyboard settings');

  expect(screen.getByText(/Open Settings, search for/)).toBeVisible();
});

it('disables the second step until the keyboard is enabled', async () => {
  await launchApp(FRESH_INSTALL);

  expect(screen.getByRole('button', { name: 'Choose keyboard' })).toBeDisabled();
});

it('collapses a completed step', async () => {
  await launchApp(ENABLED, '/setup');

  expect(screen.queryByText('Open keyboard settings')).toBeNull();
});

it('opens the input picker from the second step', async () => {
  const system = await launchApp(ENABLED, '/setup');

  await pressButton('Choose keyboard');

  expect(system.showInputMethodPicker).toHaveBeenCalledTimes(1);
});

it('detects a selection by polling when no foreground event arrives', async () => {
  const system = await launchApp(ENABLED, '/setup');
  system.getSetupStatus.mockResolvedValue(SELECTED);

  await advanceTime(500);

  expect(screen.getByText('Selected')).toBeVisible();
});

it('stops polling after the user leaves', async () => {
  const system = await launchApp(FRESH_INSTALL);
  await pressButton('Skip for now');
  system.getSetupStatus.mockClear();

  await advanceTime(2000);

  expect(system.getSetupStatus).not.toHaveBeenCalled();
});

it('shows Home with a banner when Setup is skipped', async () => {
  await launchApp(FRESH_INSTALL);

  await pressButton('Skip for now');

  expect(screen.getByText('The keyboard isn’t enabled')).toBeVisible();
});

it('starts on Home, with a link to Setup, when another keyboard is selected', async () => {
  await launchApp(ENABLED);

  await pressButton('Set up');

  expect(screen).toHavePathname('/setup');
});

it('starts on Setup when the status cannot be read', async () => {
  const services = createFakeServices();
  services.system.getSetupStatus.mockRejectedValue(new Error('No service'));

  await renderApp('/', services);

  expect(screen).toHavePathname('/setup');
});
