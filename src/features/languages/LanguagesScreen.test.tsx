import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/screenActions';

function renderLanguages(enabledLanguages) {
  return renderApp('/languages', createFakeServices({ configuration: { settings: { enabledLanguages } } }));
}

it('lists all 17 languages', async () => {
  await renderLanguages(['en', 'ko']);

  expect(screen.getAllByRole('checkbox')).toHaveLength(17);
});

it('adds a language at the end of the cycle', async () => {
  const { store } = await renderLanguages(['en', 'de']);

  await pressControl('checkbox', /Korean/);

  expect(store.readSettings().enabledLanguages).toEqual(['en', 'de', 'ko']);
});

it('disables a language', async () => {
  const { store } = await renderLanguages(['en', 'ko']);

  await pressControl('checkbox', 'English');

  expect(store.readSettings().enabledLanguages).toEqual(['ko']);
});

it('refuses to disable the last language', async () => {
  const { store } = await renderLanguages(['en']);

  await pressControl('checkbox', 'English');

  expect(screen.getByText('Keep at least one language.')).toBeOnTheScreen();
  expect(store.readSettings().enabledLanguages).toEqual(['en']);
});

it('moves a language several positions without dragging', async () => {
  const { store } = await renderLanguages(['en', 'ko', 'es', 'de']);

  await pressButton('Reorder English');
  await pressButton('Move down');
  await pressButton('Move down');

  expect(store.readSettings().enabledLanguages).toEqual(['ko', 'es', 'en', 'de']);
});

it('moves a language through an accessibility action', async () => {
  const { store } = await renderLanguages(['en', 'ko']);

  fireEvent(screen.getByLabelText('Reorder Korean'), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });

  expect(store.readSettings().enabledLanguages).toEqual(['ko', 'en']);
});

it('offers no action that would move the first language up', async () => {
  await renderLanguages(['en', 'ko']);

  expect(screen.getByLabelText('Reorder English')).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});
