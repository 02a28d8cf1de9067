import fc from 'fast-check';
import { addCounters } from '@/domain/counters';
import { RuleError } from '@/domain/rule-error';
import { calculateProposedEndCounters } from '@/domain/trip';
import { insertLegFixture, insertTripFixture } from '../../dev/fixtures';
import { createUniformCounters, openTripStore, type TripStore } from '../../test/trip-store';
import { getAircraftCounters } from './aircraft-counters';
import { resetBeginCounters, saveBeginCounters } from './trip-counters';
import { closeTrip, reopenTrip } from './trip-lifecycle';
import { deleteTrip } from './trips';

type Totals = { hourTenths: number; cycles: number };

type ModelTrip = {
  id: string;
  isClosed: boolean;
  legMinutes: number[];
  /** Null while a Draft follows the aircraft. */
  begin: Totals | null;
  correctionTenths: number;
};

/** The reference model. closeOrder holds the closed trips, the latest last. */
type Model = { aircraft: Totals; trips: ModelTrip[]; closeOrder: ModelTrip[] };

const KINDS = [
  'create',
  'addLeg',
  'override',
  'reset',
  'close',
  'reopen',
  'delete',
  'edit',
] as const;
const WEIGHTED_KINDS = [
  ...KINDS,
  'create',
  'addLeg',
  'addLeg',
  'close',
  'close',
  'reopen',
] as const;

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...WEIGHTED_KINDS),
  tripIndex: fc.nat(20),
  flightMinutes: fc.integer({ min: 1, max: 600 }),
  correctionTenths: fc.constantFrom(0, 0, 2),
  totals: fc.record({
    hourTenths: fc.integer({ min: 11_990, max: 12_300 }),
    cycles: fc.integer({ min: 899, max: 920 }),
  }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns false, and changes nothing, for a step that the rules refuse. */
function applyToModel(model: Model, step: Step, trip: ModelTrip): boolean {
  if (step.kind === 'edit') {
    model.aircraft = step.totals;
  } else if (step.kind === 'delete') {
    model.trips = model.trips.filter((other) => other !== trip);
    model.closeOrder = model.closeOrder.filter((other) => other !== trip);
  } else if (step.kind === 'reopen') {
    if (model.closeOrder.at(-1) !== trip || !trip.begin) return false;
    model.closeOrder.pop();
    model.aircraft = trip.begin;
    Object.assign(trip, { isClosed: false, begin: null });
  } else if (trip.isClosed) {
    return false;
  } else if (step.kind === 'addLeg') {
    trip.legMinutes.push(step.flightMinutes);
  } else if (step.kind === 'override') {
    const { hourTenths, cycles } = step.totals;
    const isSame = hourTenths === model.aircraft.hourTenths && cycles === model.aircraft.cycles;
    trip.begin = isSame ? null : step.totals;
  } else if (step.kind === 'reset') {
    trip.begin = null;
  } else {
    if (trip.legMinutes.length === 0) return false;
    const flownTenths = trip.legMinutes.reduce((sum, minutes) => sum + Math.round(minutes / 6), 0);
    trip.begin ??= model.aircraft;
    trip.correctionTenths += step.correctionTenths;
    trip.isClosed = true;
    model.closeOrder.push(trip);
    model.aircraft = {
      hourTenths: trip.begin.hourTenths + flownTenths + trip.correctionTenths,
      cycles: trip.begin.cycles + trip.legMinutes.length,
    };
  }
  return true;
}

async function applyToStore(store: TripStore, step: Step, tripId: string): Promise<unknown> {
  const { hourTenths, cycles } = step.totals;
  if (step.kind === 'edit') return store.editAircraftHours(hourTenths, cycles);
  const proposedCounters = calculateProposedEndCounters(await store.getSheet(tripId));

  return store.write<unknown>((transaction) => {
    switch (step.kind) {
      case 'addLeg':
        return insertLegFixture(transaction, {
          tripId,
          onMinutes: 840 + step.flightMinutes,
          inMinutes: null,
        });
      case 'override':
        return saveBeginCounters(transaction, tripId, createUniformCounters(hourTenths, cycles));
      case 'reset':
        return resetBeginCounters(transaction, tripId);
      case 'reopen':
        return reopenTrip(transaction, { tripId, isDiscardConfirmed: true });
      case 'delete':
        return deleteTrip(transaction, tripId);
      default:
        return closeTrip(transaction, {
          tripId,
          endCounters: addCounters(
            proposedCounters,
            createUniformCounters(step.correctionTenths, 0),
          ),
          isOpenChecklistConfirmed: true,
          isDiscardConfirmed: true,
        });
    }
  });
}

async function runStep(store: TripStore, model: Model, step: Step): Promise<void> {
  const trip = model.trips[step.tripIndex % model.trips.length];
  if (!trip || step.kind === 'create') {
    const id = await store.write((transaction) =>
      insertTripFixture(transaction, { aircraftId: store.aircraftId }),
    );
    model.trips.push({ id, isClosed: false, legMinutes: [], begin: null, correctionTenths: 0 });
  } else if (applyToModel(model, step, trip)) {
    await applyToStore(store, step, trip.id);
  } else {
    await expect(applyToStore(store, step, trip.id)).rejects.toBeInstanceOf(RuleError);
  }
}

function convertTotals({ hourTenths, cycles }: Totals) {
  return createUniformCounters(hourTenths, cycles);
}

it('keeps the counters equal to a reference model through random sequences of steps', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const store = await openTripStore();
      const model: Model = {
        aircraft: { hourTenths: 12_000, cycles: 900 },
        trips: [],
        closeOrder: [],
      };
      for (const step of steps) {
        await runStep(store, model, step);

        expect(await store.read((reader) => getAircraftCounters(reader, store.aircraftId))).toEqual(
          convertTotals(model.aircraft),
        );
        for (const trip of model.trips) {
          expect((await store.getSheet(trip.id)).beginCounters).toEqual(
            convertTotals(trip.begin ?? model.aircraft),
          );
        }
      }
    }),
    { seed: 2027, numRuns: 40 },
  );
});
