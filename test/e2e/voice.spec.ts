import { expect, test } from './support/fixtures';

const TRANSCRIPT = 'Restart the staging server after the backup finishes';

test('a tap on the transcript inserts the dictated text', async ({ phone, keyboard }) => {
  await phone.openApp({ device: { microphonePermission: 'granted' } });
  await phone.testField.click();
  await keyboard.tapKey('voicePanel');
  await expect(keyboard.getNode('transcript')).toHaveAccessibleName(`Insert ${TRANSCRIPT}`);

  await keyboard.tapKey('transcript');

  await expect(phone.testField).toHaveValue(TRANSCRIPT);
});

test('the voice panel’s permission button leads to the system prompt', async ({ page, phone, keyboard }) => {
  await phone.openApp();
  await phone.testField.click();

  await keyboard.tapKeys('voicePanel', 'allowMicrophone');

  await expect(page.getByRole('dialog', { name: 'Allow Function Key Keyboard to record audio?' })).toBeVisible();
});
