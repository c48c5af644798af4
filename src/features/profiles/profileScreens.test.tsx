import { screen } from 'expo-router/testing-library';

import {
  createConfiguration,
  createCustomKeys,
  createMacro,
  createProfile,
  createProfiles,
  listVisibleKeyIds,
} from '../../../test/configurationBuilders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressControl } from '../../../test/screenActions';

const INSTALLED_APPS = [
  { packageName: 'com.termux', label: 'Termux' },
  { packageName: 'md.obsidian', label: 'Obsidian' },
];

function createServices(fields = {}) {
  const services = createFakeServices({
    configuration: createConfiguration({ profiles: [createProfile({ name: 'Work' })], ...fields }),
  });
  services.system.listInstalledApps.mockResolvedValue(INSTALLED_APPS);
  return services;
}

async function renderWithProfile(url: string, fields = {}) {
  const { store } = await renderApp(url, createServices(fields));
  return { readConfiguration: () => store.readJson('configuration') };
}

describe('switcher', () => {
  it('directs edits to the selected profile', async () => {
    const { readConfiguration } = await renderWithProfile('/function-row');

    await pressButton('Profile: Default');
    await pressControl('radio', /Work/);
    await pressControl('switch', 'Show Escape');

    const { profiles, defaultRow } = readConfiguration();
    expect([profiles[0].row, defaultRow].map((row) => listVisibleKeyIds(row)[0])).toEqual(['tab', 'escape']);
  });

  it('returns to the default row', async () => {
    await renderWithProfile('/function-row?profileId=Work');

    await pressButton('Profile: Work');
    await pressControl('radio', /Default/);

    expect(screen.getByLabelText('Profile: Default')).toBeVisible();
  });

  it('disables "New profile" at 20 profiles', async () => {
    await renderWithProfile('/function-row', { profiles: createProfiles(20) });

    await pressButton('Profile: Default');

    expect(screen.getByLabelText('New profile')).toBeDisabled();
  });
});

describe('new profile', () => {
  it('states the Premium rule before a preset is added', async () => {
    await renderWithProfile('/profile/new');

    await pressButton(/tmux/);

    expect(screen.getByText('10 keys need Premium')).toBeOnTheScreen();
  });

  it('stores the macros of a preset as ordinary macros', async () => {
    const { readConfiguration } = await renderWithProfile('/profile/new');

    await pressButton(/tmux/);
    await pressButton('Create profile');

    expect(readConfiguration().macros).toContainEqual(expect.objectContaining({ label: 'prefix' }));
  });

  it('opens the row of the new profile, under an unused name', async () => {
    await renderWithProfile('/profile/new', { profiles: [createProfile({ name: 'Vim' })] });

    await pressButton(/Vim/);
    await pressButton('Create profile');

    expect(screen.getByLabelText('Profile: Vim 2')).toBeVisible();
  });

  it('copies the default row', async () => {
    const { readConfiguration } = await renderWithProfile('/profile/new', { customKeys: createCustomKeys(2) });

    await pressButton(/Default row/);
    await pressButton('Create profile');

    expect(readConfiguration().profiles[1].row).toEqual(readConfiguration().defaultRow);
  });

  it('refuses a preset whose macros would exceed 500 keys', async () => {
    await renderWithProfile('/profile/new', { customKeys: createCustomKeys(495) });

    await pressButton(/tmux/);

    expect(screen.getByLabelText('Create profile')).toBeDisabled();
  });
});

describe('profile screen', () => {
  it('renames the profile', async () => {
    const { readConfiguration } = await renderWithProfile('/profile/Work');

    await pressButton('Rename Work');
    await fillField('Profile name', ' Servers ');
    await pressButton('Save');

    expect(readConfiguration().profiles[0].name).toBe('Servers');
  });

  it('rejects the name of another profile', async () => {
    await renderWithProfile('/profile/Work', { profiles: [createProfile(), createProfile({ name: 'Servers' })] });

    await pressButton('Rename Work');
    await fillField('Profile name', 'servers');
    await pressButton('Save');

    expect(screen.getByText('You already have a profile with this name.')).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    await renderWithProfile('/profile/Work');
    await pressButton('Rename Work');
    await fillField('Profile name', 'Servers');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves the terminal switch', async () => {
    const { readConfiguration } = await renderWithProfile('/profile/Work');

    await pressControl('switch', /Treat as a terminal/);

    expect(readConfiguration().profiles[0].isTerminal).toBe(true);
  });

  it('marks an assigned app that is not installed', async () => {
    await renderWithProfile('/profile/Work', { profiles: [createProfile({ packageNames: ['org.connectbot'] })] });

    expect(screen.getByText('Not installed')).toBeVisible();
  });

  it('shows a not-found state for a deleted profile', async () => {
    await renderWithProfile('/profile/deleted');

    expect(screen.getByText('Profile not found')).toBeVisible();
  });
});

describe('deleting a profile', () => {
  const macros = [createMacro({ label: 'shared' }), createMacro({ label: 'own' })];
  const fields = {
    macros,
    defaultRow: createConfiguration({ macros: [macros[0]] }).defaultRow,
    profiles: [createProfile({ row: createConfiguration({ macros }).defaultRow })],
  };

  it('keeps its macros by default', async () => {
    const { readConfiguration } = await renderWithProfile('/profile/Work', fields);

    await pressButton('Delete Work');
    await pressButton('Yes, delete');

    expect(readConfiguration()).toMatchObject({ profiles: [], macros });
  });

  it('deletes, on request, only the macros that no other row shows', async () => {
    const { readConfiguration } = await renderWithProfile('/profile/Work', fields);

    await pressButton('Delete Work');
    await pressControl('checkbox', /Also delete/);
    await pressButton('Yes, delete');

    expect(readConfiguration().macros).toMatchObject([{ label: 'shared' }]);
  });
});

describe('app picker', () => {
  it('filters apps by name', async () => {
    await renderWithProfile('/profile/Work');

    await pressButton('Add apps');
    await fillField('Search apps', 'TERM');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Termux/);
  });

  it('moves an app out of its previous profile', async () => {
    const profiles = [createProfile(), createProfile({ name: 'Shell', packageNames: ['com.termux'] })];
    const { readConfiguration } = await renderWithProfile('/profile/Work', { profiles });

    await pressButton('Add apps');
    await pressControl('checkbox', /Termux/);

    expect(readConfiguration().profiles).toMatchObject([{ packageNames: ['com.termux'] }, { packageNames: [] }]);
  });

  it('retries a failed listing', async () => {
    const services = createServices();
    services.system.listInstalledApps.mockRejectedValueOnce(new Error('PackageManager is unavailable'));
    await renderApp('/profile/Work', services);

    await pressButton('Add apps');
    await pressButton('Try again');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});
