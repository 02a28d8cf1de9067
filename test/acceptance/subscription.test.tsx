import { screen } from '@testing-library/react-native';
import { saveSubscriptionStatus } from '@/database/entitlement';
import { enterForeground, insertTrialUsage, MS_PER_DAY } from '../entitlement-setup';
import { renderApp } from '../render-app';
import { pressButton, pressRadio } from '../user-actions';

function renderTrial(elapsedDayCount: number, tripCount: number) {
  return renderApp({
    seed: (transaction) => insertTrialUsage(transaction, { elapsedDayCount, tripCount }),
  });
}

/** Launches after the trial, with a subscription that was confirmed cacheAgeDays ago. */
function renderSubscriber(cacheAgeDays: number, connection: 'offline' | 'timeout') {
  return renderApp({
    configure: ({ billing }) => {
      billing.startSubscription('annual');
      billing.connection = connection;
    },
    seed: async (transaction) => {
      await insertTrialUsage(transaction, { elapsedDayCount: 90, tripCount: 5 });
      await saveSubscriptionStatus(
        transaction,
        { active: true, plan: 'annual', expiresAt: null },
        transaction.now - cacheAgeDays * MS_PER_DAY,
      );
    },
  });
}

function findNewTripHeading() {
  return screen.findByRole('heading', { name: 'New trip' });
}

it('AC-4 opens the Paywall on day 3 with 5 trips created', async () => {
  await renderTrial(2, 5);
  await pressButton('New trip');
  expect(await screen.findByText(/You've used your 5 trial trip sheets/)).toBeOnTheScreen();
});

it('AC-4 opens the fifth trip without the Paywall', async () => {
  await renderTrial(2, 4);
  await pressButton('New trip');
  expect(await findNewTripHeading()).toBeOnTheScreen();
});

it('AC-5 opens the Paywall 31 days into the trial', async () => {
  await renderTrial(31, 2);
  await pressButton('New trip');
  expect(await screen.findByText(/Your 30-day trial has ended/)).toBeOnTheScreen();
});

it('AC-5 still opens an existing trip after the Paywall', async () => {
  await renderTrial(31, 2);
  await pressButton('New trip');
  await pressButton('Close');
  await pressButton(/2027-001/);
  expect(await screen.findByRole('heading', { name: /2027-001/ })).toBeOnTheScreen();
});

it('AC-11 creates a trip offline with a subscription checked 2 days ago', async () => {
  const app = await renderSubscriber(2, 'offline');
  await pressButton('New trip');
  await pressButton(/^Aircraft/);
  await pressRadio(/N482TS/);
  expect(await app.read((reader) => reader.getAll('SELECT id FROM trips'))).toHaveLength(6);
});

it('opens a new trip without waiting for a store that does not answer', async () => {
  await renderSubscriber(2, 'timeout');
  await pressButton('New trip');
  expect(await findNewTripHeading()).toBeOnTheScreen();
});

it('opens the Paywall offline with a subscription checked 8 days ago', async () => {
  await renderSubscriber(8, 'offline');
  await pressButton('New trip');
  expect(await screen.findByText(/hasn't been confirmed for over 7 days/)).toBeOnTheScreen();
});

it('opens the Paywall when the cache goes stale while the app is open', async () => {
  const { services } = await renderSubscriber(6, 'offline');
  services.clock.now += 2 * MS_PER_DAY;
  await pressButton('New trip');
  expect(await screen.findByText(/hasn't been confirmed for over 7 days/)).toBeOnTheScreen();
});

it("continues to the new trip when the Paywall's own status check is active", async () => {
  const { services } = await renderSubscriber(8, 'offline');
  services.billing.connection = 'online';
  await pressButton('New trip');
  expect(await findNewTripHeading()).toBeOnTheScreen();
});

it('renews the cache on returning to the foreground', async () => {
  const { services } = await renderSubscriber(8, 'offline');
  services.billing.connection = 'online';
  await enterForeground();
  services.billing.connection = 'offline';
  await pressButton('New trip');
  expect(await findNewTripHeading()).toBeOnTheScreen();
});

it('counts the trial down on returning to the foreground offline', async () => {
  const { services } = await renderTrial(0, 0);
  await screen.findByText('Trial · 30 days, 5 trips left');
  services.billing.connection = 'offline';
  services.clock.now += 29 * MS_PER_DAY;
  await enterForeground();
  expect(await screen.findByText('Trial · 1 day, 5 trips left')).toBeOnTheScreen();
});
