import { fireEvent, screen, within } from 'expo-router/testing-library';

import {
  createConfiguration,
  createCustomKey,
  createMacro,
  listVisibleKeyIds,
} from '../../../test/configurationBuilders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/screenActions';
import { BUILTIN_ROW } from '../configuration/defaults';

async function renderRowEditor(fields = {}) {
  const { store } = await renderApp(
    '/function-row',
    createFakeServices({ configuration: createConfiguration(fields) }),
  );
  return { store, readVisibleKeyIds: () => listVisibleKeyIds(store.readJson('configuration').defaultRow) };
}

function queryStripKey(label: string) {
  return within(screen.getByLabelText('Preview of the function row')).queryByText(label);
}

it('saves a hidden key', async () => {
  const { readVisibleKeyIds } = await renderRowEditor();

  await pressControl('switch', 'Show Tab');

  expect(readVisibleKeyIds().slice(0, 2)).toEqual(['escape', 'ctrl']);
});

it('removes a hidden key from the strip', async () => {
  await renderRowEditor();

  await pressControl('switch', 'Show Tab');

  expect(queryStripKey('Esc')).toBeOnTheScreen();
  expect(queryStripKey('Tab')).toBeNull();
});

it('hides F1–F12 with one button', async () => {
  const { readVisibleKeyIds } = await renderRowEditor();

  await pressButton('Hide F1–F12');

  expect(readVisibleKeyIds()).toEqual(listVisibleKeyIds(BUILTIN_ROW).slice(0, 16));
});

it('moves a key through an accessibility action', async () => {
  const { readVisibleKeyIds } = await renderRowEditor();

  fireEvent(screen.getByLabelText('Reorder Escape'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(readVisibleKeyIds().slice(0, 3)).toEqual(['tab', 'escape', 'ctrl']);
});

it('saves the number of pinned keys', async () => {
  const { store } = await renderRowEditor();

  await pressButton('Pin keys');
  await pressControl('radio', '3');

  expect(store.readJson('configuration').defaultRow.pinnedKeyCount).toBe(3);
});

it('pins the next key when a pinned key is hidden', async () => {
  await renderRowEditor({ defaultRow: { ...BUILTIN_ROW, pinnedKeyCount: 1 } });

  await pressControl('switch', 'Show Escape');

  expect(screen.getByLabelText('Tab is pinned')).toBeVisible();
});

it('resets the row after a confirmation, keeping custom keys', async () => {
  const { readVisibleKeyIds } = await renderRowEditor({ customKeys: [createCustomKey()] });
  await pressButton('Hide F1–F12');

  await pressButton('Reset to default');
  await pressButton('Reset');

  expect(readVisibleKeyIds()).toEqual([...listVisibleKeyIds(BUILTIN_ROW), 'sig']);
});

it('explains an empty strip', async () => {
  await renderRowEditor({ defaultRow: { slots: [], pinnedKeyCount: 0 } });

  expect(screen.getByText('All keys are hidden. Turn one on to show it.')).toBeVisible();
});

it('does not count a locked macro as shown', async () => {
  await renderRowEditor({ macros: [createMacro()] });

  expect(screen.getByText('28 of 29 shown')).toBeVisible();
});

describe('a failed save', () => {
  beforeEach(async () => {
    const { store } = await renderRowEditor();
    store.isWriteFailing = true;
    await pressControl('switch', 'Show Tab');
  });

  it('is reported', () => {
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  it('leaves the switch on', () => {
    expect(screen.getByRole('switch', { name: 'Show Tab' })).toBeChecked();
  });
});
