import { type CalendarDate, getUtcDate, type Instant } from '@/domain/dates';
import type { FormDraft } from '@/domain/form-draft';
import type { Leg } from '@/domain/leg';
import { type Money, sumByCurrency } from '@/domain/money';
import type { Reader } from './database';
import { listLegs } from './legs';

const MAX_UNDERWAY_TRIP_COUNT = 20;

export type OwedSummary = { owedTotals: Money[]; owedTripCount: number };

type TripsSummary = OwedSummary & {
  /** The first day of the UTC month of flightHourTenths and legCount. */
  month: CalendarDate;
  flightHourTenths: number;
  legCount: number;
  openSquawkCount: number;
};

/**
 * Selects trip_id, currency and the amount still owed, for the closed trips whose expenses match
 * condition. An overpaid trip has no row, so it does not offset another trip.
 */
export function createOwedAmountsSql(condition: string): string {
  return `SELECT trip_id, currency, sum(amount_minor_units) - coalesce(
      (SELECT sum(amount_minor_units) FROM trip_payments
       WHERE trip_id = expenses.trip_id AND currency = expenses.currency), 0) AS amount
    FROM expenses WHERE is_reimbursed AND ${condition} GROUP BY trip_id, currency
    HAVING amount > 0 AND (SELECT status FROM trips WHERE id = trip_id) <> 'Draft'`;
}

export const ALL_OWED_AMOUNTS_SQL = createOwedAmountsSql('trip_id IS NOT NULL');

export async function getOwedSummary(reader: Reader): Promise<OwedSummary> {
  const rows = await reader.getAll<Money & { tripCount: number }>(
    `WITH owed AS MATERIALIZED (${ALL_OWED_AMOUNTS_SQL})
     SELECT currency, sum(amount) AS amountMinorUnits,
       (SELECT count(DISTINCT trip_id) FROM owed) AS tripCount
     FROM owed GROUP BY currency`,
  );
  return { owedTotals: sumByCurrency(rows), owedTripCount: rows[0]?.tripCount ?? 0 };
}

/** A leg counts in the month of its UTC date, once it has taken off. */
export async function getTripsSummary(reader: Reader, now: Instant): Promise<TripsSummary> {
  const month = `${getUtcDate(now).slice(0, 7)}-01`;
  const counts = await reader.getOne<
    Pick<TripsSummary, 'flightHourTenths' | 'legCount' | 'openSquawkCount'>
  >(
    `SELECT coalesce(sum(flight_hour_tenths), 0) AS flightHourTenths,
       count(off_minutes) AS legCount,
       (SELECT count(*) FROM squawks WHERE status = 'Open') AS openSquawkCount
     FROM legs WHERE date >= :month AND date < date(:month, '+1 month')`,
    { month },
  );
  return { month, ...counts, ...(await getOwedSummary(reader)) };
}

/** Lists the new trips that are still only a form draft, such as one without an aircraft. */
export function listUnstoredTripDrafts(reader: Reader): Promise<FormDraft[]> {
  return reader.getAll(
    `SELECT kind, record_id AS recordId, parent_id AS parentId, title FROM form_drafts
     WHERE kind = 'trip' AND NOT EXISTS (SELECT 1 FROM trips WHERE id = record_id)
     ORDER BY rowid DESC`,
  );
}

type UnderwayTrip = { tripId: string; registration: string; legs: Leg[] };

/** Lists the newest Drafts that have a leg without an In time. */
export async function listUnderwayTrips(reader: Reader): Promise<UnderwayTrip[]> {
  const rows = await reader.getAll<Omit<UnderwayTrip, 'legs'>>(
    `SELECT id AS tripId, (SELECT registration FROM aircraft WHERE id = aircraft_id) AS registration
     FROM trips WHERE status = 'Draft'
       AND EXISTS (SELECT 1 FROM legs WHERE trip_id = trips.id AND in_minutes IS NULL)
     ORDER BY sequence DESC LIMIT ${MAX_UNDERWAY_TRIP_COUNT}`,
  );
  const trips: UnderwayTrip[] = [];
  for (const row of rows) trips.push({ ...row, legs: await listLegs(reader, row.tripId) });
  return trips;
}

export async function hasAnyTrip(reader: Reader): Promise<boolean> {
  return (await reader.getFirst('SELECT 1 FROM trips LIMIT 1')) !== null;
}
