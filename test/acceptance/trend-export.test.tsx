import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { Transaction } from '@/database/database';
import { getTripSheet } from '@/database/trip-sheet';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertTrendEntryFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import { renderApp } from '../render-app';
import { pickDate, pressButton } from '../user-actions';

/** A closed trip with three readings on engine 1, on January 6, 7 and 8. */
async function insertReadings(transaction: Transaction) {
  const aircraftId = await insertAircraftFixture(transaction, { engineSerials: ['PCE-51', null] });
  const tripId = await insertTripFixture(transaction, { aircraftId });
  for (const [day, ittCelsius] of [
    [6, 684],
    [7, 686],
    [8, 688],
  ]) {
    const legId = await insertLegFixture(transaction, { tripId, date: `2027-01-0${day}` });
    const takenAt = Date.UTC(2027, 0, day, 15);
    await insertTrendEntryFixture(transaction, tripId, [{ legId, takenAt, ittCelsius }]);
  }
  await closeTripFixture(transaction, tripId);
  return { aircraftId, tripId };
}

async function openTripExport() {
  const app = await renderApp({
    seed: insertReadings,
    getRoutes: ({ tripId }) => [{ name: 'TripTrends', params: { tripId } }],
  });
  await pressButton('Send trend data');
  return app;
}

function openAircraftExport() {
  return renderApp({
    seed: insertReadings,
    getRoutes: ({ aircraftId }) => [{ name: 'TrendExport', params: { aircraftId } }],
  });
}

async function sendByEmail({ services }: Awaited<ReturnType<typeof openTripExport>>) {
  await pressButton('Send by e-mail');
  await waitFor(() => expect(services.messaging.messages).toHaveLength(1));
  if (Platform.OS === 'android') await pressButton('Yes');
  return services.messaging.messages[0]?.files[0];
}

it('AC-12 exports three readings as three rows with every value', async () => {
  const file = await sendByEmail(await openTripExport());

  expect(file?.text.split('\r\n')).toEqual([
    '\ufeffRegistration,Type,Aircraft serial,Engine position,Engine serial,Date (UTC),Trip,From,To,' +
      'Altitude (ft),OAT (°C),IAS (kt),N1 (%),N2 (%),ITT (°C),Fuel flow (pph),Oil pressure (psi),Oil temp (°C)',
    'N482TS,Citation XLS+,560-6123,1,PCE-51,2027-01-06,2027-001,KTEB,KASE,43000,-56,212,96.4,93.1,684,610,78,84',
    'N482TS,Citation XLS+,560-6123,1,PCE-51,2027-01-07,2027-001,KTEB,KASE,43000,-56,212,96.4,93.1,686,610,78,84',
    'N482TS,Citation XLS+,560-6123,1,PCE-51,2027-01-08,2027-001,KTEB,KASE,43000,-56,212,96.4,93.1,688,610,78,84',
    '',
  ]);
});

it('AC-12 records a Trend send and leaves the trip Closed', async () => {
  const app = await openTripExport();
  await sendByEmail(app);

  expect(await app.read((reader) => getTripSheet(reader, app.seeded.tripId))).toMatchObject({
    status: 'Closed',
    shareEvents: [{ format: 'Trend', channel: 'Email' }],
  });
});

it("AC-12 limits the aircraft's export to the picked dates", async () => {
  const app = await openAircraftExport();
  await pressButton('From: First reading');
  await pickDate('2027-01-07');
  const file = await sendByEmail(app);

  expect(file?.name).toBe('N482TS-2027-01-07-to-2027-01-08-engine-trend.csv');
});

it('AC-12 shows a field error when To is before From', async () => {
  await openAircraftExport();
  await pressButton('From: First reading');
  await pickDate('2027-01-07');
  await pressButton('To: Last reading');
  await pickDate('2027-01-06');

  expect(await screen.findByText('To must not be before From.')).toBeVisible();
});
