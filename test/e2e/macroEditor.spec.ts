import { createMacro } from '../configurationBuilders';
import { expect, test } from './support/fixtures';

test.describe('on a small phone with a tall keyboard', () => {
  test.use({ viewport: { width: 320, height: 680 } });

  test.beforeEach(async ({ phone, keyboard }) => {
    const configuration = { settings: { keySize: 'l', isNumberRowEnabled: true }, macros: [createMacro()] };
    await phone.openApp({ path: '/macro/sidebar', storedValues: { configuration }, isPremium: true });
    await phone.app.getByLabel('Label', { exact: true }).click();
    await keyboard.showNode('q');
  });

  test('the focused label is fully in view', async ({ phone }) => {
    await expect(phone.app.getByLabel('Label', { exact: true })).toBeInViewport({ ratio: 1 });
  });

  test('Save is fully in view', async ({ phone }) => {
    await expect(phone.app.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  });

  test('the field of a text step is fully in view', async ({ phone, keyboard }) => {
    await phone.app.getByRole('button', { name: 'Add text' }).click();
    await keyboard.tapKey('q');

    await expect(phone.app.getByLabel('Text to insert')).toBeInViewport({ ratio: 1 });
  });

  test('Test scrolls the key log into view', async ({ phone }) => {
    // A click would scroll the list first.
    await phone.app.getByRole('button', { name: 'Test', exact: true }).dispatchEvent('click');

    await expect(phone.keyLog.getByLabel('Ctrl+B')).toBeInViewport({ ratio: 0.9 });
  });
});
