import { createConfiguration, createMacro } from '../configurationBuilders';
import { expect, test } from './support/fixtures';

function openPremium(phone, options = {}) {
  const configuration = createConfiguration({ macros: [createMacro({ label: 'sidebar' })] });
  return phone.openApp({ path: '/premium', storedValues: { configuration }, ...options });
}

test('a purchase unlocks the macros on the keyboard', async ({ phone, keyboard }) => {
  await openPremium(phone);

  await phone.app.getByRole('button', { name: 'Buy for' }).click();
  await expect(phone.app.getByText('Premium is unlocked')).toBeVisible();
  await phone.returnToTestField();

  expect(await keyboard.readFunctionRow()).toContain('macro:sidebar');
});

for (const [billingOutcome, message] of [
  ['pending', 'Payment pending'],
  ['badSignature', 'Couldn’t verify the purchase'],
]) {
  test(`a purchase with the outcome ${billingOutcome} unlocks nothing`, async ({ phone, keyboard }) => {
    await openPremium(phone, { device: { billingOutcome } });

    await phone.app.getByRole('button', { name: 'Buy for' }).click();
    await expect(phone.app.getByText(message)).toBeVisible();
    await phone.returnToTestField();

    expect(await keyboard.readFunctionRow()).not.toContain('macro:sidebar');
  });
}

test('a purchase from another device is restored at start', async ({ phone }) => {
  await phone.openApp({ device: { isPremiumOwned: true } });

  await expect(phone.app.getByRole('button', { name: 'Premium Unlocked' })).toBeVisible();
});

test('the macros stay unlocked while the store is unavailable', async ({ phone, keyboard }) => {
  await openPremium(phone, { isPremium: true, device: { billingOutcome: 'unavailable' } });

  await phone.returnToTestField();

  expect(await keyboard.readFunctionRow()).toContain('macro:sidebar');
});
