import { expect, test } from './support/fixtures';

const HOST_STATUS_URL = '**/host-status/*';

test.describe('the keyboard area', () => {
  test('gives the reason of a failed start', async ({ page, phone, keyboard }) => {
    await page.route(HOST_STATUS_URL, (route) =>
      route.fulfill({ json: { state: 'failed', reason: 'The build failed.' } }),
    );
    await phone.loadApp();

    await phone.testField.click();

    await expect(keyboard.area.getByRole('alert')).toContainText('The build failed.');
  });

  test('follows a change of the browser’s color scheme', async ({ page, phone, keyboard }) => {
    await phone.openApp();
    await phone.testField.click();

    await page.emulateMedia({ colorScheme: 'dark' });

    await expect(keyboard.area.locator('> div')).toHaveCSS('background-color', 'rgb(23, 27, 35)');
  });

  test('reports a closed connection', async ({ page, phone, keyboard }) => {
    let closeSocket = () => Promise.resolve();
    await page.routeWebSocket(
      ({ pathname }) => pathname === '/',
      (socket) => {
        socket.connectToServer();
        closeSocket = () => socket.close();
      },
    );
    await phone.openApp();
    await phone.testField.click();

    await closeSocket();

    await expect(keyboard.area.getByRole('alert')).toContainText('The connection to the host closed.');
  });

  test('types into a field that took the focus while the host was starting', async ({ page, phone, keyboard }) => {
    await page.route(HOST_STATUS_URL, (route) => route.fulfill({ json: { state: 'starting' } }));
    await phone.loadApp();
    await phone.testField.fill('l');
    await expect(keyboard.area.getByRole('status')).toContainText('The keyboard is starting');

    await page.unroute(HOST_STATUS_URL);
    await keyboard.tapKey('s');

    await expect(phone.testField).toHaveValue('ls');
  });
});

test.describe('the control panel', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test.beforeEach(async ({ phone }) => {
    await phone.openApp();
    await phone.testField.click();
  });

  test('rotates to the compact landscape keyboard', async ({ page, keyboard }) => {
    await page.getByLabel('Landscape').check();

    await expect(keyboard.canvas).toHaveCSS('height', '184px');
  });

  test('attaches a hardware keyboard, which hides the letters', async ({ page, keyboard }) => {
    await page.getByLabel('Hardware keyboard').check();

    await expect(keyboard.getNode('expandKeyboard')).toBeVisible();
    await expect(keyboard.getNode('q')).toBeHidden();
  });

  test('locks the screen, which hides the clipboard', async ({ page, keyboard }) => {
    await page.getByLabel('Lock screen').check();

    await keyboard.tapKey('clipboardPanel');

    await expect(keyboard.getNode('message')).toHaveAccessibleName('Unlock your phone to use the clipboard.');
  });
});
