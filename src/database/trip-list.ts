import uniq from 'lodash/uniq';
import type { CalendarDate } from '@/domain/dates';
import { sumByCurrency } from '@/domain/money';
import { normalizeSearchText } from '@/domain/text';
import { isChangedSinceSent, type TripStatus } from '@/domain/trip';
import { formatTripRoute, type TripListing } from '@/domain/trip-listing';
import type { Reader } from './database';
import { createPage, type Page, PAGE_SIZE } from './page';
import { ALL_OWED_AMOUNTS_SQL, createOwedAmountsSql } from './trip-summary';

export type TripFilter = {
  /** Each word must be in the tail, an airport, the client or the number. */
  search?: string;
  status?: TripStatus | null;
  aircraftId?: string;
  /** Lists the closed trips that are not fully paid, with what remains as their amounts. */
  isOwed?: boolean;
};

const MAX_SEARCH_WORD_COUNT = 20;
const MAX_AIRPORT_LENGTH = 4;

const EXPENSE_TOTALS_SQL = `SELECT currency, sum(amount_minor_units) AS amount FROM expenses
  WHERE trip_id = trips.id GROUP BY currency`;

const OWED_TOTALS_SQL = createOwedAmountsSql('trip_id = trips.id');

const LEG_SUMMARY_SQL = `SELECT json_array(
    json_group_array(json_array(position, from_airport, to_airport)),
    min(date),
    max(iif(coalesce(in_minutes, on_minutes, off_minutes, out_minutes, 0) < 1440, date,
      date(date, coalesce(in_minutes, on_minutes, off_minutes, out_minutes) || ' minutes'))),
    total(flight_hour_tenths))
  FROM legs WHERE trip_id = trips.id`;

/** A row is one JSON array, since passing each column out of SQLite costs more than the query. */
type ListingRow = [
  sequence: number,
  id: string,
  tripNumber: string,
  status: TripStatus,
  revision: number,
  sentRevision: number | null,
  registration: string,
  hasUnfinishedEntries: number | null,
  amountsByCurrency: Record<string, number>,
  legSummary: [
    legs: [position: number, fromAirport: string | null, toAirport: string | null][],
    firstDate: CalendarDate | null,
    lastDate: CalendarDate | null,
    flightHourTenths: number,
  ],
];

function convertListingRow(row: ListingRow): TripListing {
  const [sequence, id, tripNumber, status, revision, sentRevision, registration, ...totals] = row;
  const [hasUnfinishedEntries, amountsByCurrency, legSummary] = totals;
  const [legs, firstDate, lastDate, flightHourTenths] = legSummary;
  const legAirports = legs
    .sort(([a], [b]) => a - b)
    .map(([, fromAirport, toAirport]) => ({ fromAirport, toAirport }));
  const amounts = Object.entries(amountsByCurrency).map(([currency, amountMinorUnits]) => ({
    currency,
    amountMinorUnits,
  }));
  return {
    sequence,
    id,
    tripNumber,
    status,
    registration,
    route: formatTripRoute(legAirports),
    dateRange: firstDate && lastDate ? [firstDate, lastDate] : null,
    flightHourTenths,
    amounts: sumByCurrency(amounts),
    isChangedSinceSent: isChangedSinceSent({ status, revision, sentRevision }),
    hasUnfinishedEntries: hasUnfinishedEntries === 1,
  };
}

/** A tail also matches without its hyphen, and by the registration that the trip closed with. */
function createWordCondition(word: string, parameter: string): string {
  const conditions = [
    `instr(trips.search_text, ${parameter})`,
    `instr(lower(closed_registration), ${parameter})`,
    `aircraft_id IN (SELECT id FROM aircraft
       WHERE instr(lower(registration || ' ' || replace(registration, '-', '')), ${parameter}))`,
  ];
  if (word.length <= MAX_AIRPORT_LENGTH) {
    conditions.push(`EXISTS (SELECT 1 FROM legs WHERE trip_id = trips.id
      AND (instr(from_airport, upper(${parameter})) OR instr(to_airport, upper(${parameter}))))`);
  }
  return `(${conditions.join(' OR ')})`;
}

/** Lists trips newest first. cursor is the sequence of the previous page's last trip. */
export async function listTrips(
  reader: Reader,
  filter: TripFilter,
  cursor: number | null,
): Promise<Page<TripListing, number>> {
  const words = uniq(normalizeSearchText(filter.search ?? '').split(' '))
    .filter((word) => word !== '')
    .slice(0, MAX_SEARCH_WORD_COUNT);
  const conditions = [
    'sequence < :cursor',
    filter.status && 'status = :status',
    filter.aircraftId && 'aircraft_id = :aircraftId',
    filter.isOwed && `id IN (SELECT trip_id FROM (${ALL_OWED_AMOUNTS_SQL}))`,
    ...words.map((word, index) => createWordCondition(word, `:word${index}`)),
  ];
  const rows = await reader.getAll<{ rowJson: string }>(
    `SELECT json_array(sequence, id, trip_number, status, revision, sent_revision,
       coalesce(closed_registration, (SELECT registration FROM aircraft WHERE id = aircraft_id)),
       id IN (SELECT parent_id FROM form_drafts),
       json((SELECT json_group_object(currency, amount)
         FROM (${filter.isOwed ? OWED_TOTALS_SQL : EXPENSE_TOTALS_SQL}))),
       json((${LEG_SUMMARY_SQL}))) AS rowJson
     FROM trips WHERE ${conditions.filter(Boolean).join(' AND ')}
     ORDER BY sequence DESC LIMIT ${PAGE_SIZE}`,
    {
      ...filter,
      ...Object.fromEntries(words.map((word, index) => [`word${index}`, word])),
      cursor: cursor ?? Number.MAX_SAFE_INTEGER,
    },
  );
  const listings = rows.map(({ rowJson }) => convertListingRow(JSON.parse(rowJson) as ListingRow));
  return createPage(listings, (listing) => listing.sequence);
}
