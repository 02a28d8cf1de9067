import { areCountersEqual, type Counter, replaceCounters } from '@/domain/counters';
import type { Trip, TripCounters } from '@/domain/trip';
import { COMPONENT_ORDER, getAircraftCounters } from './aircraft-counters';
import type { Reader, Transaction } from './database';
import { getDraftTrip } from './trips';

type CounterKind = 'begin' | 'baseline' | 'end' | 'correction';

export async function getTripCounters(reader: Reader, trip: Trip): Promise<TripCounters> {
  const aircraftCounters = await getAircraftCounters(reader, trip.aircraftId);
  const rows = await reader.getAll<Counter & { kind: CounterKind }>(
    `SELECT kind, component, hour_tenths AS hourTenths, cycles FROM trip_counters
     WHERE trip_id = :id ORDER BY ${COMPONENT_ORDER}`,
    trip,
  );
  function selectCounters(kind: CounterKind): Counter[] {
    return rows
      .filter((row) => row.kind === kind)
      .map(({ component, hourTenths, cycles }) => ({ component, hourTenths, cycles }));
  }

  const isDraft = trip.status === 'Draft';
  const storedBegin = selectCounters('begin');
  const baseline = selectCounters('baseline');
  return {
    aircraftCounters,
    beginCounters: isDraft ? replaceCounters(aircraftCounters, storedBegin) : storedBegin,
    overrideBaseline: baseline.length > 0 ? baseline : null,
    endCounters: isDraft ? null : selectCounters('end'),
    corrections: selectCounters('correction'),
  };
}

/** Replaces the trip's counters of each given kind. An empty list removes that kind. */
export async function setTripCounters(
  transaction: Transaction,
  tripId: string,
  countersByKind: Partial<Record<CounterKind, Counter[]>>,
): Promise<void> {
  for (const [kind, counters] of Object.entries(countersByKind)) {
    await transaction.run('DELETE FROM trip_counters WHERE trip_id = :tripId AND kind = :kind', {
      tripId,
      kind,
    });
    for (const counter of counters) {
      await transaction.run(
        `INSERT INTO trip_counters (trip_id, kind, component, hour_tenths, cycles)
         VALUES (:tripId, :kind, :component, :hourTenths, :cycles)`,
        { tripId, kind, ...counter },
      );
    }
  }
}

/** Overrides a Draft's begin values. Values equal to the aircraft's make it follow them again. */
export async function saveBeginCounters(
  transaction: Transaction,
  tripId: string,
  beginCounters: Counter[],
): Promise<void> {
  const trip = await getDraftTrip(transaction, tripId);
  const baseline = await getAircraftCounters(transaction, trip.aircraftId);
  await setTripCounters(
    transaction,
    tripId,
    areCountersEqual(beginCounters, baseline)
      ? { begin: [], baseline: [] }
      : { begin: beginCounters, baseline },
  );
}

/** Makes a Draft follow the aircraft's counters again. */
export async function resetBeginCounters(transaction: Transaction, tripId: string): Promise<void> {
  await getDraftTrip(transaction, tripId);
  await setTripCounters(transaction, tripId, { begin: [], baseline: [] });
}
