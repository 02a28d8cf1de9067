import { test } from '@playwright/test';
import { openPreview, openScreen, pressButton, writeRecords, fillField } from '../preview';
import { captureScreen } from './capture';

test('aircraft editor', async ({ page }) => {
  await openPreview(page);
  const aircraftId = await writeRecords(page, (transaction, fixtures) =>
    fixtures.insertAircraftFixture(transaction, { registration: 'N747LX', engineCount: 4 }),
  );
  await openScreen(page, [{ name: 'AircraftEditor', params: { aircraftId } }]);
  await fillField(page, 'Airframe hours', '12.345');
  await captureScreen(page, 'library-aircraft-editor');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'library-delete');
});
