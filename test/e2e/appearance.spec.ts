import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.openApp({ path: '/appearance' }));

test('the preview follows the key size', async ({ phone }) => {
  const preview = phone.app.getByRole('img', { name: 'Keyboard preview' });
  await expect(preview).toHaveCSS('height', '312px');

  await phone.app.getByRole('radio', { name: 'Large' }).click();

  await expect(preview).toHaveCSS('height', '336px');
});

test('the keyboard has the chosen key size', async ({ phone, keyboard }) => {
  await phone.app.getByRole('radio', { name: 'Small' }).click();
  await phone.returnToTestField();

  await expect(keyboard.canvas).toHaveCSS('height', '288px');
});

test('the keyboard docks to the chosen side', async ({ phone, keyboard }) => {
  await phone.app.getByRole('radio', { name: 'Left' }).click();
  await phone.returnToTestField();

  await expect(keyboard.getNode('switchSide')).toHaveAccessibleName('Move keyboard right');
});

test('the screen shows the side that was chosen on the keyboard', async ({ phone, keyboard }) => {
  await phone.app.getByRole('radio', { name: 'Left' }).click();
  await phone.returnToTestField();

  await keyboard.tapKey('switchSide');
  await phone.openScreen('Appearance');

  await expect(phone.app.getByRole('radio', { name: 'Right' })).toBeChecked();
});
