import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import {
  createConfiguration,
  createCustomKey,
  createCustomKeys,
  createProfile,
  listVisibleKeyIds,
} from '../../../test/configurationBuilders';
import { createFakeServices, PREMIUM_ENTITLEMENT } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { fillField, performAction, pressButton } from '../../../test/screenActions';

async function renderCustomKeyEditor(keyId: string, fields = {}, entitlement = { premium: false }) {
  const { store } = await renderApp(
    '/',
    createFakeServices({ configuration: createConfiguration(fields), entitlement }),
  );
  await performAction(() => router.navigate(`/custom-key/${keyId}`));
  return store;
}

async function submitCustomKey(label: string, output: string) {
  await fillField('Label', label);
  await fillField('Text to insert', output);
  await pressButton('Save');
}

describe('saving', () => {
  it('stores a trimmed label and the exact output', async () => {
    const store = await renderCustomKeyEditor('new');

    await submitCustomKey(' sig ', ' Regards,\nSam ');

    expect(store.readJson('configuration').customKeys).toMatchObject([{ label: 'sig', output: ' Regards,\nSam ' }]);
  });

  it('closes the editor', async () => {
    await renderCustomKeyEditor('new');

    await submitCustomKey('sig', 'Thanks');

    expect(screen).toHavePathname('/');
  });

  it('inserts a new key after the arrows', async () => {
    const store = await renderCustomKeyEditor('new');

    await submitCustomKey('sig', 'Thanks');

    const { customKeys, defaultRow } = store.readJson('configuration');
    expect(listVisibleKeyIds(defaultRow).slice(7, 10)).toEqual(['arrowRight', customKeys[0].id, 'shift']);
  });

  it('adds a new key only to the row that was being edited', async () => {
    const store = await renderCustomKeyEditor('new?profileId=Work', { profiles: [createProfile()] });

    await submitCustomKey('sig', 'Thanks');

    const { customKeys, profiles, defaultRow } = store.readJson('configuration');
    expect([profiles[0].row, defaultRow].map((row) => listVisibleKeyIds(row).includes(customKeys[0].id))).toEqual([
      true,
      false,
    ]);
  });

  it('keeps the id and creation time of an edited key', async () => {
    const store = await renderCustomKeyEditor('sig', { customKeys: [createCustomKey()] });

    await submitCustomKey('sig', 'Thanks');

    expect(store.readJson('configuration').customKeys).toEqual([createCustomKey({ output: 'Thanks' })]);
  });

  it.each([
    ['Enter a label.', '', 'Thanks'],
    ['You already have a key with this label.', 'SIG', 'Thanks'],
    ['Enter the text to insert.', 'thanks', ''],
  ])('shows "%s"', async (expectedError, label, output) => {
    await renderCustomKeyEditor('new', { customKeys: [createCustomKey()] });

    await submitCustomKey(label, output);

    expect(screen.getByText(expectedError)).toBeVisible();
  });

  it('keeps the input when the write fails', async () => {
    const store = await renderCustomKeyEditor('new');
    store.isWriteFailing = true;

    await submitCustomKey('sig', 'Thanks');

    expect(screen.getByDisplayValue('Thanks')).toBeVisible();
  });
});

describe('going back', () => {
  it('does not ask when nothing changed', async () => {
    await renderCustomKeyEditor('new');

    await performAction(router.back);

    expect(screen).toHavePathname('/');
  });

  it('keeps unsaved input after "Keep editing"', async () => {
    await renderCustomKeyEditor('new');
    await fillField('Label', 'sig');

    await performAction(router.back);
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('sig')).toBeVisible();
  });

  it('closes the editor after "Discard"', async () => {
    await renderCustomKeyEditor('new');
    await fillField('Label', 'sig');

    await performAction(router.back);
    await pressButton('Discard');

    expect(screen).toHavePathname('/');
  });
});

it('deletes a key and its slot after a confirmation', async () => {
  const store = await renderCustomKeyEditor('sig', { customKeys: [createCustomKey()] });

  await pressButton('Delete sig');
  await pressButton('Yes, delete');

  expect(store.readJson('configuration')).toEqual(createConfiguration());
});

it('links to Premium instead of creating a fourth free key', async () => {
  await renderCustomKeyEditor('new', { customKeys: createCustomKeys(3) });

  await pressButton('Unlock with Premium');

  expect(screen).toHavePathname('/premium');
});

it('saves a fourth key with Premium', async () => {
  const store = await renderCustomKeyEditor('new', { customKeys: createCustomKeys(3) }, PREMIUM_ENTITLEMENT);

  await submitCustomKey('sig', 'Thanks');

  expect(store.readJson('configuration').customKeys).toHaveLength(4);
});

it('refuses key 501', async () => {
  await renderCustomKeyEditor('new', { customKeys: createCustomKeys(500) }, PREMIUM_ENTITLEMENT);

  expect(screen.getByText('No room for another key')).toBeVisible();
});

it('shows a not-found state for a deleted key', async () => {
  await renderCustomKeyEditor('deleted');

  expect(screen.getByText('Custom key not found')).toBeVisible();
});
