import { test } from '@playwright/test';
import {
  fillField,
  openPreview,
  openScreen,
  pressButton,
  pressRadio,
  pressTab,
  writeRecords,
} from '../preview';
import { captureScreen } from './capture';

test('aircraft pages', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Library');
  await captureScreen(page, 'library');
  await pressButton(page, /^Aircraft, /);
  await captureScreen(page, 'library-aircraft-list');
  await pressButton(page, 'N482TS');
  await captureScreen(page, 'library-aircraft');
  await pressButton(page, 'History of totals');
  await captureScreen(page, 'library-counter-history');
});

test('aircraft editor', async ({ page }) => {
  await openPreview(page);
  const aircraftId = await writeRecords(page, (transaction, fixtures) =>
    fixtures.insertAircraftFixture(transaction, {
      registration: 'VP-BLX',
      type: 'Boeing 747-8 Intercontinental Business Jet',
      operator: 'Transcontinental Executive Aviation Management (Bermuda) Limited',
      engineCount: 4,
    }),
  );
  await openScreen(page, [{ name: 'Aircraft', params: { aircraftId } }]);
  await captureScreen(page, 'library-aircraft-four-engines');
  await pressButton(page, 'Edit');
  await fillField(page, 'Airframe hours', '12.345');
  await captureScreen(page, 'library-aircraft-editor-error');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'library-delete');
  await openScreen(page, [{ name: 'AircraftEditor', params: { aircraftId: 'new' } }]);
  await captureScreen(page, 'library-aircraft-editor-new');
  await fillField(page, 'Registration', 'N19KA');
  await pressRadio(page, 'Turboprop');
  await page.getByText(/^N19KA is already/).waitFor();
  await captureScreen(page, 'library-aircraft-editor-duplicate');
});

test('people', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Library');
  await pressButton(page, /^Pilots, /);
  await captureScreen(page, 'library-pilot-list');
  await pressButton(page, 'Sam Okafor');
  await captureScreen(page, 'library-pilot-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Passengers, /);
  await pressButton(page, 'New passenger');
  await fillField(page, 'Company', 'Whitlock Partners');
  await pressButton(page, 'Back');
  await captureScreen(page, 'library-passenger-list');
  await pressButton(page, 'New passenger, unfinished');
  await captureScreen(page, 'library-passenger-editor-unfinished');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('zulu');
  await captureScreen(page, 'library-no-matches');
});

test('types', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Library');
  await pressButton(page, /^Expense types, /);
  await captureScreen(page, 'library-expense-type-list');
  await pressButton(page, 'Day rate');
  await captureScreen(page, 'library-expense-type-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Payment types, /);
  await pressButton(page, 'Fuel card');
  await captureScreen(page, 'library-payment-type-editor');
  await pressButton(page, 'Back');
  await pressRadio(page, 'Archived');
  await captureScreen(page, 'library-nothing-archived');
});

test('empty list', async ({ page }) => {
  await openPreview(page, 'empty');
  await writeRecords(page, (transaction) =>
    transaction.run('UPDATE settings SET is_welcome_seen = 1'),
  );
  await openScreen(page, [{ name: 'LibraryList', params: { kind: 'aircraft' } }]);
  await captureScreen(page, 'library-aircraft-list-empty');
});
