import { type Page, test } from '@playwright/test';
import {
  fillField,
  getField,
  openPreview,
  openScreen,
  pressButton,
  reloadPreview,
  writeRecords,
} from '../preview';
import { captureScreen } from './capture';

function openNewPilot(page: Page) {
  return openScreen(page, [{ name: 'PilotEditor', params: { pilotId: 'new-pilot' } }]);
}

test('a database of a newer version', async ({ page }) => {
  await openPreview(page, 'empty');
  await writeRecords(page, (transaction) => transaction.runScript('PRAGMA user_version = 99'));
  await reloadPreview(page);
  await page.getByText('Update Tailsheet').waitFor();
  await captureScreen(page, 'failure-newer-version');
});

test('a database that does not open', async ({ page }) => {
  await openPreview(page, 'empty');
  await writeRecords(page, (transaction) =>
    transaction.runScript('ALTER TABLE entitlement RENAME TO unreadable'),
  );
  await reloadPreview(page);
  await page.getByText("Couldn't open your records").waitFor();
  await captureScreen(page, 'failure-startup');
});

test('a screen that crashes', async ({ page }) => {
  await openPreview(page);
  // The screen reads route.params, which this route lacks.
  await openScreen(page, [{ name: 'PilotEditor' }]);
  await page.getByText('Something went wrong').waitFor();
  // Hides the development build's own error notice.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  await captureScreen(page, 'failure-crash');
});

test('a read that fails', async ({ page }) => {
  await openPreview(page);
  await writeRecords(page, (transaction) =>
    transaction.runScript('ALTER TABLE form_drafts RENAME TO unreadable'),
  );
  await openNewPilot(page);
  await page.getByText("Couldn't load this").waitFor();
  await captureScreen(page, 'failure-load');
});

test('a save that fails', async ({ page }) => {
  await openPreview(page);
  await writeRecords(page, (transaction) =>
    transaction.runScript(
      "CREATE TRIGGER full_disk BEFORE INSERT ON pilots BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    ),
  );
  await openNewPilot(page);
  await fillField(page, 'Name', 'Inés Calderón');
  await page.getByText("Couldn't save. Your entry is still here.").waitFor();
  await captureScreen(page, 'failure-save');
  await pressButton(page, 'Back');
  await page.getByText('Leave without saving?').waitFor();
  await captureScreen(page, 'failure-save-leave');
  await pressButton(page, 'Leave');
  await page.getByText("Couldn't save your last entry.").waitFor();
  await captureScreen(page, 'failure-save-toast');

  await openNewPilot(page);
  await getField(page, 'Name').waitFor();
  await captureScreen(page, 'failure-unfinished');
  await pressButton(page, 'Discard');
  await page.getByText('Discard unfinished entry?').waitFor();
  await captureScreen(page, 'failure-unfinished-discard');
});
