import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getSettings } from '@/database/settings';
import { insertTrialUsage } from '../../../../test/entitlement-setup';
import { renderApp } from '../../../../test/render-app';
import {
  pressButton,
  pressRadio,
  pressTab,
  setSwitch,
  typeText,
} from '../../../../test/user-actions';

async function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await pressTab('Settings');
  return app;
}

it('shows the trial days left and the trips used', async () => {
  await renderSettings({
    seed: (transaction) => insertTrialUsage(transaction, { elapsedDayCount: 12, tripCount: 2 }),
  });
  expect(await screen.findByLabelText('Days left: 18')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trips used: 2 of 5')).toBeOnTheScreen();
});

it('checks the subscription when it opens', async () => {
  const { services } = await renderApp();
  services.billing.startSubscription('annual');
  await pressTab('Settings');
  expect(await screen.findByText(/Paid through Jan 10, 2028/)).toBeOnTheScreen();
});

it('returns from the Paywall with the plan that was bought', async () => {
  await renderSettings();
  await pressButton('Subscribe');
  await pressRadio(/^Monthly/);
  await pressButton('Subscribe');
  expect(await screen.findByRole('heading', { name: 'Monthly plan' })).toBeOnTheScreen();
});

it('drops "Nothing to restore" after a purchase', async () => {
  await renderSettings();
  await pressButton(/Restore purchases/);
  await screen.findByText(/^Nothing to restore/);
  await pressButton('Subscribe');
  await pressRadio(/^Annual/);
  await pressButton('Subscribe');
  await screen.findByRole('heading', { name: 'Annual plan' });
  expect(screen.queryByText(/^Nothing to restore/)).toBeNull();
});

it('says when a restore cannot reach the store', async () => {
  await renderSettings({ configure: ({ billing }) => (billing.connection = 'offline') });
  await pressButton(/Restore purchases/);
  expect(await screen.findByText(/^Can't reach/)).toBeOnTheScreen();
});

it("opens the platform's subscription page", async () => {
  const { services } = await renderSettings();
  await pressButton(/Manage subscription/);
  expect(services.openedUrls).toEqual([
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  ]);
});

it('saves the default currency', async () => {
  const app = await renderSettings();
  await pressButton(/Default currency/);
  await typeText('Code, name or country', 'euro');
  await pressRadio('EUR');
  expect((await app.read(getSettings)).defaultCurrency).toBe('EUR');
});

it('saves the fuel unit', async () => {
  const app = await renderSettings();
  await pressRadio('gal');
  expect((await app.read(getSettings)).fuelUnit).toBe('gal');
});

it('applies the appearance to native views', async () => {
  const setNativeAppearance = jest.fn();
  await renderSettings({
    configure: (services) => Object.assign(services, { setNativeAppearance }),
  });
  await pressRadio('Dark');
  await waitFor(() => expect(setNativeAppearance).toHaveBeenLastCalledWith('dark'));
});

it('turns crash reports on', async () => {
  const app = await renderSettings();
  await setSwitch('Crash reports', true);
  expect((await app.read(getSettings)).isCrashLogEnabled).toBe(true);
});

it("discloses the platform's device backup", async () => {
  await renderSettings();
  await pressButton(/^Privacy/);
  const name = Platform.select({ ios: 'Your iCloud device backup', android: 'No cloud backup' });
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
