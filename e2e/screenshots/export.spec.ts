import { type Page, test } from '@playwright/test';
import { openPreview, openScreen, pressButton, pressRadio, writeRecords } from '../preview';
import { closeSampleTrip } from '../report-trips';
import { captureScreen } from './capture';

async function openExport(page: Page, tripId: string) {
  await openScreen(page, [{ name: 'Export', params: { tripId } }]);
  await page.getByRole('button', { name: 'Preview PDF' }).waitFor({ timeout: 90_000 });
}

test('send report', async ({ page }) => {
  await openPreview(page);
  await openExport(page, await closeSampleTrip(page));
  await captureScreen(page, 'export-report');
  await pressRadio(page, 'Spreadsheet');
  await captureScreen(page, 'export-spreadsheet');
  await pressRadio(page, 'Both');
  await pressButton(page, 'Send by e-mail');
  await page.getByRole('dialog', { name: 'New e-mail' }).waitFor();
  await captureScreen(page, 'export-browser-composer');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Share');
  await pressButton(page, 'Send');
  await page.getByRole('dialog', { name: 'Did you send it?' }).waitFor();
  await captureScreen(page, 'export-did-you-send');
});

test('send report with warnings and failures', async ({ page }) => {
  await openPreview(page);
  const tripId = await closeSampleTrip(page);
  await writeRecords(page, (transaction) =>
    transaction.run(
      `INSERT INTO form_drafts (kind, record_id, parent_id, title, values_json)
       SELECT 'expense', 'draft', id, 'Hotel · The Little Nell', '{}' FROM trips
       ORDER BY closed_at DESC LIMIT 1`,
    ),
  );
  await openExport(page, tripId);
  await captureScreen(page, 'export-unfinished');

  await page.evaluate(() => {
    const { files, messaging } = preview.services;
    messaging.canSendEmail = async () => false;
    files.getByteCount = async () => 2_400_000;
  });
  await pressButton(page, 'Send by e-mail');
  await captureScreen(page, 'export-no-mail-account');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Send by text');
  await page.getByRole('dialog', { name: 'Large for a text' }).waitFor();
  await captureScreen(page, 'export-large-text');
  await pressButton(page, 'Cancel');

  const pendingPrint = page.waitForRequest('**/print-pdf*');
  let failPrint = (): unknown => undefined;
  await page.route('**/print-pdf*', (route) => void (failPrint = () => route.abort()));
  await page.getByRole('switch', { name: 'Trend section' }).click();
  await pendingPrint;
  await captureScreen(page, 'export-progress');
  await failPrint();
  await page.getByText("Couldn't make the PDF").scrollIntoViewIfNeeded();
  await captureScreen(page, 'export-failure');
});

test('send report with a missing photo', async ({ page }) => {
  await openPreview(page);
  const tripId = await closeSampleTrip(page);
  await writeRecords(page, (transaction) =>
    transaction.run("UPDATE photos SET id = id || '-missing'"),
  );
  await openExport(page, tripId);
  await page.getByText('missing from this device').waitFor();
  await captureScreen(page, 'export-missing-photos');
});

test('send report of a draft', async ({ page }) => {
  await openPreview(page);
  const { id: tripId } = await writeRecords(page, (transaction) =>
    transaction.getOne<{ id: string }>("SELECT id FROM trips WHERE status = 'Draft'"),
  );
  await openScreen(page, [{ name: 'Export', params: { tripId } }]);
  await page.getByText('Close the trip first').waitFor();
  await captureScreen(page, 'export-draft');
});
