import { saveAircraftDetails, saveTypedCounters } from '@/database/aircraft';
import type { Transaction } from '@/database/database';
import { saveExpense } from '@/database/expenses';
import { saveLeg } from '@/database/legs';
import { savePassenger, savePilot } from '@/database/people';
import { saveSquawk, type SquawkInput } from '@/database/squawks';
import { saveTrendEntry } from '@/database/trend-readings';
import { closeTrip } from '@/database/trip-lifecycle';
import { getNextTripNumber } from '@/database/trip-numbers';
import { saveTripHeader } from '@/database/trips';
import type { AircraftDetails } from '@/domain/aircraft';
import { type Counter, listComponents } from '@/domain/counters';
import type { ExpenseInput } from '@/domain/expense';
import type { Leg } from '@/domain/leg';
import type { TrendReading } from '@/domain/trend';
import type { TripHeader } from '@/domain/trip';

// Records with defaults, written through the repositories. Sample data and tests share them.
// Each function returns the id of its record.

/** N482TS, two engines, every component at 1200.0 hours and 900 cycles. */
export async function insertAircraftFixture(
  transaction: Transaction,
  overrides: Partial<AircraftDetails & { id: string; counters: Counter[] }> = {},
): Promise<string> {
  const { id = transaction.createId(), engineCount = 2, counters, ...details } = overrides;
  await saveAircraftDetails(transaction, id, {
    registration: 'N482TS',
    type: 'Citation XLS+',
    serial: '560-6123',
    operator: 'Northfield Aviation',
    engineKind: 'Jet',
    torqueUnit: 'ft-lb',
    engineSerials: Array<null>(engineCount).fill(null),
    engineCount,
    ...details,
  });
  await saveTypedCounters(
    transaction,
    id,
    counters ??
      listComponents(engineCount, false).map((component) => ({
        component,
        hourTenths: 12_000,
        cycles: 900,
      })),
  );
  return id;
}

export async function insertPilotFixture(transaction: Transaction, name: string): Promise<string> {
  const id = transaction.createId();
  await savePilot(transaction, { id, name, certificateNumber: null, role: 'Both' });
  return id;
}

export async function insertPassengerFixture(
  transaction: Transaction,
  name: string,
  company: string | null = null,
): Promise<string> {
  const id = transaction.createId();
  await savePassenger(transaction, { id, name, company, notes: null });
  return id;
}

/** A Draft with the next trip number and no legs. */
export async function insertTripFixture(
  transaction: Transaction,
  overrides: Partial<TripHeader> & Pick<TripHeader, 'aircraftId'>,
): Promise<string> {
  const header = {
    id: transaction.createId(),
    tripNumber: await getNextTripNumber(transaction, transaction.now),
    picId: null,
    sicId: null,
    client: null,
    ...overrides,
  };
  await saveTripHeader(transaction, header);
  return header.id;
}

/** KTEB to KASE on 2027-01-08: Out 13:50, Off 14:00, On 15:30, In 15:38. Flight 1.5, block 1.8. */
export async function insertLegFixture(
  transaction: Transaction,
  overrides: Partial<Leg> & Pick<Leg, 'tripId'>,
): Promise<string> {
  const leg: Leg = {
    id: transaction.createId(),
    fromAirport: 'KTEB',
    toAirport: 'KASE',
    date: '2027-01-08',
    outMinutes: 830,
    offMinutes: 840,
    onMinutes: 930,
    inMinutes: 938,
    fuelUplift: null,
    fuelRemaining: null,
    passengerIds: [],
    remarks: null,
    landings: 1,
    engineCycles: 1,
    operationKind: null,
    oilAddedTenths: [],
    ...overrides,
  };
  await saveLeg(transaction, leg);
  return leg.id;
}

/** Fuel for USD 1,486.20 on the company card, Unassigned. Preset ids are their names in kebab case. */
export async function insertExpenseFixture(
  transaction: Transaction,
  overrides: Partial<ExpenseInput> = {},
): Promise<string> {
  const expense: ExpenseInput = {
    id: transaction.createId(),
    tripId: null,
    typeId: 'fuel',
    paymentTypeId: 'company-card',
    vendor: 'Roaring Fork Air',
    date: '2027-01-08',
    amountMinorUnits: 148_620,
    currency: 'USD',
    quantityHundredths: null,
    rateThousandths: null,
    isPaperKept: null,
    note: null,
    ...overrides,
  };
  await saveExpense(transaction, expense);
  return expense.id;
}

export async function insertSquawkFixture(
  transaction: Transaction,
  overrides: Partial<SquawkInput> & Pick<SquawkInput, 'aircraftId' | 'tripId'>,
): Promise<string> {
  const squawk: SquawkInput = {
    id: transaction.createId(),
    system: 'Lights',
    description: 'Left recognition light inoperative.',
    severity: 'Deferred',
    status: 'Open',
    ...overrides,
  };
  await saveSquawk(transaction, squawk);
  return squawk.id;
}

/** One entry of a jet in cruise, with a reading per element of engines. The default is engine 1. */
export async function insertTrendEntryFixture(
  transaction: Transaction,
  tripId: string,
  engines: Partial<TrendReading>[] = [{}],
): Promise<string> {
  const entryId = transaction.createId();
  const readings = engines.map((overrides, index) => ({
    enginePosition: index + 1,
    legId: null,
    takenAt: transaction.now,
    altitudeFeet: 43_000,
    oatTenths: -560,
    iasKnots: 212,
    n1Tenths: 964,
    n2Tenths: 931,
    torqueFootPoundTenths: null,
    torquePsiTenths: null,
    torquePercentTenths: null,
    npTenths: null,
    ngTenths: null,
    ittCelsius: 688,
    fuelFlowTenths: 6100,
    oilPressureTenths: 780,
    oilTemperatureCelsius: 84,
    ...overrides,
  }));
  await saveTrendEntry(transaction, { entryId, tripId }, readings);
  return entryId;
}

/** Closes with the proposed ending values, confirming every question. */
export function closeTripFixture(transaction: Transaction, tripId: string): Promise<void> {
  return closeTrip(transaction, {
    tripId,
    endCounters: [],
    isOpenChecklistConfirmed: true,
    isDiscardConfirmed: true,
  });
}
