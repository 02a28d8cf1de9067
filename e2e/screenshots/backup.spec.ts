import { type Page, test } from '@playwright/test';
import { chooseBackupFile, downloadBackup } from '../backup-actions';
import { openPreview, openScreen, pressButton, writeRecords } from '../preview';
import { captureScreen } from './capture';

async function openRestoreConfirmation(page: Page, bytes: Buffer) {
  await openScreen(page, [{ name: 'Backup' }]);
  await chooseBackupFile(page, bytes);
  await page.getByText('Restore this backup?').waitFor();
}

async function confirmRestore(page: Page) {
  await pressButton(page, 'Restore');
  await page.getByText('Backup restored').waitFor();
}

test('backup on a fresh install', async ({ page }) => {
  await openPreview(page, 'empty');
  await pressButton(page, 'Get started');
  await pressButton(page, 'Restore from a backup');
  await page.getByText('None yet').waitFor();
  await captureScreen(page, 'backup-empty');
  await chooseBackupFile(page, Buffer.from('%PDF-1.7'));
  await page.getByText('Nothing was restored').waitFor();
  await captureScreen(page, 'backup-refused');
});

test('backup in progress', async ({ page }) => {
  await openPreview(page);
  await openScreen(page, [{ name: 'Backup' }]);
  await captureScreen(page, 'backup-none-made');
  await page.evaluate(() => {
    preview.services.archive.listEntries = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Export backup');
  await page.getByText('60%').waitFor();
  await captureScreen(page, 'backup-progress');
});

test('restore and undo', async ({ page }) => {
  await openPreview(page);
  await openScreen(page, [{ name: 'Backup' }]);
  const bytes = await downloadBackup(page);
  await captureScreen(page, 'backup-offered');

  await writeRecords(page, async (transaction, fixtures) => {
    for (let index = 0; index < 120; index++) await fixtures.insertExpenseFixture(transaction);
  });
  await openRestoreConfirmation(page, bytes);
  await captureScreen(page, 'backup-restore-confirm');
  await confirmRestore(page);
  await openRestoreConfirmation(page, bytes);
  await confirmRestore(page);

  await openScreen(page, [{ name: 'Backup' }]);
  await page.getByText('Replaced records').waitFor();
  await captureScreen(page, 'backup-replaced', { scrollTo: page.getByText('Replaced records') });
  await pressButton(page, /^Switch back/);
  await page.getByText('Switch to these records?').waitFor();
  await captureScreen(page, 'backup-undo-confirm');
  await pressButton(page, 'Cancel');
  await page
    .getByRole('button', { name: /^Delete records set aside/ })
    .last()
    .click();
  await captureScreen(page, 'backup-delete-confirm');
});
