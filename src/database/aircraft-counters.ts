import type { CounterEvent, CounterEventKind } from '@/domain/aircraft';
import type { Counter } from '@/domain/counters';
import type { Reader, Transaction } from './database';
import { createPage, type Page, PAGE_SIZE } from './page';

/** Sorts rows as COUNTER_COMPONENTS does: airframe, engines, APU. */
export const COMPONENT_ORDER = "component = 'apu', component";

export function getAircraftCounters(reader: Reader, aircraftId: string): Promise<Counter[]> {
  return reader.getAll(
    `SELECT component, hour_tenths AS hourTenths, cycles FROM aircraft_counters
     WHERE aircraft_id = :aircraftId ORDER BY ${COMPONENT_ORDER}`,
    { aircraftId },
  );
}

/** The only writer of an aircraft's counters, so that each change has its history entry. */
export async function setAircraftCounters(
  transaction: Transaction,
  aircraftId: string,
  counters: Counter[],
  event: { kind: CounterEventKind; tripNumber: string | null },
): Promise<void> {
  await transaction.run('DELETE FROM aircraft_counters WHERE aircraft_id = :aircraftId', {
    aircraftId,
  });
  for (const counter of counters) {
    await transaction.run(
      `INSERT INTO aircraft_counters (aircraft_id, component, hour_tenths, cycles)
       VALUES (:aircraftId, :component, :hourTenths, :cycles)`,
      { aircraftId, ...counter },
    );
  }
  await transaction.run(
    `INSERT INTO counter_events (aircraft_id, kind, trip_number, counters_json, created_at)
     VALUES (:aircraftId, :kind, :tripNumber, :countersJson, :now)`,
    { aircraftId, ...event, countersJson: JSON.stringify(counters), now: transaction.now },
  );
}

/** Lists the history newest first. */
export async function listCounterEvents(
  reader: Reader,
  aircraftId: string,
  cursor: number | null,
): Promise<Page<CounterEvent, number>> {
  const rows = await reader.getAll<Omit<CounterEvent, 'counters'> & { countersJson: string }>(
    `SELECT sequence, kind, trip_number AS tripNumber, counters_json AS countersJson,
       created_at AS createdAt
     FROM counter_events WHERE aircraft_id = :aircraftId AND sequence < :cursor
     ORDER BY sequence DESC LIMIT ${PAGE_SIZE}`,
    { aircraftId, cursor: cursor ?? Number.MAX_SAFE_INTEGER },
  );
  const events = rows.map(({ countersJson, ...row }) => ({
    ...row,
    counters: JSON.parse(countersJson) as Counter[],
  }));
  return createPage(events, (event) => event.sequence);
}
