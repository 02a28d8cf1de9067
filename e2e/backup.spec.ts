import { expect, type Page, test } from '@playwright/test';
import { chooseBackupFile, downloadBackup } from './backup-actions';
import { openPreview, openScreen, pressButton, reloadPreview } from './preview';

function readRecords(page: Page) {
  return page.evaluate(async () => {
    const { database, photoDirectory, services } = await preview.openContext();
    const names = (await services.files.listNames(photoDirectory)).sort();
    return {
      trips: await database.read((reader) => reader.getAll('SELECT * FROM trips')),
      expenses: await database.read((reader) => reader.getAll('SELECT * FROM expenses')),
      photos: await Promise.all(
        names.map((name) => services.files.readBase64(`${photoDirectory}/${name}`)),
      ),
    };
  });
}

test('restores the sample data on an empty install, and keeps it after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await openScreen(page, [{ name: 'Backup' }]);
  const expectedRecords = await readRecords(page);
  const bytes = await downloadBackup(page);

  await openPreview(page, 'empty');
  await pressButton(page, 'Get started');
  await pressButton(page, 'Restore from a backup');
  await chooseBackupFile(page, bytes);
  await pressButton(page, 'Restore');
  await page.getByText('Backup restored').waitFor();
  await reloadPreview(page);

  expect(await readRecords(page)).toEqual(expectedRecords);
});
