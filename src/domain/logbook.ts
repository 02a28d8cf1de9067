import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { type CalendarDate, getLocalDate } from './dates';
import type { Leg, LegTimes } from './leg';
import { joinDetails } from './text';

export const LOGBOOK_FORMATS = ['ForeFlight', 'MyFlightbook'] as const;
export type LogbookFormat = (typeof LOGBOOK_FORMATS)[number];

export type Seat = 'PIC' | 'SIC';

/** Inclusive, by the UTC date of each leg. */
export type LogbookRange = { firstDate: CalendarDate; lastDate: CalendarDate };

/** Selects the legs of a trip or of a date range, for one pilot. */
export type LogbookFilter = { pilotId: string; scope: { tripId: string } | LogbookRange };

type LoggedLeg = LegTimes & Pick<Leg, 'date' | 'fromAirport' | 'toAirport'>;

/** A leg with block times that the pilot flew. A closed trip gives the values it had at close. */
export type LogbookEntry = LoggedLeg &
  Pick<Leg, 'landings' | 'operationKind' | 'remarks'> & {
    tripNumber: string;
    registration: string;
    aircraftType: string | null;
    seat: Seat;
    picName: string | null;
    sicName: string | null;
    passengerNames: string[];
  };

/** A leg that is not exported. seat is null when the pilot is not in the trip's crew. */
export type OmittedLeg = LoggedLeg &
  Pick<Leg, 'id' | 'tripId'> & {
    tripNumber: string;
    isDraft: boolean;
    seat: Seat | null;
    tripSequence: number;
    position: number;
  };

export type LogbookTotals = {
  legCount: number;
  omittedLegCount: number;
  picHourTenths: number;
  sicHourTenths: number;
};

export function describeOmission({ seat, outMinutes, inMinutes }: OmittedLeg): string {
  if (seat === null) return "You aren't its PIC or SIC";
  if (outMinutes === null && inMinutes === null) return 'No Out or In time';
  return outMinutes === null ? 'No Out time' : 'No In time';
}

/** Gives one line that begins with the trip number, followed by notes and the leg's remarks. */
export function formatLogbookComments(entry: LogbookEntry, ...notes: (string | false)[]): string {
  const remarks = entry.remarks?.replace(/\s+/g, ' ');
  return joinDetails(`Trip ${entry.tripNumber}`, entry.operationKind, ...notes, remarks);
}

function formatCalendarDate(localDate: Date): CalendarDate {
  return getLocalDate(localDate.getTime());
}

export function getLast30Days(today: CalendarDate): LogbookRange {
  return { firstDate: formatCalendarDate(subDays(parseISO(today), 29)), lastDate: today };
}

export function getPreviousMonth(today: CalendarDate): LogbookRange {
  const day = addMonths(parseISO(today), -1);
  return {
    firstDate: formatCalendarDate(startOfMonth(day)),
    lastDate: formatCalendarDate(endOfMonth(day)),
  };
}

export function getYearToDate(today: CalendarDate): LogbookRange {
  return { firstDate: `${today.slice(0, 4)}-01-01`, lastDate: today };
}
