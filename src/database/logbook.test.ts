import type { Leg } from '@/domain/leg';
import { describeOmission, type LogbookFilter, type Seat } from '@/domain/logbook';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertLegFixture,
  insertPassengerFixture,
  insertPilotFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import { openTestContext } from '../../test/test-services';
import type { Reader } from './database';
import { getLogbookTotals, listLogbookEntries, listOmittedLegs } from './logbook';

const JANUARY = { firstDate: '2027-01-01', lastDate: '2027-01-31' };

async function openLogbook() {
  const { database } = await openTestContext();
  const ids = await database.write(async (transaction) => ({
    aircraftId: await insertAircraftFixture(transaction),
    pilotId: await insertPilotFixture(transaction, 'Sam Okafor'),
    otherPilotId: await insertPilotFixture(transaction, 'Ana Ruiz'),
    passengerId: await insertPassengerFixture(transaction, 'Inés Carreño'),
  }));
  const { aircraftId, pilotId, otherPilotId } = ids;

  function insertTrip(seat: Seat | null, legs: Partial<Leg>[]) {
    return database.write(async (transaction) => {
      const tripId = await insertTripFixture(transaction, {
        aircraftId,
        picId: seat === 'PIC' ? pilotId : otherPilotId,
        sicId: seat && (seat === 'SIC' ? pilotId : otherPilotId),
      });
      for (const leg of legs) await insertLegFixture(transaction, { tripId, ...leg });
      return tripId;
    });
  }

  function readLogbook<Result>(
    read: (reader: Reader, filter: LogbookFilter) => Promise<Result>,
    scope: LogbookFilter['scope'] = JANUARY,
  ) {
    return database.read((reader) => read(reader, { pilotId, scope }));
  }

  return { database, ...ids, insertTrip, readLogbook };
}

it('totals rounded block time by seat and counts the omitted legs', async () => {
  const { insertTrip, readLogbook } = await openLogbook();
  const twentyMinutes = { outMinutes: 600, offMinutes: 605, onMinutes: 615, inMinutes: 620 };
  await insertTrip('PIC', [twentyMinutes, twentyMinutes, twentyMinutes, { inMinutes: null }]);
  await insertTrip('SIC', [{}]);
  await insertTrip(null, [{}]);

  expect(await readLogbook(getLogbookTotals)).toEqual({
    legCount: 4,
    omittedLegCount: 2,
    picHourTenths: 9,
    sicHourTenths: 18,
  });
});

it('includes both end dates of a range, in date order', async () => {
  const { insertTrip, readLogbook } = await openLogbook();
  const dates = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'];
  await insertTrip(
    'PIC',
    dates.map((date) => ({ date })),
  );

  const entries = await readLogbook(listLogbookEntries);
  expect(entries.map(({ date }) => date)).toEqual(['2027-01-01', '2027-01-31']);
});

it('limits a trip scope to that trip', async () => {
  const { insertTrip, readLogbook } = await openLogbook();
  await insertTrip('PIC', [{}]);
  const tripId = await insertTrip('SIC', [{}]);

  expect(await readLogbook(listLogbookEntries, { tripId })).toMatchObject([{ seat: 'SIC' }]);
});

it('gives the reason for each omitted leg', async () => {
  const { insertTrip, readLogbook } = await openLogbook();
  await insertTrip('PIC', [
    {},
    { outMinutes: null },
    { inMinutes: null },
    { outMinutes: null, inMinutes: null },
  ]);
  await insertTrip(null, [{}]);

  const page = await readLogbook((reader, filter) => listOmittedLegs(reader, filter, null));
  expect(page.items.map(describeOmission)).toEqual([
    'No Out time',
    'No In time',
    'No Out or In time',
    "You aren't its PIC or SIC",
  ]);
});

it('continues the omitted legs of one date on the next page', async () => {
  const { insertTrip, readLogbook } = await openLogbook();
  await insertTrip('PIC', Array<Partial<Leg>>(52).fill({ inMinutes: null }));

  const page = await readLogbook(async (reader, filter) => {
    const { nextCursor } = await listOmittedLegs(reader, filter, null);
    return listOmittedLegs(reader, filter, nextCursor);
  });
  expect(page.items.map(({ position }) => position)).toEqual([51, 52]);
});

describe('after Library records are renamed', () => {
  async function readRenamedEntries({ isClosed }: { isClosed: boolean }) {
    const { database, passengerId, insertTrip, readLogbook } = await openLogbook();
    const tripId = await insertTrip('PIC', [{ passengerIds: [passengerId] }]);
    await database.write(async (transaction) => {
      if (isClosed) await closeTripFixture(transaction, tripId);
      await transaction.runScript(`UPDATE aircraft SET registration = 'N1NEW', type = 'New';
        UPDATE pilots SET name = 'New'; UPDATE passengers SET name = 'New'`);
    });
    return readLogbook(listLogbookEntries);
  }

  it('gives the values at close for a closed trip', async () => {
    expect(await readRenamedEntries({ isClosed: true })).toMatchObject([
      {
        registration: 'N482TS',
        aircraftType: 'Citation XLS+',
        picName: 'Sam Okafor',
        sicName: 'Ana Ruiz',
        passengerNames: ['Inés Carreño'],
      },
    ]);
  });

  it('gives the current values for a Draft', async () => {
    expect(await readRenamedEntries({ isClosed: false })).toMatchObject([
      { registration: 'N1NEW', picName: 'New', passengerNames: ['New'] },
    ]);
  });
});
