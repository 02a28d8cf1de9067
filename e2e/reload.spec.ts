import { expect, test } from '@playwright/test';
import type { TestRoute } from '../test/render-app';
import { getField, openPreview, openScreen, reloadPreview, writeRecords } from './preview';

type Ids = { aircraftId: string; tripId: string };

const EDITORS: { label: string; getRoute(ids: Ids): TestRoute }[] = [
  { label: 'Client', getRoute: () => ({ name: 'Trip', params: { tripId: 'new' } }) },
  {
    label: 'Airframe hours',
    getRoute: ({ tripId }) => ({ name: 'BeginValues', params: { tripId } }),
  },
  {
    label: 'Airframe hours',
    getRoute: ({ tripId }) => ({ name: 'CloseTrip', params: { tripId } }),
  },
  {
    label: 'Off',
    getRoute: ({ tripId }) => ({ name: 'LegEditor', params: { tripId, legId: 'new' } }),
  },
  {
    label: 'System',
    getRoute: ({ tripId }) => ({
      name: 'SquawkEditor',
      params: { parentId: tripId, squawkId: 'new' },
    }),
  },
  {
    label: 'ITT',
    getRoute: ({ tripId }) => ({ name: 'TrendEntry', params: { tripId, entryId: 'new' } }),
  },
  {
    label: 'Amount',
    getRoute: ({ tripId }) => ({ name: 'ExpenseEditor', params: { tripId, expenseId: 'new' } }),
  },
  {
    label: 'Airframe hours',
    getRoute: ({ aircraftId }) => ({ name: 'AircraftEditor', params: { aircraftId } }),
  },
  { label: 'Name', getRoute: () => ({ name: 'PilotEditor', params: { pilotId: 'new' } }) },
];

for (const { label, getRoute } of EDITORS) {
  const { name } = getRoute({ aircraftId: '', tripId: '' });

  test(`a reload in ${name} restores the typed text`, async ({ page }) => {
    await openPreview(page);
    const ids = await writeRecords(page, async (transaction, fixtures) => {
      const aircraftId = await fixtures.insertAircraftFixture(transaction, { registration: 'N1' });
      const tripId = await fixtures.insertTripFixture(transaction, { aircraftId });
      await fixtures.insertLegFixture(transaction, { tripId });
      return { aircraftId, tripId };
    });
    await openScreen(page, [getRoute(ids)]);
    await getField(page, label).fill('12x');
    // An empty transaction waits for the draft's commit.
    await writeRecords(page, async () => undefined);
    await reloadPreview(page);

    await expect(getField(page, label)).toHaveValue('12x');
  });
}
