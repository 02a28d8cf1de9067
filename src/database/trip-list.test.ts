import type { ExpenseInput } from '@/domain/expense';
import type { Leg } from '@/domain/leg';
import {
  insertAircraftFixture,
  insertExpenseFixture,
  insertLegFixture,
  insertSquawkFixture,
} from '../../dev/fixtures';
import { openTripStore, type TripStore } from '../../test/trip-store';
import { getAircraft, saveAircraftDetails } from './aircraft';
import { saveDraft } from './form-drafts';
import { listTrips, type TripFilter } from './trip-list';
import { deletePayments, markTripPaid } from './trip-payments';
import { getOwedSummary, getTripsSummary } from './trip-summary';

let store: TripStore;
let tripId: string;

beforeEach(async () => {
  store = await openTripStore();
  tripId = await store.insertDraft(90, { client: 'Carreño 100% Air' });
});

async function readTrips(filter: TripFilter = {}) {
  return (await store.read((reader) => listTrips(reader, filter, null))).items;
}

async function readTripNumbers(filter: TripFilter) {
  return (await readTrips(filter)).map((trip) => trip.tripNumber);
}

function insertExpense(amountMinorUnits: number, overrides: Partial<ExpenseInput> = {}) {
  const expense = { tripId, paymentTypeId: 'personal-card', amountMinorUnits, ...overrides };
  return store.write((transaction) => insertExpenseFixture(transaction, expense));
}

function insertLeg(overrides: Partial<Leg>) {
  return store.write((transaction) => insertLegFixture(transaction, { tripId, ...overrides }));
}

describe('listTrips', () => {
  it('gives the route, dates and flight time of the legs', async () => {
    const times = { outMinutes: 1328, offMinutes: 1340, onMinutes: 1625, inMinutes: null };
    await insertLeg({ fromAirport: 'KASE', toAirport: 'KTEB', ...times });

    expect(await readTrips()).toMatchObject([
      {
        route: 'KTEB → KASE → KTEB',
        dateRange: ['2027-01-08', '2027-01-09'],
        flightHourTenths: 63,
      },
    ]);
  });

  it('gives one expense total per currency', async () => {
    await insertExpense(10_000);
    await insertExpense(90_000, { paymentTypeId: 'company-card' });
    await insertExpense(8600, { currency: 'EUR' });

    expect((await readTrips())[0]?.amounts).toEqual([
      { currency: 'USD', amountMinorUnits: 100_000 },
      { currency: 'EUR', amountMinorUnits: 8600 },
    ]);
  });

  it('gives a closed trip the registration that it closed with', async () => {
    await store.closeTrip(tripId);
    await store.insertDraft();
    await store.write(async (transaction) => {
      const aircraft = await getAircraft(transaction, store.aircraftId);
      await saveAircraftDetails(transaction, aircraft.id, { ...aircraft, registration: 'N1X' });
    });

    expect((await readTrips()).map((trip) => trip.registration)).toEqual(['N1X', 'N482TS']);
  });

  it('marks a trip that has a form draft', async () => {
    await store.insertDraft();
    await store.write((transaction) =>
      saveDraft(transaction, { kind: 'leg', recordId: 'leg', parentId: tripId, title: '' }, {}),
    );

    expect((await readTrips()).map((trip) => trip.hasUnfinishedEntries)).toEqual([false, true]);
  });

  it('filters by status', async () => {
    await store.closeTrip(await store.insertDraft());

    expect(await readTripNumbers({ status: 'Closed' })).toEqual(['2027-002']);
  });

  it('continues on the second page without a gap', async () => {
    for (let index = 0; index < 51; index += 1) await store.insertDraft();
    const { nextCursor } = await store.read((reader) => listTrips(reader, {}, null));

    expect(await store.read((reader) => listTrips(reader, {}, nextCursor))).toMatchObject({
      items: [{ tripNumber: '2027-002' }, { tripNumber: '2027-001' }],
      nextCursor: null,
    });
  });

  it.each([
    ['n482', ['2027-001']],
    ['g-lfpx', ['2027-002']],
    ['GLFPX', ['2027-002']],
    ['eglf', ['2027-002']],
    ['kteb', ['2027-002', '2027-001']],
    ['CARRENO', ['2027-001']],
    ['027-002', ['2027-002']],
    ['kteb carreño', ['2027-001']],
    ['%', ['2027-001']],
    ['_', []],
    ["o'hare", []],
  ])('searches for %s', async (search, expectedNumbers) => {
    const aircraftId = await store.write((transaction) =>
      insertAircraftFixture(transaction, { registration: 'G-LFPX' }),
    );
    await insertLeg({ tripId: await store.insertDraft(90, { aircraftId }), toAirport: 'EGLF' });

    expect(await readTripNumbers({ search })).toEqual(expectedNumbers);
  });
});

describe('what is owed', () => {
  function markPaid() {
    return store.write((transaction) => markTripPaid(transaction, tripId));
  }

  async function readOwedTotals() {
    return (await store.read(getOwedSummary)).owedTotals;
  }

  it('is 100 for 100 on a personal card and 900 on the company card', async () => {
    await insertExpense(10_000);
    await insertExpense(90_000, { paymentTypeId: 'company-card' });
    await store.closeTrip(tripId);

    expect(await readOwedTotals()).toEqual([{ currency: 'USD', amountMinorUnits: 10_000 }]);
  });

  it('excludes Drafts and Unassigned expenses', async () => {
    await insertExpense(10_000);
    await insertExpense(10_000, { tripId: null });

    expect(await readOwedTotals()).toEqual([]);
  });

  it('counts a trip with two currencies once', async () => {
    await insertExpense(10_000);
    await insertExpense(8600, { currency: 'EUR' });
    await store.closeTrip(tripId);

    expect((await store.read(getOwedSummary)).owedTripCount).toBe(1);
  });

  it('is stored per currency, with the date, when the trip is marked paid', async () => {
    await insertExpense(10_000);
    await insertExpense(8600, { currency: 'EUR' });
    await store.closeTrip(tripId);
    // The payment date is the device's, so the clock is set to a local time.
    store.services.clock.now = new Date(2027, 0, 10, 23, 30).getTime();
    await markPaid();

    expect((await store.getSheet(tripId)).payments).toMatchObject([
      { date: '2027-01-10', currency: 'USD', amountMinorUnits: 10_000 },
      { date: '2027-01-10', currency: 'EUR', amountMinorUnits: 8600 },
    ]);
  });

  it('is not paid twice', async () => {
    await insertExpense(10_000);
    await store.closeTrip(tripId);
    await markPaid();

    expect(await markPaid()).toEqual([]);
  });

  it('is the late receipt of a paid trip', async () => {
    await insertExpense(10_000);
    await store.closeTrip(tripId);
    await markPaid();
    await insertExpense(3840);

    expect(await readTrips({ isOwed: true })).toMatchObject([
      { amounts: [{ currency: 'USD', amountMinorUnits: 3840 }] },
    ]);
  });

  it('leaves a paid trip out of the list', async () => {
    await insertExpense(10_000);
    await store.closeTrip(tripId);
    await markPaid();

    expect(await readTrips({ isOwed: true })).toEqual([]);
  });

  it('returns when the payment is undone', async () => {
    await insertExpense(10_000);
    await store.closeTrip(tripId);
    const payments = await markPaid();
    await store.write((transaction) => deletePayments(transaction, payments));

    expect(await readOwedTotals()).toEqual([{ currency: 'USD', amountMinorUnits: 10_000 }]);
  });

  it("is not reduced by another trip's overpayment", async () => {
    await insertExpense(10_000, { id: 'hotel' });
    await store.closeTrip(tripId);
    await markPaid();
    await insertExpense(4000, { id: 'hotel' });
    const otherTripId = await store.insertDraft();
    await insertExpense(7000, { tripId: otherTripId });
    await store.closeTrip(otherTripId);

    expect(await readOwedTotals()).toEqual([{ currency: 'USD', amountMinorUnits: 7000 }]);
  });
});

describe('getTripsSummary', () => {
  function readSummary() {
    return store.read((reader) => getTripsSummary(reader, store.services.clock.now));
  }

  it('totals the legs of the UTC month only', async () => {
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
      await insertLeg({ date });
    }

    expect(await readSummary()).toMatchObject({ flightHourTenths: 45, legCount: 3 });
  });

  it('counts open squawks only', async () => {
    for (const status of ['Open', 'Closed'] as const) {
      await store.write((transaction) =>
        insertSquawkFixture(transaction, { aircraftId: store.aircraftId, tripId, status }),
      );
    }

    expect((await readSummary()).openSquawkCount).toBe(1);
  });
});
