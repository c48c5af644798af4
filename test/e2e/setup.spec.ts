import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function enableKeyboard(phone: PhoneDriver) {
  await phone.app.getByRole('button', { name: 'Open keyboard settings' }).click();
  await phone.chooseInSystemDialog('Turn on Function Key Keyboard');
}

async function selectKeyboard(phone: PhoneDriver) {
  await phone.app.getByRole('button', { name: 'Choose keyboard' }).click();
  await phone.chooseInSystemDialog('Function Key Keyboard');
}

test('acceptance check 1: Setup starts incomplete, marks each step done and opens Home', async ({ page, phone }) => {
  await page.clock.install();
  await page.goto('/');
  await expect(phone.app.getByText('Not enabled')).toBeVisible();
  await expect(phone.app.getByText('Not selected')).toBeVisible();

  await enableKeyboard(phone);
  // Setup shows the completed steps for less than a second, so the page's clock stops for the assertions.
  await page.clock.pauseAt(Date.now() + 60_000);
  await selectKeyboard(phone);

  await expect(phone.app.getByText('Enabled', { exact: true })).toBeVisible();
  await expect(phone.app.getByText('Selected', { exact: true })).toBeVisible();
  await page.clock.resume();
  await expect(phone.testField).toBeVisible();
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 720 }, hasTouch: false });

  test('a new user finishes Setup, taps Ctrl then c, and sees Ctrl+C in the key log', async ({
    page,
    phone,
    keyboard,
  }) => {
    await page.goto('/');
    await enableKeyboard(phone);
    await selectKeyboard(phone);

    await phone.testField.click();
    await keyboard.tapKeys('ctrl', 'c');

    await expect(phone.keyLog.getByLabel('Ctrl+C')).toBeInViewport();
  });
});
