import { getTripSheet } from '@/database/trip-sheet';
import type { AircraftDetails } from '@/domain/aircraft';
import type { TrendReading } from '@/domain/trend';
import { insertTrendEntryFixture } from '../../../dev/fixtures';
import { getReportText, insertClosedTripFixture } from '../../../test/report-fixtures';
import { openTestContext } from '../../../test/test-services';
import { buildHtml } from '../html';
import { renderTrend } from './trend';

async function renderText(aircraft: Partial<AircraftDetails>, reading: Partial<TrendReading>) {
  const { database } = await openTestContext();
  const { tripId } = await database.write((transaction) =>
    insertClosedTripFixture(transaction, {
      aircraft,
      beforeClose: (_, ids) => insertTrendEntryFixture(transaction, ids.tripId, [reading]),
    }),
  );
  const sheet = await database.read((reader) => getTripSheet(reader, tripId));
  return getReportText(buildHtml`<body>${renderTrend(sheet)}</body>`.markup);
}

it("labels torque with the reading's unit when the aircraft has another", async () => {
  const text = await renderText(
    { engineKind: 'Turboprop', torqueUnit: '%' },
    { n1Tenths: null, n2Tenths: null, torquePsiTenths: 369 },
  );
  expect(text).toContain('IAS kt Torque psi ITT °C');
});

it('prints the values that were recorded before the engine kind changed', async () => {
  const text = await renderText({ engineKind: 'Turboprop' }, { n1Tenths: 964, n2Tenths: 931 });
  expect(text).toContain('212 96.4 93.1 688');
});

it('prints no time of day, which is an estimate for a reading typed after the flight', async () => {
  expect(await renderText({}, {})).not.toMatch(/\d\d:\d\d/);
});
