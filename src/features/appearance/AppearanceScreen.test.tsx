import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { moveSlider, performAction, pressControl } from '../../../test/screenActions';

it('saves the key size', async () => {
  const { store } = await renderApp('/appearance');

  await pressControl('radio', 'Large');

  expect(store.readSettings().keySize).toBe('l');
});

it('saves the height', async () => {
  const { store } = await renderApp('/appearance');

  await moveSlider('Height', 115);

  expect(store.readSettings().heightPct).toBe(115);
});

it('applies the chosen theme to the app', async () => {
  await renderApp('/appearance');

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#EEF1F7' });
});

it('reverts a choice when the save fails', async () => {
  const { store } = await renderApp('/appearance');
  store.isWriteFailing = true;

  await pressControl('radio', 'Large');

  expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
});

it('asks the core to change the one-handed side', async () => {
  const { companion } = await renderApp('/appearance');

  await pressControl('radio', 'Left');

  expect(companion.setOneHandedSide).toHaveBeenCalledWith('left');
});

it('follows a one-handed side that the keyboard sets', async () => {
  const { store } = await renderApp('/appearance');

  await performAction(() => store.writeJson('keyboardState', { oneHanded: 'right' }));

  expect(screen.getByRole('radio', { name: 'Right' })).toBeChecked();
});

it('does not ask the core to change data from a newer version', async () => {
  const { companion } = await renderApp('/appearance', createFakeServices({ formatVersion: 2 }));

  await pressControl('radio', 'Left');

  expect(companion.setOneHandedSide).not.toHaveBeenCalled();
});

it('explains why data from a newer version cannot be changed', async () => {
  await renderApp('/appearance', createFakeServices({ formatVersion: 2 }));

  await pressControl('radio', 'Left');

  expect(screen.getByText(/Update the app to make changes/)).toBeOnTheScreen();
});
