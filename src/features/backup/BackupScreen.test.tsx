import { screen } from 'expo-router/testing-library';

import { createConfiguration, createCustomKey } from '../../../test/configurationBuilders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import backupFixture from '../../../test/fixtures/backup-format-1.json';
import storageFixture from '../../../test/fixtures/storage-format-1.json';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

const CURRENT_CONFIGURATION = createConfiguration({ customKeys: [createCustomKey()] });

async function pickBackup(content: object = backupFixture) {
  const services = await renderApp('/backup', createFakeServices({ configuration: CURRENT_CONFIGURATION }));
  const bytes = Uint8Array.from(Buffer.from(JSON.stringify(content)));
  services.backupFiles.pickFile.mockResolvedValue({
    name: 'keys.json',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  });
  await pressButton('Import backup');
  return services;
}

describe('export', () => {
  it('omits clips, learned words and the entitlement', async () => {
    const { backupFiles } = await renderApp('/backup', createFakeServices(storageFixture));

    await pressButton('Export backup');

    expect(JSON.parse(backupFiles.saveFile.mock.calls[0][1])).toEqual(backupFixture);
  });

  it('does not report success after a cancellation', async () => {
    const { backupFiles } = await renderApp('/backup');
    backupFiles.saveFile.mockResolvedValue(false);

    await pressButton('Export backup');

    expect(screen.queryByText('Backup saved')).toBeNull();
  });

  it('reports a failed write', async () => {
    const { backupFiles } = await renderApp('/backup');
    backupFiles.saveFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export backup');

    expect(screen.getByText('Couldn’t save the backup')).toBeVisible();
  });
});

describe('import', () => {
  it('shows what it will replace', async () => {
    await pickBackup();

    expect(screen.getByLabelText('1 now, 4 after the import')).toBeOnTheScreen();
    expect(screen.getByText(/^Changes languages, theme, .*one-handed mode$/)).toBeOnTheScreen();
  });

  it('changes nothing when the confirmation is closed', async () => {
    const { store } = await pickBackup();

    await pressButton('Close');

    expect(store.readJson('configuration')).toEqual(CURRENT_CONFIGURATION);
  });

  it('replaces the configuration', async () => {
    const { store } = await pickBackup();

    await pressButton('Replace');

    expect(store.readJson('configuration')).toEqual(storageFixture.configuration);
  });

  it('passes the one-handed side to the core', async () => {
    const { companion } = await pickBackup();

    await pressButton('Replace');

    expect(companion.setOneHandedSide).toHaveBeenCalledWith('right');
  });

  it('leaves the one-handed side unchanged when the configuration cannot be written', async () => {
    const { store, companion } = await pickBackup();
    store.isWriteFailing = true;

    await pressButton('Replace');

    expect(companion.setOneHandedSide).not.toHaveBeenCalled();
  });

  it('restores the configuration when the one-handed side cannot be written', async () => {
    const { store, companion } = await pickBackup();
    companion.setOneHandedSide.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Replace');

    expect(store.readJson('configuration')).toEqual(CURRENT_CONFIGURATION);
  });

  it('names the field of a bad value', async () => {
    await pickBackup({ ...backupFixture, settings: { ...backupFixture.settings, heightPct: 400 } });

    expect(screen.getByText(/^settings\.heightPct: /)).toBeVisible();
  });
});
