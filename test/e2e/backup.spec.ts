import storageFixture from '../fixtures/storage-format-1.json';
import { expect, test } from './support/fixtures';

test('an exported backup restores the configuration and the one-handed side on a fresh install', async ({
  page,
  phone,
}) => {
  await phone.openApp({ path: '/backup', storedValues: storageFixture });
  const download = page.waitForEvent('download');
  await phone.app.getByRole('button', { name: 'Export backup' }).click();
  const backupPath = await (await download).path();

  await phone.openApp({ path: '/backup' });
  const fileChooser = page.waitForEvent('filechooser');
  await phone.app.getByRole('button', { name: 'Import backup' }).click();
  await (await fileChooser).setFiles(backupPath);
  await phone.app.getByRole('button', { name: 'Replace' }).click();

  await expect.poll(() => phone.readStoredValue('keyboardState')).toMatchObject({ oneHanded: 'right' });
  expect(await phone.readStoredValue('configuration')).toEqual(storageFixture.configuration);
});
