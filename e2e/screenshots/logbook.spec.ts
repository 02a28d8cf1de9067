import { test } from '@playwright/test';
import { openPreview, openScreen, pressButton, pressRadio, writeRecords } from '../preview';
import { captureScreen } from './capture';

test('logbook export', async ({ page }) => {
  await openPreview(page);
  const { tripId } = await writeRecords(page, (transaction) =>
    transaction.getOne<{ tripId: string }>("SELECT id AS tripId FROM trips WHERE status = 'Draft'"),
  );
  await openScreen(page, [{ name: 'LogbookExport', params: { tripId } }]);
  await captureScreen(page, 'logbook-trip');
  await pressRadio(page, 'Date range');
  await captureScreen(page, 'logbook-range');
  await pressButton(page, 'Last month');
  await pressButton(page, /^Me: /);
  await captureScreen(page, 'logbook-pilot-picker');
});

test('logbook export without an own pilot or legs', async ({ page }) => {
  await openPreview(page, 'empty');
  await writeRecords(page, async (transaction, fixtures) => {
    await transaction.run('UPDATE settings SET is_welcome_seen = 1');
    await fixtures.insertPilotFixture(transaction, 'Alexandria Montgomery-Featherstonehaugh');
  });
  await openScreen(page, [{ name: 'LogbookExport', params: {} }]);
  await captureScreen(page, 'logbook-no-pilot');
  await pressButton(page, 'Choose my name');
  await pressRadio(page, /^Alexandria/);
  await captureScreen(page, 'logbook-empty');
});
