import { markItemsDone } from '@/database/checklists';
import type { Transaction } from '@/database/database';
import { recordSend } from '@/database/share-events';
import { getTrip } from '@/database/trips';
import { getUtcDate, getUtcInstant, type Instant } from '@/domain/dates';
import type { ExpenseInput } from '@/domain/expense';
import type { Leg } from '@/domain/leg';
import type { AppContext } from '@/operations/app-context';
import { savePhoto } from '@/operations/save-photo';
import type { ImageFile } from '@/services/image-processor';
import {
  closeTripFixture,
  insertExpenseFixture,
  insertLegFixture,
  insertSquawkFixture,
  insertTrendEntryFixture,
  insertTripFixture,
} from '../fixtures';
import type { SampleImageName } from './sample-images';
import { insertSampleLibrary, type SampleLibrary } from './sample-library';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

type Sample = {
  transaction: Transaction;
  library: SampleLibrary;
  receipts: { expenseId: string; imageName: SampleImageName }[];
};

/** durations is the minutes from Out to Off, On and In. A shorter list is a leg in progress. */
function describeFlight(route: string, outAt: Instant, durations: number[]): Partial<Leg> {
  const [fromAirport, toAirport] = route.split('-');
  const date = getUtcDate(outAt);
  const outMinutes = Math.floor((outAt - getUtcInstant(date, 0)) / MINUTE_MS);
  const [offMinutes = null, onMinutes = null, inMinutes = null] = durations.map(
    (minutes) => outMinutes + minutes,
  );
  return { fromAirport, toAirport, date, outMinutes, offMinutes, onMinutes, inMinutes };
}

function getPastInstant({ transaction }: Sample, dayCount: number, minutes: number): Instant {
  return getUtcInstant(getUtcDate(transaction.now - dayCount * DAY_MS), minutes);
}

async function insertExpenses(
  sample: Sample,
  common: Partial<ExpenseInput>,
  expenses: (Partial<ExpenseInput> & { imageName?: SampleImageName })[],
): Promise<void> {
  for (const { imageName, ...expense } of expenses) {
    const isPaperKept = imageName ? false : null;
    const input = { isPaperKept, ...common, ...expense };
    const expenseId = await insertExpenseFixture(sample.transaction, input);
    if (imageName) sample.receipts.push({ expenseId, imageName });
  }
}

function describeDayRate(dayCount: number): Partial<ExpenseInput> {
  return {
    typeId: 'day-rate',
    paymentTypeId: 'bill-to-client',
    vendor: null,
    quantityHundredths: dayCount * 100,
    rateThousandths: 1_500_000,
    amountMinorUnits: dayCount * 150_000,
  };
}

async function insertSentTrip(sample: Sample): Promise<void> {
  const { transaction, library } = sample;
  const tripId = await insertTripFixture(transaction, {
    aircraftId: library.jetId,
    picId: library.ownPilotId,
    sicId: library.otherPilotId,
    client: 'Lund Design',
  });
  const flights = [
    { route: 'KBED-KMDW', outAt: getPastInstant(sample, 8, 790), itts: [675, 677, 674, 679] },
    { route: 'KMDW-KAPF', outAt: getPastInstant(sample, 7, 930), itts: [678, 681, 680, 684] },
  ];
  for (const { route, outAt, itts } of flights) {
    const legId = await insertLegFixture(transaction, {
      tripId,
      ...describeFlight(route, outAt, [11, 149, 156]),
      fuelUplift: { quantityTenths: 4100, unit: 'gal' },
      passengerIds: library.passengerIds.slice(3),
    });
    for (const [index, ittCelsius] of itts.entries()) {
      const takenAt = outAt + (40 + index * 25) * MINUTE_MS;
      await insertTrendEntryFixture(transaction, tripId, [
        { legId, takenAt, ittCelsius },
        { legId, takenAt, ittCelsius: ittCelsius + 6, n2Tenths: 934 },
      ]);
    }
  }
  await insertExpenses(sample, { tripId, date: getUtcDate(getPastInstant(sample, 7, 0)) }, [
    describeDayRate(2),
  ]);
  const closing = { ...transaction, now: getPastInstant(sample, 7, 1150) };
  await markItemsDone(closing, tripId, library.checklistItemIds);
  await closeTripFixture(closing, tripId);
  const { revision } = await getTrip(transaction, tripId);
  await recordSend(closing, { tripId, revision, formats: ['PDF', 'Sheet'], channel: 'Email' });
}

async function insertClosedTrip(sample: Sample): Promise<void> {
  const { transaction, library } = sample;
  const tripId = await insertTripFixture(transaction, {
    aircraftId: library.turbopropId,
    picId: library.ownPilotId,
    client: 'Reyes family',
  });
  const passengerIds = library.passengerIds.slice(2);
  for (const flight of [
    describeFlight('KFXE-TNCM', getPastInstant(sample, 6, 845), [9, 249, 254]),
    describeFlight('TNCM-KFXE', getPastInstant(sample, 4, 1010), [12, 246, 253]),
  ]) {
    await insertLegFixture(transaction, { tripId, passengerIds, ...flight });
  }
  const date = getUtcDate(getPastInstant(sample, 5, 0));
  await insertExpenses(sample, { tripId, date, paymentTypeId: 'personal-card' }, [
    { typeId: 'hotel', vendor: 'Harbor Inn', amountMinorUnits: 61_210, imageName: 'hotel' },
    {
      typeId: 'catering',
      vendor: 'Chez Marigot',
      amountMinorUnits: 8600,
      currency: 'EUR',
      imageName: 'catering',
    },
    describeDayRate(3),
  ]);
  await closeTripFixture({ ...transaction, now: getPastInstant(sample, 4, 1300) }, tripId);
}

async function insertTripInFlight(sample: Sample): Promise<void> {
  const { transaction, library } = sample;
  const { now } = transaction;
  const tripId = await insertTripFixture(transaction, {
    aircraftId: library.jetId,
    picId: library.ownPilotId,
    sicId: library.otherPilotId,
    client: 'Whitlock Partners',
  });
  const legId = await insertLegFixture(transaction, {
    tripId,
    ...describeFlight('KTEB-KASE', now - 657 * MINUTE_MS, [13, 277, 284]),
    fuelUplift: { quantityTenths: 5400, unit: 'gal' },
    fuelRemaining: { quantityTenths: 13_500, unit: 'lb' },
    passengerIds: library.passengerIds,
  });
  for (const flight of [
    describeFlight('KASE-KVNY', now - 292 * MINUTE_MS, [11, 113, 118]),
    describeFlight('KVNY-KTEB', now - 114 * MINUTE_MS, [12]),
  ]) {
    const passengerIds = library.passengerIds.slice(0, 2);
    await insertLegFixture(transaction, { tripId, passengerIds, ...flight });
  }
  const takenAt = now - 540 * MINUTE_MS;
  await insertTrendEntryFixture(transaction, tripId, [
    { legId, takenAt },
    { legId, takenAt, ittCelsius: 691, n2Tenths: 935 },
  ]);
  await insertSquawkFixture(transaction, { tripId, aircraftId: library.jetId });
  await insertExpenses(sample, { tripId, date: getUtcDate(takenAt) }, [
    { imageName: 'fuel' },
    {
      typeId: 'handling',
      vendor: 'Valley Jet Center',
      amountMinorUnits: 24_500,
      imageName: 'handling',
    },
    { typeId: 'meals', paymentTypeId: 'personal-card', vendor: null, amountMinorUnits: 6355 },
    describeDayRate(1),
  ]);
}

/** One pilot's last nine days: a Sent trip, a Closed trip, and a Draft that is airborne now. */
export async function insertSampleData(
  context: AppContext,
  loadImage: (name: SampleImageName) => Promise<ImageFile>,
): Promise<void> {
  const receipts: Sample['receipts'] = [];
  await context.database.write(async (transaction) => {
    const library = await insertSampleLibrary({
      ...transaction,
      now: transaction.now - 9 * DAY_MS,
    });
    const sample = { transaction, library, receipts };
    await insertSentTrip(sample);
    await insertClosedTrip(sample);
    await insertTripInFlight(sample);
    await insertExpenses(sample, { date: getUtcDate(transaction.now - 3 * DAY_MS) }, [
      {
        typeId: 'ground-transport',
        paymentTypeId: 'cash',
        vendor: 'City Cab',
        amountMinorUnits: 3840,
        imageName: 'taxi',
      },
    ]);
  });
  for (const { expenseId, imageName } of receipts) {
    await savePhoto(context, { kind: 'expense', id: expenseId }, await loadImage(imageName));
  }
}
