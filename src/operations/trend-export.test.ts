import { parse } from 'papaparse';
import { getAircraft, saveAircraftDetails } from '@/database/aircraft';
import type { AircraftDetails } from '@/domain/aircraft';
import type { TrendReading } from '@/domain/trend';
import { OPEN_DATE_BOUNDS, type TrendFilter } from '@/domain/trend-export';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertTrendEntryFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import { createTrendOutgoing } from './trend-export';

async function openAircraft(details: Partial<AircraftDetails> = {}) {
  const context = await openTestContext();
  const { database, services } = context;
  const aircraftId = await database.write((transaction) =>
    insertAircraftFixture(transaction, details),
  );

  /** Inserts a trip with one entry per element of readings. */
  function insertTrip(status: 'Draft' | 'Closed', readings: Partial<TrendReading>[] = [{}]) {
    return database.write(async (transaction) => {
      const tripId = await insertTripFixture(transaction, { aircraftId });
      await insertLegFixture(transaction, { tripId });
      for (const reading of readings) await insertTrendEntryFixture(transaction, tripId, [reading]);
      if (status === 'Closed') await closeTripFixture(transaction, tripId);
      return tripId;
    });
  }

  function updateAircraft(changes: Partial<AircraftDetails>) {
    return database.write(async (transaction) => {
      const aircraft = await getAircraft(transaction, aircraftId);
      await saveAircraftDetails(transaction, aircraftId, { ...aircraft, ...changes });
    });
  }

  function createOutgoing(filter: Partial<TrendFilter> = {}) {
    return createTrendOutgoing(context, { aircraftId, ...OPEN_DATE_BOUNDS, ...filter });
  }

  async function readRows(filter?: Partial<TrendFilter>) {
    const { files } = await createOutgoing(filter);
    const text = await services.files.readText(files[0]?.path ?? '');
    return parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
  }

  return { database, insertTrip, updateAircraft, createOutgoing, readRows };
}

it('exports a blank value as an empty cell and zero as 0', async () => {
  const { insertTrip, readRows } = await openAircraft();
  await insertTrip('Draft', [{ ittCelsius: null, oatTenths: 0 }]);
  expect(await readRows()).toMatchObject([{ 'ITT (°C)': '', 'OAT (°C)': '0' }]);
});

it('exports torque, Np and Ng in place of N1 and N2 for a turboprop', async () => {
  const { insertTrip, readRows } = await openAircraft({ engineKind: 'Turboprop' });
  await insertTrip('Draft', [
    {
      n1Tenths: null,
      n2Tenths: null,
      torqueFootPoundTenths: 19_505,
      npTenths: 17_000,
      ngTenths: 987,
    },
  ]);
  const [row = {}] = await readRows();
  expect(Object.entries(row).slice(11, 16)).toEqual([
    ['IAS (kt)', '212'],
    ['Torque (ft-lb)', '1950.5'],
    ['Np (rpm)', '1700'],
    ['Ng (%)', '98.7'],
    ['ITT (°C)', '688'],
  ]);
});

it('keeps the values that were recorded before the engine kind changed', async () => {
  const { insertTrip, updateAircraft, readRows } = await openAircraft();
  await insertTrip('Draft');
  await updateAircraft({ engineKind: 'Turboprop' });
  expect(await readRows()).toMatchObject([{ 'N1 (%)': '96.4', 'Torque (ft-lb)': '' }]);
});

it('keeps each torque in the column of its own unit after the unit changed', async () => {
  const { insertTrip, updateAircraft, readRows } = await openAircraft({ engineKind: 'Turboprop' });
  await insertTrip('Draft', [{ torqueFootPoundTenths: 19_505 }]);
  await updateAircraft({ torqueUnit: '%' });
  await insertTrip('Draft', [{ torquePercentTenths: 874 }]);
  expect(await readRows()).toMatchObject([
    { 'Torque (ft-lb)': '1950.5', 'Torque (%)': '' },
    { 'Torque (ft-lb)': '', 'Torque (%)': '87.4' },
  ]);
});

it('includes both ends of a UTC date range', async () => {
  const { insertTrip, readRows } = await openAircraft();
  const times = ['01-04T23:59:59', '01-05T00:00:00', '01-06T23:59:59', '01-07T00:00:00'];
  await insertTrip(
    'Draft',
    times.map((time) => ({ takenAt: Date.parse(`2027-${time}Z`) })),
  );
  const rows = await readRows({ firstDate: '2027-01-05', lastDate: '2027-01-06' });
  expect(rows.map((row) => row['Date (UTC)'])).toEqual(['2027-01-05', '2027-01-06']);
});

it('exports only the readings of the given trip', async () => {
  const { insertTrip, readRows } = await openAircraft();
  await insertTrip('Closed');
  const tripId = await insertTrip('Draft');
  expect(await readRows({ tripId })).toMatchObject([{ Trip: '2027-002' }]);
});

it('omits the readings of another aircraft', async () => {
  const { database, insertTrip, readRows } = await openAircraft();
  await insertTrip('Draft');
  await database.write(async (transaction) => {
    const aircraftId = await insertAircraftFixture(transaction, { registration: 'N19KA' });
    await insertTrendEntryFixture(
      transaction,
      await insertTripFixture(transaction, { aircraftId }),
    );
  });
  expect(await readRows()).toMatchObject([{ Trip: '2027-001' }]);
});

it("keeps a closed trip's engine serial after an engine change", async () => {
  const { insertTrip, updateAircraft, readRows } = await openAircraft({
    engineSerials: ['OLD', null],
  });
  await insertTrip('Closed');
  await updateAircraft({ engineSerials: ['NEW', null] });
  await insertTrip('Draft');
  expect((await readRows()).map((row) => row['Engine serial'])).toEqual(['OLD', 'NEW']);
});

it('uses the current engine serial when it was blank at close', async () => {
  const { insertTrip, updateAircraft, readRows } = await openAircraft();
  await insertTrip('Closed');
  await updateAircraft({ engineSerials: ['PCE-1', null] });
  expect(await readRows()).toMatchObject([{ 'Engine serial': 'PCE-1' }]);
});

it('escapes text that would be a formula', async () => {
  const { insertTrip, readRows } = await openAircraft({ type: '=SUM(A1)' });
  await insertTrip('Draft');
  expect(await readRows()).toMatchObject([{ Type: "'=SUM(A1)" }]);
});

it('records one Trend send for each trip that has a row', async () => {
  const { insertTrip, createOutgoing } = await openAircraft();
  const closedTripId = await insertTrip('Closed', [{}, {}]);
  const draftTripId = await insertTrip('Draft');
  await insertTrip('Draft', []);
  expect((await createOutgoing()).records).toMatchObject([
    { tripId: closedTripId, formats: ['Trend'] },
    { tripId: draftTripId, formats: ['Trend'] },
  ]);
});

it('rejects a filter that matches no reading', async () => {
  const { createOutgoing } = await openAircraft();
  await expect(createOutgoing()).rejects.toThrow('There are no trend readings to send.');
});
