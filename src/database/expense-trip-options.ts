import type { CalendarDate } from '@/domain/dates';
import { normalizeSearchText } from '@/domain/text';
import type { Trip } from '@/domain/trip';
import type { Reader } from './database';
import { TRIP_MATCHES_SEARCH, TRIP_REGISTRATION } from './expense-list';
import { createPage, type Page, PAGE_SIZE } from './page';

export type TripOption = Pick<Trip, 'id' | 'tripNumber' | 'client' | 'status'> & {
  sequence: number;
  registration: string;
  firstDate: CalendarDate | null;
};

/** Lists the trips that an expense can join, newest first. cursor is a sequence. */
export async function listTripOptions(
  reader: Reader,
  search: string,
  cursor: number | null,
): Promise<Page<TripOption, number>> {
  const options = await reader.getAll<TripOption>(
    `SELECT t.id, t.sequence, t.trip_number AS tripNumber, t.client, t.status,
       ${TRIP_REGISTRATION} AS registration,
       (SELECT date FROM legs WHERE trip_id = t.id ORDER BY position LIMIT 1) AS firstDate
     FROM trips t WHERE t.sequence < :cursor AND ${TRIP_MATCHES_SEARCH}
     ORDER BY t.sequence DESC LIMIT ${PAGE_SIZE}`,
    { search: normalizeSearchText(search), cursor: cursor ?? Number.MAX_SAFE_INTEGER },
  );
  return createPage(options, (option) => option.sequence);
}
