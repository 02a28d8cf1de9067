import { fireEvent, screen } from '@testing-library/react-native';
import { getEntitlement } from '@/database/entitlement';
import type { FakeBilling } from '../../../../dev/FakeBilling';
import { enterForeground, insertTrialUsage } from '../../../../test/entitlement-setup';
import { renderApp } from '../../../../test/render-app';
import { pressButton, pressRadio } from '../../../../test/user-actions';

function renderPaywall(billingState: Partial<FakeBilling> = {}) {
  return renderApp({
    configure: ({ billing }) => Object.assign(billing, billingState),
    seed: (transaction) => insertTrialUsage(transaction, { elapsedDayCount: 31, tripCount: 0 }),
    getRoutes: () => [{ name: 'Paywall', params: { origin: 'newTrip' } }],
  });
}

async function pressSubscribe() {
  await screen.findByRole('radio', { name: /^Annual/ });
  await pressButton('Subscribe');
}

/** Waits for the editor, whose heading replaces that of its loading state. */
async function findNewTripHeading() {
  await screen.findByRole('button', { name: /^Aircraft/ });
  return screen.findByRole('heading', { name: 'New trip' });
}

it("shows the store's price and the saving computed from it", async () => {
  await renderPaywall({
    products: [
      { plan: 'annual', displayPrice: '96,00 €', price: 96 },
      { plan: 'monthly', displayPrice: '10,00 €', price: 10 },
    ],
  });
  const name = 'Annual, 96,00 € per year. Save 20% over monthly';
  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

it('states the renewal terms of the selected plan', async () => {
  await renderPaywall();
  await pressRadio(/^Monthly/);
  expect(screen.getByText(/^Renews at \$9\.99 a month/)).toBeOnTheScreen();
});

it('disables Subscribe while prices load', async () => {
  await renderPaywall({ connection: 'timeout' });
  await screen.findByText('Loading prices…');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

it('loads the prices on Try again after being offline', async () => {
  const { services } = await renderPaywall({ connection: 'offline' });
  await screen.findByText(/^Can't reach/);
  services.billing.connection = 'online';
  await pressButton('Try again');
  expect(await screen.findByText('$79.99')).toBeOnTheScreen();
});

it('buys the selected plan', async () => {
  const app = await renderPaywall();
  await pressRadio(/^Monthly/);
  await pressSubscribe();
  expect(await app.read(getEntitlement)).toMatchObject({ isActive: true, plan: 'monthly' });
});

it('is replaced by the new trip after a purchase', async () => {
  await renderPaywall();
  await pressSubscribe();
  await findNewTripHeading();
  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});

it('starts one purchase on a double tap', async () => {
  const purchase = jest.fn(() => new Promise<never>(() => undefined));
  await renderPaywall({ purchase });
  await screen.findByRole('radio', { name: /^Annual/ });
  const button = screen.getByRole('button', { name: 'Subscribe' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByRole('button', { name: 'Purchasing…' });
  expect(purchase).toHaveBeenCalledTimes(1);
});

it.each([
  ['refused', /The purchase didn't go through/],
  ['cancelled', /Purchase cancelled/],
  ['pending', /Your purchase is pending/],
] as const)('stays open with a message when the purchase is %s', async (purchaseOutcome, text) => {
  await renderPaywall({ purchaseOutcome });
  await pressSubscribe();
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('disables Subscribe while a purchase is pending', async () => {
  await renderPaywall({ purchaseOutcome: 'pending' });
  await pressSubscribe();
  await screen.findByText(/Your purchase is pending/);
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

it('continues once a pending purchase is approved', async () => {
  const { services } = await renderPaywall({ purchaseOutcome: 'pending' });
  await pressSubscribe();
  services.billing.startSubscription('annual');
  await enterForeground();
  expect(await findNewTripHeading()).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderPaywall();
  await pressButton('Restore purchases');
  expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
});

it('continues after restoring a subscription', async () => {
  const { services } = await renderPaywall();
  await screen.findByRole('radio', { name: /^Annual/ });
  services.billing.startSubscription('annual');
  await pressButton('Restore purchases');
  expect(await findNewTripHeading()).toBeOnTheScreen();
});

it.each(['Terms', 'Privacy'])('links to %s', async (name) => {
  await renderPaywall();
  fireEvent.press(await screen.findByRole('link', { name }));
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
