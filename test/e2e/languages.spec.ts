import { dragListItem } from './support/dragListItem';
import { expect, test } from './support/fixtures';

const THREE_LANGUAGES = { configuration: { settings: { enabledLanguages: ['en', 'ko', 'ru'] } } };

test('the language key reaches a language that was just enabled', async ({ phone, keyboard }) => {
  await phone.openApp({ path: '/languages' });

  await phone.app.getByRole('checkbox', { name: 'Korean' }).click();
  await phone.returnToTestField();
  await keyboard.tapKeys('language', 'ㅎ', 'ㅏ', 'ㄴ');

  await expect(phone.testField).toHaveValue('한');
});

test('the language key follows the dragged order', async ({ page, phone, keyboard }) => {
  await phone.openApp({ path: '/languages', storedValues: THREE_LANGUAGES });
  const handles = phone.app.getByLabel(/^Reorder /);

  await dragListItem(handles, 2, 1);
  await page.mouse.up();
  await expect(handles.nth(1)).toHaveAccessibleName('Reorder Russian');
  await phone.returnToTestField();
  await keyboard.tapKey('language');

  await expect(keyboard.getNode('й')).toBeVisible();
});

test('a tap on a drag handle offers to move the row', async ({ phone }) => {
  await phone.openApp({ path: '/languages', storedValues: THREE_LANGUAGES });

  await phone.app.getByLabel('Reorder Korean').click({ delay: 150 });

  await expect(phone.app.getByText('Position 2 of 3')).toBeVisible();
});

test('the keyboard leaves a language that was disabled', async ({ phone, keyboard }) => {
  await phone.openApp({ path: '/languages', storedValues: THREE_LANGUAGES });

  await phone.app.getByRole('checkbox', { name: 'English' }).click();
  await phone.returnToTestField();

  await expect(keyboard.getNode('ㅎ')).toBeVisible();
});
