import type { Leg } from '@/domain/leg';
import type { TypedReading } from '@/domain/trend-form';
import { insertAircraftFixture, insertLegFixture, insertTripFixture } from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import { saveTypedReadings } from './trend-entries';
import { listIttPoints, listTripReadings } from './trend-readings';

const READING: TypedReading = {
  enginePosition: 1,
  altitudeFeet: null,
  oatTenths: null,
  iasKnots: null,
  n1Tenths: null,
  n2Tenths: null,
  torqueFootPoundTenths: null,
  torquePsiTenths: null,
  torquePercentTenths: null,
  npTenths: null,
  ngTenths: null,
  ittCelsius: 688,
  fuelFlowTenths: null,
  oilPressureTenths: null,
  oilTemperatureCelsius: null,
};

const AIRBORNE = { onMinutes: null, inMinutes: null };

/** A Draft with one leg whose id is "leg". The clock is at 2027-01-10 17:00Z. */
async function openTrip(leg: Partial<Leg> = {}) {
  const { database, services } = await openTestContext();
  const { aircraftId, tripId } = await database.write(async (transaction) => {
    const aircraftId = await insertAircraftFixture(transaction);
    const tripId = await insertTripFixture(transaction, { aircraftId });
    await insertLegFixture(transaction, { id: 'leg', tripId, ...leg });
    return { aircraftId, tripId };
  });

  function saveEntry(
    legId: string | null = 'leg',
    entryId = 'entry',
    ittCelsius: number | null = 688,
  ) {
    return database.write((transaction) =>
      saveTypedReadings(transaction, { entryId, tripId, legId }, [{ ...READING, ittCelsius }]),
    );
  }

  function saveLegFixture(overrides: Partial<Leg>) {
    return database.write((transaction) => insertLegFixture(transaction, { tripId, ...overrides }));
  }

  async function listTimes() {
    const readings = await database.read((reader) => listTripReadings(reader, tripId));
    return readings.map(({ takenAt }) => new Date(takenAt).toISOString().slice(0, 16));
  }

  async function listIttValues(limit: number) {
    const filter = { aircraftId, enginePosition: 1, limit };
    const points = await database.read((reader) => listIttPoints(reader, filter));
    return points.map((point) => point.ittCelsius);
  }

  return { clock: services.clock, saveEntry, saveLegFixture, listTimes, listIttValues };
}

it.each<[string, Partial<Leg>, string]>([
  ['in progress', { date: '2027-01-10', ...AIRBORNE }, '2027-01-10T17:00'],
  [
    'in progress since yesterday',
    { date: '2027-01-09', outMinutes: 1390, offMinutes: 1400, ...AIRBORNE },
    '2027-01-10T17:00',
  ],
  ['flown two days ago', {}, '2027-01-08T14:45'],
  ['left without an On time two days ago', AIRBORNE, '2027-01-08T14:00'],
  [
    'flown across midnight',
    { offMinutes: 1400, onMinutes: 1700, inMinutes: 1705 },
    '2027-01-08T23:59',
  ],
  ['without times', { outMinutes: null, offMinutes: null, ...AIRBORNE }, '2027-01-08T12:00'],
])('sets takenAt for a leg %s', async (_description, leg, expectedTime) => {
  const { saveEntry, listTimes } = await openTrip(leg);
  await saveEntry();
  expect(await listTimes()).toEqual([expectedTime]);
});

it('sets takenAt to now without a leg', async () => {
  const { saveEntry, listTimes } = await openTrip();
  await saveEntry(null);
  expect(await listTimes()).toEqual(['2027-01-10T17:00']);
});

it('keeps takenAt when the entry is edited later', async () => {
  const { clock, saveEntry, listTimes } = await openTrip({ date: '2027-01-10', ...AIRBORNE });
  await saveEntry();
  clock.now += 3_600_000;
  await saveEntry();
  expect(await listTimes()).toEqual(['2027-01-10T17:00']);
});

it('moves takenAt when another leg is picked', async () => {
  const { saveEntry, saveLegFixture, listTimes } = await openTrip();
  await saveEntry();
  await saveEntry(await saveLegFixture({ date: '2027-01-09' }));
  expect(await listTimes()).toEqual(['2027-01-09T14:45']);
});

it("moves takenAt when the leg's date is corrected", async () => {
  const { saveEntry, saveLegFixture, listTimes } = await openTrip();
  await saveEntry();
  await saveLegFixture({ id: 'leg', date: '2027-01-05' });
  expect(await listTimes()).toEqual(['2027-01-05T14:45']);
});

it('keeps takenAt when the leg in progress is completed', async () => {
  const { saveEntry, saveLegFixture, listTimes } = await openTrip({
    date: '2027-01-10',
    ...AIRBORNE,
  });
  await saveEntry();
  await saveLegFixture({ id: 'leg', date: '2027-01-10', onMinutes: 1100, inMinutes: 1105 });
  expect(await listTimes()).toEqual(['2027-01-10T17:00']);
});

it('lists the latest ITT values in the order in which they were typed', async () => {
  const { saveEntry, listIttValues } = await openTrip();
  await saveEntry('leg', 'c', 670);
  await saveEntry('leg', 'b', 680);
  await saveEntry('leg', 'a', 690);
  expect(await listIttValues(2)).toEqual([680, 690]);
});

it('omits a reading without ITT from the chart', async () => {
  const { saveEntry, listIttValues } = await openTrip();
  await saveEntry('leg', 'entry', null);
  expect(await listIttValues(10)).toEqual([]);
});
