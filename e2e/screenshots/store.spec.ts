import { type Page, test } from '@playwright/test';
import type { FakeBilling } from '../../dev/FakeBilling';
import { openPreview, openScreen, pressButton, pressTab, writeRecords } from '../preview';
import { captureScreen } from './capture';

function configureBilling(page: Page, state: Partial<FakeBilling>) {
  return page.evaluate((changes) => void Object.assign(preview.services.billing, changes), state);
}

/** With large text or on a small phone, the outcome of a request is below the pitch. */
function capturePaywallOffer(page: Page, name: string) {
  return captureScreen(page, name, { scrollTo: page.getByRole('radio', { name: /^Monthly/ }) });
}

async function openSettings(page: Page) {
  await openScreen(page, []);
  await pressTab(page, 'Settings');
  await page.getByText('Manage subscription').waitFor();
}

async function openEmptyInstall(page: Page) {
  await openPreview(page, 'empty');
  await pressButton(page, 'Get started');
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
}

test('welcome and Settings', async ({ page }) => {
  await openPreview(page, 'empty');
  await captureScreen(page, 'store-welcome');
  await pressButton(page, 'Get started');
  await pressTab(page, 'Settings');
  await captureScreen(page, 'store-settings');
  await pressButton(page, 'Subscribe');
  await captureScreen(page, 'store-paywall-trial');
  await pressButton(page, 'Subscribe');
  await page.getByRole('heading', { name: 'Annual plan' }).waitFor();
  await captureScreen(page, 'store-settings-subscribed');
  await pressButton(page, /^Privacy/);
  await captureScreen(page, 'store-privacy');
  await pressButton(page, 'Back');
  await captureScreen(page, 'store-settings-end', { scrollTo: page.getByText('Your records') });
  await pressButton(page, 'Terms');
  await captureScreen(page, 'store-terms');
});

test('Paywall', async ({ page }) => {
  await openEmptyInstall(page);
  await writeRecords(page, (transaction) =>
    transaction.run('UPDATE entitlement SET trips_created = 5'),
  );
  await openSettings(page);
  await captureScreen(page, 'store-settings-trial-ended');
  await pressButton(page, 'Subscribe');
  await captureScreen(page, 'store-paywall');
  for (const purchaseOutcome of ['refused', 'cancelled', 'pending'] as const) {
    await configureBilling(page, { purchaseOutcome });
    await pressButton(page, 'Subscribe');
    await capturePaywallOffer(page, `store-paywall-${purchaseOutcome}`);
  }
  await pressButton(page, 'Restore purchases');
  await capturePaywallOffer(page, 'store-paywall-nothing-to-restore');
  await configureBilling(page, { connection: 'timeout' });
  await pressButton(page, 'Subscribe');
  await capturePaywallOffer(page, 'store-paywall-purchasing');
});

test('Paywall without prices, and with long prices', async ({ page }) => {
  await openEmptyInstall(page);
  await pressTab(page, 'Settings');
  await configureBilling(page, {
    products: [
      { plan: 'annual', displayPrice: 'Rp 1.299.000,00', price: 1_299_000 },
      { plan: 'monthly', displayPrice: 'Rp 169.000,00', price: 169_000 },
    ],
  });
  await pressButton(page, 'Subscribe');
  await capturePaywallOffer(page, 'store-paywall-long-prices');
  await pressButton(page, 'Close');
  await configureBilling(page, { connection: 'offline' });
  await writeRecords(page, (transaction) =>
    transaction.run(
      "UPDATE entitlement SET trips_created = 5, is_active = 1, plan = 'annual', checked_at = 0",
    ),
  );
  // The label depends on whether Settings has read the changed row yet.
  await pressButton(page, /^(Subscribe|Check subscription)$/);
  await captureScreen(page, 'store-paywall-offline', {
    scrollTo: page.getByText("Can't reach the App Store"),
  });
  await configureBilling(page, { connection: 'timeout' });
  await pressButton(page, 'Try again');
  await captureScreen(page, 'store-paywall-loading', {
    scrollTo: page.getByText('Loading prices'),
  });
});

test('crash log', async ({ page }) => {
  await openEmptyInstall(page);
  await openScreen(page, [{ name: 'CrashLog' }]);
  await captureScreen(page, 'store-crash-log-off');
  await pressButton(page, 'Turn on');
  await captureScreen(page, 'store-crash-log-empty');
  await page.evaluate(() => {
    const entry = { occurredAt: Date.now(), appVersion: '1.0.0' };
    const frames = ['getAll@1:482113', 'runTransaction@1:479920', 'anonymous@1:912004'];
    return preview.services.files.writeText(
      'documents/crash-log.json',
      JSON.stringify([
        { ...entry, errorType: 'Error ERR_INTERNAL_SQLITE_ERROR', frames },
        { ...entry, errorType: 'TypeError', frames: [] },
      ]),
    );
  });
  await pressButton(page, 'Back');
  await pressTab(page, 'Settings');
  await pressButton(page, 'Crash log');
  await captureScreen(page, 'store-crash-log');
  await pressButton(page, 'Clear');
  await captureScreen(page, 'store-crash-log-clear');
});
