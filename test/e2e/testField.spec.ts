import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function openTestField(phone: PhoneDriver, fieldType: string) {
  await phone.openApp();
  await phone.app.getByRole('radio', { name: fieldType }).click();
}

test('the text type capitalizes and corrects', async ({ phone, keyboard }) => {
  await openTestField(phone, 'Text');

  await keyboard.tapKeys(...'teh', 'space');

  await expect(phone.testField).toHaveValue('The ');
});

test('the terminal type keeps the typed text and offers shell symbols', async ({ phone, keyboard }) => {
  await openTestField(phone, 'Terminal');

  await keyboard.tapKeys(...'teh', 'space', 'barSymbol:|');

  await expect(phone.testField).toHaveValue('teh |');
});

test('the password type disables voice typing', async ({ phone, keyboard }) => {
  await openTestField(phone, 'Password');

  await expect(keyboard.getNode('voicePanel')).toBeDisabled();
});

for (const [fieldType, text] of Object.entries({ Number: '-1.5', Phone: '+49#', Date: '3/14' })) {
  test(`the ${fieldType.toLowerCase()} type opens a pad that types ${text}`, async ({ phone, keyboard }) => {
    await openTestField(phone, fieldType);

    await keyboard.tapKeys(...text);

    await expect(phone.testField).toHaveValue(text);
  });
}

test('an open keyboard follows a change of type', async ({ phone, keyboard }) => {
  await openTestField(phone, 'Number');
  await expect(keyboard.getNode('7')).toBeVisible();

  await phone.app.getByRole('radio', { name: 'Text' }).click();

  await expect(keyboard.getNode('q')).toBeVisible();
});

test('a modifier held with one finger applies to each key of another', async ({ phone, keyboard }) => {
  await openTestField(phone, 'Terminal');

  const releaseAlt = await keyboard.holdKey('alt');
  await keyboard.tapKeys('tab', 'tab');
  await releaseAlt();

  await expect(phone.keyLog.getByLabel('Alt+Tab')).toHaveCount(2);
});
