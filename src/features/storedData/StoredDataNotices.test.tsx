import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { performAction, pressButton } from '../../../test/screenActions';

const CLIPBOARD_NOTICE = 'Couldn’t read some of your clipboard history';

function renderWithUnreadableClipboard() {
  return renderApp('/', createFakeServices({ 'unreadable.clipboard': [1] }));
}

it('names the invalid field of the configuration', async () => {
  await renderApp('/', createFakeServices({ configuration: { settings: { heightPct: 500 } } }));

  expect(screen.getByText(/settings\.heightPct: Expected a whole number from 70 to 130/)).toBeVisible();
});

it('reports a value as soon as the core finds it unreadable', async () => {
  const { store } = await renderApp('/');

  await performAction(() => store.writeText('unreadable.clipboard', '[{"id":'));

  expect(screen.getByText(CLIPBOARD_NOTICE)).toBeVisible();
});

it('does not show a dismissed notice after a restart', async () => {
  const services = await renderWithUnreadableClipboard();
  await pressButton('Dismiss');

  screen.unmount();
  await renderApp('/', services);

  expect(screen.queryByText(CLIPBOARD_NOTICE)).toBeNull();
});

it('keeps the unreadable text when the notice is dismissed', async () => {
  const { store } = await renderWithUnreadableClipboard();

  await pressButton('Dismiss');

  expect(store.readText('unreadable.clipboard')).toBe('[1]');
});

it('reports a new unreadable value after a dismissal', async () => {
  const { store } = await renderWithUnreadableClipboard();
  await pressButton('Dismiss');

  await performAction(() => store.writeText('unreadable.clipboard', '[{"id":'));

  expect(screen.getByText(CLIPBOARD_NOTICE)).toBeVisible();
});

it('reports data from a newer version', async () => {
  await renderApp('/', createFakeServices({ formatVersion: 2 }));

  expect(screen.getByText('Your data is from a newer version')).toBeVisible();
});
