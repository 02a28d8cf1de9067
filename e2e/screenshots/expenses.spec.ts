import { expect, type Page, test } from '@playwright/test';
import {
  fillField,
  openPreview,
  openScreen,
  pressButton,
  pressRadio,
  pressTab,
  reloadPreview,
  writeRecords,
} from '../preview';
import { captureScreen } from './capture';

async function captureReceipt(page: Page, buttonName: string, imageName: string) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles(`dev/sample/images/${imageName}.jpg`);
  await page.getByRole('dialog', { name: 'Crop' }).waitFor();
}

async function dragByTouch(page: Page, x: number, y: number, deltaX: number, deltaY: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const progress of [0.05, 0.25, 0.5, 0.75, 1]) {
    const touchPoints = [{ x: x + deltaX * progress, y: y + deltaY * progress }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function dragCropEdge(page: Page, edge: string, deltaX: number, deltaY: number) {
  const box = await page.getByRole('slider', { name: `Crop ${edge} edge` }).boundingBox();
  if (!box) throw new Error(`The ${edge} crop handle is not visible`);
  await dragByTouch(page, box.x + box.width / 2, box.y + box.height / 2, deltaX, deltaY);
}

test('expenses tab', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Expenses');
  await page.getByText('Ground transport').waitFor();
  await captureScreen(page, 'expenses-tab');

  const box = await page.getByText('Ground transport').boundingBox();
  await dragByTouch(page, 300, (box?.y ?? 0) + 10, -200, 0);
  await page.waitForTimeout(600);
  await page.screenshot({ path: 'screenshots/expenses-swipe.light.png' });
  await page.getByText('Move', { exact: true }).first().click();
  await captureScreen(page, 'expenses-trip-picker');
  await pressButton(page, 'Close');
  await dragByTouch(page, 300, (box?.y ?? 0) + 10, -200, 0);
  await page.waitForTimeout(600);
  // Every row has a Delete action, and recycling reorders the rows in the DOM.
  await page.mouse.click(335, (box?.y ?? 0) + 10);
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await page.waitForTimeout(600);
  await page.screenshot({ path: 'screenshots/expenses-undo.light.png' });
  await pressButton(page, 'Undo');

  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No matching expenses').waitFor();
  await captureScreen(page, 'expenses-no-results');
});

test('empty install', async ({ page }) => {
  await openPreview(page, 'empty');
  const tripId = await writeRecords(page, async (transaction, fixtures) => {
    await transaction.run('UPDATE settings SET is_welcome_seen = 1');
    const aircraftId = await fixtures.insertAircraftFixture(transaction);
    return fixtures.insertTripFixture(transaction, { aircraftId });
  });
  await openScreen(page, [{ name: 'TripExpenses', params: { tripId } }]);
  await page.getByText('No expenses on this trip').waitFor();
  await captureScreen(page, 'expenses-trip-empty');
  await pressButton(page, 'Back');
  await pressTab(page, 'Expenses');
  await page.getByText('No expenses yet').waitFor();
  await captureScreen(page, 'expenses-empty');
});

test('receipt capture', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Expenses');
  await pressButton(page, 'Add expense');
  await page.getByRole('button', { name: 'Capture receipt' }).waitFor();
  await captureScreen(page, 'expenses-editor-new');
  await fillField(page, 'Amount', '1,486.20');
  await pressButton(page, 'Type: Choose');
  await pressRadio(page, 'Fuel');
  await pressButton(page, 'Roaring Fork Air');

  await captureReceipt(page, 'Capture receipt', 'fuel');
  await dragCropEdge(page, 'bottom', 0, -110);
  await dragCropEdge(page, 'left', 24, 0);
  await expect(page.getByRole('slider', { name: 'Crop left edge' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await captureScreen(page, 'expenses-crop');
  await pressButton(page, 'Use photo');
  await page.getByRole('dialog', { name: 'Keep paper receipt?' }).waitFor();
  await captureScreen(page, 'expenses-keep-paper');
  await pressButton(page, 'No');
  await captureScreen(page, 'expenses-editor');

  await captureReceipt(page, 'Add page', 'handling');
  await dragCropEdge(page, 'bottom', 0, -150);
  await pressButton(page, 'Rotate');
  await captureScreen(page, 'expenses-crop-rotated');
  await pressButton(page, 'Use photo');
  await expect(page.getByRole('button', { name: 'Add page' })).toBeEnabled();
  await pressButton(page, 'Receipt page 2');
  await captureScreen(page, 'expenses-viewer');
  await pressButton(page, 'Previous page');
  await page.mouse.dblclick(120, 300, { delay: 30 });
  await page.waitForTimeout(600);
  await page.screenshot({ path: 'screenshots/expenses-viewer-zoomed.light.png' });
  await pressButton(page, 'Replace');
  await captureScreen(page, 'expenses-replace-photo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Receipt page 2');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'expenses-delete-photo');
});

test('editor states', async ({ page }) => {
  await openPreview(page);
  await openScreen(page, [{ name: 'ExpenseEditor', params: { expenseId: 'new', tripId: null } }]);
  await fillField(page, 'Amount', '1500');
  await pressButton(page, 'Currency: USD');
  await captureScreen(page, 'expenses-currency-picker');
  await pressButton(page, 'Close');
  await pressRadio(page, 'Pilot');
  await pressRadio(page, 'Day rate');
  await fillField(page, 'Days', '2.5');
  await captureScreen(page, 'expenses-editor-rate');
  await page.evaluate(() => {
    preview.services.imagePicker.requestCameraPermission = async () => false;
  });
  await pressButton(page, 'Capture receipt');
  await captureScreen(page, 'expenses-camera-denied');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard expense');
  await captureScreen(page, 'expenses-delete');
  await pressButton(page, 'Delete');
  await pressTab(page, 'Expenses');
  await pressButton(page, 'Add expense');
  await fillField(page, 'Amount', '1,000,000.01');
  await pressButton(page, 'Done');
  await captureScreen(page, 'expenses-editor-errors');
});

test('type pickers', async ({ page }) => {
  await openPreview(page);
  await openScreen(page, [{ name: 'ExpenseEditor', params: { expenseId: 'new', tripId: null } }]);
  await pressButton(page, 'Type: Choose');
  await page.getByRole('radio', { name: 'Fuel' }).waitFor();
  await captureScreen(page, 'expenses-type-picker');
  await pressButton(page, 'Close');
  await pressButton(page, /^Paid with/);
  await page.getByRole('radio', { name: 'Cash' }).waitFor();
  await captureScreen(page, 'expenses-payment-picker');
  await page.getByRole('searchbox').fill('My Amex');
  await pressButton(page, 'Add “My Amex”');
  await page.getByRole('dialog', { name: /^Are you paid back/ }).waitFor();
  await captureScreen(page, 'expenses-new-payment-type');
});

test('late receipt on a sent trip', async ({ page }) => {
  await openPreview(page);
  const tripId = await writeRecords(page, async (transaction, fixtures) => {
    const { id } = await transaction.getOne<{ id: string }>(
      "SELECT id FROM trips WHERE status = 'Sent'",
    );
    await transaction.run(
      `INSERT INTO trip_payments (id, trip_id, date, currency, amount_minor_units)
       VALUES ('payment', :id, '2027-01-06', 'USD', 300000)`,
      { id },
    );
    await fixtures.insertExpenseFixture(transaction, {
      tripId: id,
      typeId: 'parking',
      paymentTypeId: 'personal-card',
      vendor: 'Teterboro Parking',
      amountMinorUnits: 4200,
    });
    return id;
  });
  await openScreen(page, [{ name: 'TripExpenses', params: { tripId } }]);
  await page.getByText('Teterboro Parking').waitFor();
  await captureScreen(page, 'expenses-trip-changed');
  await pressButton(page, 'Send again');
  await page.getByRole('button', { name: 'Preview PDF' }).waitFor({ timeout: 90_000 });
  await captureScreen(page, 'export-after-payment');
});

test('closed trip with long content', async ({ page }) => {
  await openPreview(page);
  const tripId = await writeRecords(page, async (transaction, fixtures) => {
    const aircraftId = await fixtures.insertAircraftFixture(transaction, {
      registration: 'VP-CXJ',
    });
    const id = await fixtures.insertTripFixture(transaction, { aircraftId });
    await fixtures.insertLegFixture(transaction, { tripId: id });
    await fixtures.closeTripFixture(transaction, id);
    const common = { tripId: id, paymentTypeId: 'personal-card' };
    await fixtures.insertExpenseFixture(transaction, {
      ...common,
      id: 'long',
      typeId: 'maintenance',
      vendor: 'Aéroports de la Côte d’Azur Business Aviation Maintenance Services',
      amountMinorUnits: 98_765_432,
      currency: 'CHF',
    });
    await transaction.run("INSERT INTO photos VALUES ('gone', 'expense', 'long', 1, 900, 1600)");
    await fixtures.insertExpenseFixture(transaction, {
      ...common,
      typeId: 'hotel',
      vendor: '羽田エクセルホテル東急',
      amountMinorUnits: 48_500,
      currency: 'JPY',
    });
    await fixtures.insertExpenseFixture(transaction, { tripId: id, amountMinorUnits: 12_345_678 });
    return id;
  });
  await openScreen(page, [{ name: 'TripExpenses', params: { tripId } }]);
  await pressButton(page, 'Add expense');
  await captureReceipt(page, 'Capture receipt', 'taxi');
  await reloadPreview(page);
  await pressButton(page, 'Back');
  await page.getByText('Unfinished', { exact: true }).waitFor();
  await captureScreen(page, 'expenses-trip-long');
  await pressButton(page, /^Maintenance/);
  await page.getByRole('button', { name: 'Receipt page 1' }).waitFor();
  await captureScreen(page, 'expenses-editor-long');
  await pressButton(page, 'Receipt page 1');
  await captureScreen(page, 'expenses-viewer-missing');
  await openScreen(page, []);
  await pressTab(page, 'Expenses');
  await page.getByText('Ground transport').waitFor();
  await captureScreen(page, 'expenses-tab-long');
});
