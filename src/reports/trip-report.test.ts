import { saveAircraftDetails } from '@/database/aircraft';
import { markItemsDone, saveChecklistItem } from '@/database/checklists';
import { savePassenger, savePilot } from '@/database/people';
import { saveBeginCounters } from '@/database/trip-counters';
import { getTripSheet } from '@/database/trip-sheet';
import type { ExpenseInput } from '@/domain/expense';
import type { TripSheet } from '@/domain/trip';
import {
  closeTripFixture,
  insertAircraftFixture,
  insertExpenseFixture,
  insertLegFixture,
  insertPassengerFixture,
  insertPilotFixture,
  insertSquawkFixture,
  insertTrendEntryFixture,
  insertTripFixture,
} from '../../dev/fixtures';
import {
  type ClosedTripOptions,
  getReportText,
  insertClosedTripFixture,
} from '../../test/report-fixtures';
import { openTestContext } from '../../test/test-services';
import { getPageLayout } from './page-layout';
import { formatTripCsv } from './trip-csv';
import { renderTripReport } from './trip-report';

const SETTINGS = { page: getPageLayout('US'), hasCssMargins: true };

async function createSheet(options: ClosedTripOptions = {}) {
  const { database } = await openTestContext();
  return database.write(async (transaction) =>
    getTripSheet(transaction, (await insertClosedTripFixture(transaction, options)).tripId),
  );
}

function createSheetWithExpenses(expenses: Partial<ExpenseInput>[]) {
  return createSheet({
    beforeClose: async (transaction, { tripId }) => {
      for (const expense of expenses)
        await insertExpenseFixture(transaction, { tripId, ...expense });
    },
  });
}

function renderHtml(sheet: TripSheet, includesTrend = true) {
  return renderTripReport(sheet, { includesReceipts: true, includesTrend }, SETTINGS);
}

function renderText(sheet: TripSheet, includesTrend = true) {
  return getReportText(renderHtml(sheet, includesTrend));
}

describe('legs', () => {
  test('totals the rounded times, so that the column adds up', async () => {
    const leg = { outMinutes: 600, offMinutes: 600, onMinutes: 620, inMinutes: 620 };
    expect(renderText(await createSheet({ legs: [leg, leg, leg] }))).toContain('Total 0.9 0.9');
  });

  test('marks a time on the next day', async () => {
    const leg = { outMinutes: 1328, offMinutes: 1340, onMinutes: 1625, inMinutes: 1632 };
    expect(renderText(await createSheet({ legs: [leg] }))).toContain('22:20 03:05 +1 03:12 +1');
  });

  test('totals fuel per unit', async () => {
    const legs = (['gal', 'L', 'gal'] as const).map((unit) => ({
      fuelUplift: { quantityTenths: 5400, unit },
    }));
    expect(renderText(await createSheet({ legs }))).toContain('Total 4.5 5.4 1,080 gal 540 L');
  });

  test('leaves out the columns that no leg uses', async () => {
    expect(renderText(await createSheet())).not.toMatch(/Uplift|Remaining|Landings|Oil|Operation/);
  });

  test('shows landings and oil when a leg uses them', async () => {
    const sheet = await createSheet({ legs: [{ landings: 3, oilAddedTenths: [null, 15] }] });
    expect(renderText(sheet)).toContain(
      'Route Landings Engine cycles Oil, eng 2 1 KTEB → KASE 3 1 1.5 qt',
    );
  });

  test('repeats the header row in each block of a long table', async () => {
    const sheet = await createSheet({ legs: Array(30).fill({}) });
    expect(renderText(sheet).match(/# Date From To/g)).toHaveLength(3);
  });

  test('names a set of passengers once for all its legs', async () => {
    const sheet = await createSheet({
      beforeClose: async (transaction, { tripId }) => {
        const passengerIds = [await insertPassengerFixture(transaction, 'Inés 羽田')];
        await insertLegFixture(transaction, { tripId, passengerIds });
        await insertLegFixture(transaction, { tripId, passengerIds });
      },
    });
    expect(renderText(sheet)).toContain('Legs 2, 3: Inés 羽田.');
  });
});

describe('counters', () => {
  test('shows begin, trip and ending values', async () => {
    expect(renderText(await createSheet())).toContain('Airframe 1,200.0 1.5 1,201.5 900 1 901');
  });

  test('states the difference of overridden begin values', async () => {
    const sheet = await createSheet({
      beforeClose: (transaction, { tripId }) =>
        saveBeginCounters(transaction, tripId, [
          { component: 'airframe', hourTenths: 12_123, cycles: 900 },
        ]),
    });
    expect(renderText(sheet)).toContain('Begin values overridden: Airframe +12.3 h');
  });

  test('states corrections of the ending values, and the APU reading is not one', async () => {
    const corrections: TripSheet['corrections'] = [
      { component: 'engine1', hourTenths: 2, cycles: 0 },
      { component: 'apu', hourTenths: 14, cycles: 2 },
    ];
    expect(renderText({ ...(await createSheet()), corrections })).toContain(
      'Ending values corrected: Engine 1 +0.2 h Squawks',
    );
  });
});

describe('expenses', () => {
  const mixedExpenses = [
    { amountMinorUnits: 90_000 },
    { amountMinorUnits: 10_000, typeId: 'hotel', paymentTypeId: 'personal-card' },
    { amountMinorUnits: 1500, currency: 'JPY' },
    { amountMinorUnits: 12_345, currency: 'KWD' },
  ];

  test('totals each currency with its own decimals', async () => {
    expect(renderText(await createSheetWithExpenses(mixedExpenses))).toContain(
      'Total 1,000.00 USD 12.345 KWD 1,500 JPY',
    );
  });

  test('splits a currency by category and payment type, with the amount due', async () => {
    expect(renderText(await createSheetWithExpenses(mixedExpenses))).toContain(
      'By category USD Aircraft 900.00 Pilot 100.00 ' +
        'By payment type USD Company card 900.00 Personal card 100.00 ' +
        'Total USD All expenses 1,000.00 Due to pilot 100.00',
    );
  });

  test('subtracts an earlier payment from the amount due', async () => {
    const payments = [{ id: 'p', date: '2027-01-09', currency: 'USD', amountMinorUnits: 6000 }];
    expect(renderText({ ...(await createSheetWithExpenses(mixedExpenses)), payments })).toContain(
      'Due to pilot 100.00 Already paid 60.00 Still owed 40.00',
    );
  });

  test('shows a rate that is finer than a cent in full', async () => {
    const mileage = { quantityHundredths: 8400, rateThousandths: 725, amountMinorUnits: 6090 };
    const sheet = await createSheetWithExpenses([{ typeId: 'mileage', ...mileage }]);
    expect(renderText(sheet)).toContain('84 miles × $0.725');
  });
});

test('notes a close with an open checklist', async () => {
  const sheet = await createSheet({
    beforeClose: async (transaction, { tripId, aircraftId }) => {
      await saveChecklistItem(transaction, aircraftId, { id: 'pins', text: 'Gear pins' });
      await saveChecklistItem(transaction, aircraftId, { id: 'covers', text: 'Engine covers' });
      await markItemsDone(transaction, tripId, ['pins']);
    },
  });
  expect(renderText(sheet)).toContain(
    'Closed with open checklist: 1 of 2 done Open: Engine covers',
  );
});

describe('trend section', () => {
  function createTrendSheet(engineKind: 'Jet' | 'Turboprop') {
    const turbopropReading = {
      n1Tenths: null,
      n2Tenths: null,
      torqueFootPoundTenths: 21_500,
      ngTenths: 984,
    };
    return createSheet({
      aircraft: { engineKind },
      beforeClose: (transaction, { tripId }) =>
        insertTrendEntryFixture(transaction, tripId, [
          engineKind === 'Jet' ? {} : turbopropReading,
        ]),
    });
  }

  test("shows a jet's values", async () => {
    expect(renderText(await createTrendSheet('Jet'))).toContain(
      'Jan 10 1 43,000 -56.0 212 96.4 93.1 688 610.0 78.0 84',
    );
  });

  test('shows torque and Ng for a turboprop', async () => {
    expect(renderText(await createTrendSheet('Turboprop'))).toContain('IAS kt Torque ft-lb Ng %');
  });

  test('is left out when it is switched off', async () => {
    expect(renderText(await createTrendSheet('Jet'), false)).not.toContain('Engine trend');
  });
});

test('escapes every text that the pilot typed', async () => {
  const text = '<u>"Jet" & Co</u>';
  const sheet = await createSheet({
    aircraft: { registration: text, type: text, serial: text, operator: text },
    legs: [{ remarks: text }],
    beforeClose: async (transaction, ids) => {
      await insertExpenseFixture(transaction, { tripId: ids.tripId, vendor: text, note: text });
      await insertSquawkFixture(transaction, { ...ids, system: text, description: text });
      await saveChecklistItem(transaction, ids.aircraftId, { id: 'item', text });
    },
  });
  const html = renderHtml({ ...sheet, tripNumber: text, client: text, picName: text });

  expect(html).toContain('&lt;u&gt;&quot;Jet&quot; &amp; Co&lt;/u&gt;');
  expect(html).not.toContain('<u>');
});

test('sets no CSS page margin when the printer applies its own', async () => {
  const options = { includesReceipts: true, includesTrend: true };
  const html = renderTripReport(await createSheet(), options, {
    ...SETTINGS,
    hasCssMargins: false,
  });
  expect(html).not.toContain('@page');
});

test("a past trip's files are identical after changes in Library", async () => {
  const { database } = await openTestContext();
  const { tripId, aircraftId, passengerId, picId } = await database.write(async (transaction) => {
    const aircraftId = await insertAircraftFixture(transaction);
    const picId = await insertPilotFixture(transaction, 'Sam Okafor');
    const passengerId = await insertPassengerFixture(transaction, 'Dana Whitlock');
    const tripId = await insertTripFixture(transaction, { aircraftId, picId });
    await insertLegFixture(transaction, { tripId, passengerIds: [passengerId] });
    await saveChecklistItem(transaction, aircraftId, { id: 'pins', text: 'Gear pins' });
    await closeTripFixture(transaction, tripId);
    return { tripId, aircraftId, passengerId, picId };
  });
  const before = await database.read((reader) => getTripSheet(reader, tripId));

  const after = await database.write(async (transaction) => {
    await saveAircraftDetails(transaction, aircraftId, { ...before.aircraft, operator: 'Other' });
    await savePassenger(transaction, {
      id: passengerId,
      name: 'Dana Lund',
      company: null,
      notes: null,
    });
    await savePilot(transaction, {
      id: picId,
      name: 'S. O.',
      certificateNumber: null,
      role: 'PIC',
    });
    await saveChecklistItem(transaction, aircraftId, { id: 'pins', text: 'Chocks' });
    await saveChecklistItem(transaction, aircraftId, { id: 'covers', text: 'Covers' });
    return getTripSheet(transaction, tripId);
  });

  expect(renderText(before)).toMatch(/Northfield Aviation.*Sam Okafor.*Dana Whitlock.*Gear pins/);
  expect([renderHtml(after), formatTripCsv(after)]).toEqual([
    renderHtml(before),
    formatTripCsv(before),
  ]);
});
