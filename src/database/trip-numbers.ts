import { getLocalDate, type Instant } from '@/domain/dates';
import type { Reader, Transaction } from './database';

function getYear(now: Instant): number {
  return Number(getLocalDate(now).slice(0, 4));
}

/** Continues from the last generated number, or from a higher one that the pilot typed. */
async function getNextNumber(reader: Reader, year: number): Promise<number> {
  const { lastNumber } = await reader.getOne<{ lastNumber: number }>(
    `SELECT max(
       coalesce((SELECT last_number FROM trip_number_counters WHERE year = :year), 0),
       coalesce((SELECT CAST(substr(trip_number, 6) AS INTEGER) FROM trips
         WHERE trip_number BETWEEN :prefix || '000' AND :prefix || '999'
           AND trip_number GLOB '????-[0-9][0-9][0-9]'
         ORDER BY trip_number DESC LIMIT 1), 0)
     ) AS lastNumber`,
    { year, prefix: `${year}-` },
  );
  return lastNumber + 1;
}

/** Returns the YYYY-NNN number for the next trip, without reserving it. */
export async function getNextTripNumber(reader: Reader, now: Instant): Promise<string> {
  const year = getYear(now);
  return `${year}-${String(await getNextNumber(reader, year)).padStart(3, '0')}`;
}

/** Marks the next number as generated, so that it is not offered again after a delete. */
export async function reserveNextTripNumber(transaction: Transaction): Promise<void> {
  const year = getYear(transaction.now);
  await transaction.run(
    'REPLACE INTO trip_number_counters (year, last_number) VALUES (:year, :lastNumber)',
    { year, lastNumber: await getNextNumber(transaction, year) },
  );
}

/** True when a trip other than tripId has tripNumber. */
export async function isTripNumberUsed(
  reader: Reader,
  tripNumber: string,
  tripId: string,
): Promise<boolean> {
  const row = await reader.getFirst(
    'SELECT 1 FROM trips WHERE trip_number = :tripNumber AND id <> :tripId LIMIT 1',
    { tripNumber, tripId },
  );
  return row !== null;
}
