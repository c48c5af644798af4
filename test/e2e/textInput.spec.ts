import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.openApp({ path: '/custom-key/new' });
  await phone.app.getByLabel('Text to insert').click();
});

test('a form saves the text that the keyboard typed into its fields', async ({ phone, keyboard }) => {
  await keyboard.tapKeys(...'lss', 'backspace', 'enter');
  await phone.app.getByLabel('Label', { exact: true }).click();
  await keyboard.tapKeys(...'ls');

  await phone.app.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => phone.readStoredValue('configuration'))
    .toMatchObject({ customKeys: [{ label: 'ls', output: 'ls\n' }] });
});

test('the keyboard types at the cursor that the computer’s keyboard left', async ({ phone, keyboard }) => {
  const field = phone.app.getByLabel('Text to insert');
  await field.fill('g');
  await field.press('t');
  await field.press('ArrowLeft');

  await keyboard.tapKey('i');

  await expect(field).toHaveValue('git');
});

test('the focused field stays in view above the keyboard on a small screen', async ({ page, phone }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await expect(phone.app.getByLabel('Text to insert')).toBeInViewport({ ratio: 0.8 });
});

test('Enter in the label moves the focus to the text', async ({ phone, keyboard }) => {
  await phone.app.getByLabel('Label', { exact: true }).click();

  await keyboard.tapKey('enter');

  await expect(phone.app.getByLabel('Text to insert')).toBeFocused();
});
