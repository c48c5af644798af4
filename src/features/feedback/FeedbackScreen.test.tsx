import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { moveSlider, pressControl } from '../../../test/screenActions';

function touchSampleKey() {
  fireEvent(screen.getByLabelText('Sample key'), 'pressIn');
}

it.each([
  ['Haptic strength', 'haptic', 80],
  ['Sound volume', 'volume', 45],
  ['Long-press delay', 'longPressMs', 500],
])('saves %s', async (label, settingName, value) => {
  const { store } = await renderApp('/feedback');

  await moveSlider(label, value);

  expect(store.readSettings()[settingName]).toBe(value);
});

it('shows a level of zero as Off', async () => {
  await renderApp('/feedback', createFakeServices({ configuration: { settings: { haptic: 0, volume: 50 } } }));

  expect(screen.getByText('Off')).toBeVisible();
});

it('plays only the level that changes', async () => {
  const { system } = await renderApp('/feedback');

  await moveSlider('Sound volume', 45);

  expect(system.playKeyFeedback).toHaveBeenCalledWith(0, 45);
});

it('disables haptics, with a reason, on a device that has no vibrator', async () => {
  const services = createFakeServices();
  services.system.hasVibrator.mockReturnValue(false);

  await renderApp('/feedback', services);

  expect(screen.getByLabelText('Haptic strength')).toBeDisabled();
  expect(screen.getByText('This device can’t vibrate.')).toBeVisible();
});

describe('sample key', () => {
  it('plays the saved levels', async () => {
    const { system } = await renderApp('/feedback');

    touchSampleKey();

    expect(system.playKeyFeedback).toHaveBeenCalledWith(30, 0);
  });

  it('shows a preview', async () => {
    await renderApp('/feedback');

    touchSampleKey();

    expect(screen.getByTestId('sampleKeyPopup')).toHaveTextContent('e');
  });

  it('shows no preview when the switch is off', async () => {
    await renderApp('/feedback');
    await pressControl('switch', /Key preview/);

    touchSampleKey();

    expect(screen.queryByTestId('sampleKeyPopup')).toBeNull();
  });
});
