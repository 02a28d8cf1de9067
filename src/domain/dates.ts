import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** Milliseconds since 1970-01-01T00:00Z. */
export type Instant = number;
/** "YYYY-MM-DD", with no time zone. */
export type CalendarDate = string;

// The UTC functions read toISOString, since formatInTimeZone is wrong in the device's DST gap.

export function getUtcDate(instant: Instant): CalendarDate {
  return new Date(instant).toISOString().slice(0, 10);
}

/** Gives "14:05". */
export function formatUtcTime(instant: Instant): string {
  return new Date(instant).toISOString().slice(11, 16);
}

/** Gives "Jan 8, 2027 14:05Z". */
export function formatUtcDateTime(instant: Instant): string {
  return `${formatDate(getUtcDate(instant))} ${formatUtcTime(instant)}Z`;
}

/** Returns the instant that is the given minutes after 00:00 UTC on date. */
export function getUtcInstant(date: CalendarDate, minutes: number): Instant {
  return addMinutes(fromZonedTime(`${date}T00:00:00`, '+00:00'), minutes).getTime();
}

/** Returns the date in the device's time zone. */
export function getLocalDate(instant: Instant): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Gives "Jan 8, 2027". */
export function formatDate(date: CalendarDate): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** Gives "Jan 8". */
export function formatMonthDay(date: CalendarDate): string {
  return format(parseISO(date), 'MMM d');
}

/** Gives "Jan 8" in the year of today, and "Jan 8, 2026" in any other. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatDate(date);
}

/** Gives "Jan 8 – 9, 2027". The year is omitted when it is that of the optional today. */
export function formatDateRange(
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  today?: CalendarDate,
): string {
  const year = lastDate.slice(0, 4);
  if (!firstDate.startsWith(year)) return `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
  const yearSuffix = today?.startsWith(year) ? '' : `, ${year}`;
  if (firstDate === lastDate) return formatMonthDay(firstDate) + yearSuffix;
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  const lastText = isSameMonth ? format(parseISO(lastDate), 'd') : formatMonthDay(lastDate);
  return `${formatMonthDay(firstDate)} – ${lastText}${yearSuffix}`;
}
