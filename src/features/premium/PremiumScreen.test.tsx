import { screen } from 'expo-router/testing-library';

import { createFakeServices, PREMIUM_ENTITLEMENT } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { performAction, pressButton } from '../../../test/screenActions';

const BUY_LABEL = 'Buy for $4.99';
const UNSETTLED_PROMISE = new Promise(() => {});

/** `results` holds what the `CompanionApi` functions resolve to, by name. */
function renderPremium(results = {}, storedValues = {}) {
  const services = createFakeServices(storedValues);
  for (const [name, result] of Object.entries(results)) services.companion[name].mockResolvedValue(result);
  return renderApp('/premium', services);
}

it('shows a skeleton while the price loads', async () => {
  await renderPremium({ getPremiumProduct: UNSETTLED_PROMISE });

  expect(screen.getByLabelText('Loading price')).toBeVisible();
});

it('shows the price from the store', async () => {
  await renderPremium({ getPremiumProduct: { formattedPrice: '5,49 €' } });

  expect(screen.getByRole('button', { name: 'Buy for 5,49 €' })).toBeEnabled();
});

it('states the real limit on custom keys', async () => {
  await renderPremium();

  expect(screen.getByLabelText('Custom keys. Free: up to 3. Premium: up to 500.')).toBeVisible();
});

it('ignores Buy while a purchase is in progress', async () => {
  const { companion } = await renderPremium({ purchasePremium: UNSETTLED_PROMISE });

  await pressButton(BUY_LABEL);
  await pressButton(BUY_LABEL);

  expect(companion.purchasePremium).toHaveBeenCalledTimes(1);
});

it.each([
  ['pending', 'Payment pending'],
  ['verificationFailed', 'Couldn’t verify the purchase'],
  ['storeUnavailable', 'Store unavailable, try later'],
  ['cancelled', 'One-time purchase. Works offline once unlocked.'],
])('shows the purchase result %s as "%s"', async (result, message) => {
  await renderPremium({ purchasePremium: result });

  await pressButton(BUY_LABEL);

  expect(screen.getByText(message)).toBeVisible();
});

it('reports a purchase whose entitlement could not be stored', async () => {
  const { companion } = await renderPremium();
  companion.purchasePremium.mockRejectedValue(new Error('Write failed'));

  await pressButton(BUY_LABEL);

  expect(screen.getByText('Couldn’t save your Premium status')).toBeVisible();
});

it('disables Buy while an earlier purchase is pending', async () => {
  await renderPremium({ restorePurchases: 'pending' });

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
});

it('shows Premium as owned when the core stores the entitlement', async () => {
  const { store } = await renderPremium();

  await performAction(() => store.writeJson('entitlement', PREMIUM_ENTITLEMENT));

  expect(screen.getByText('Premium is unlocked')).toBeVisible();
});

it('trusts a stored entitlement while the store is unavailable', async () => {
  await renderPremium(
    { getPremiumProduct: null, restorePurchases: 'storeUnavailable' },
    { entitlement: PREMIUM_ENTITLEMENT },
  );

  expect(screen.getByText('Premium is unlocked')).toBeVisible();
});

it('reports that there is nothing to restore', async () => {
  await renderPremium();

  await pressButton('Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeVisible();
});

it('does not report an empty result of its own query', async () => {
  await renderPremium();

  expect(screen.queryByText('Nothing to restore')).toBeNull();
});

it('reports an unavailable store when the price cannot be loaded', async () => {
  await renderPremium({ getPremiumProduct: null });

  expect(screen.getByText('Store unavailable, try later')).toBeVisible();
});

it('loads the price again after the store was unavailable', async () => {
  const { companion } = await renderPremium({ getPremiumProduct: null });
  companion.getPremiumProduct.mockResolvedValue({ formattedPrice: '$4.99' });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

it('queries purchases at start and on each foreground', async () => {
  const { companion, system } = await renderApp('/');

  await performAction(system.emitForeground);

  expect(companion.restorePurchases).toHaveBeenCalledTimes(2);
});
