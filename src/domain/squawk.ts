import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import type { Instant } from './dates';
import type { Photo } from './photo';
import { joinDetails } from './text';

export type SquawkSeverity = 'Deferred' | 'Grounding' | 'Info';
export type SquawkStatus = 'Open' | 'Closed';

export type Squawk = {
  id: string;
  aircraftId: string;
  /** The trip on which the squawk was raised. Null when that trip was deleted. */
  tripId: string | null;
  system: string;
  description: string;
  severity: SquawkSeverity;
  status: SquawkStatus;
  createdAt: Instant;
  photos: Photo[];
};

/** From the most severe to the least. */
const SEVERITY_ORDER: SquawkSeverity[] = ['Grounding', 'Deferred', 'Info'];

/** Returns the severity of the most severe open squawk, or null when none is open. */
export function findWorstOpenSeverity(squawks: Squawk[]): SquawkSeverity | null {
  const openSquawks = squawks.filter((squawk) => squawk.status === 'Open');
  return (
    SEVERITY_ORDER.find((severity) => openSquawks.some((squawk) => squawk.severity === severity)) ??
    null
  );
}

/** Puts open squawks first, the most severe at the top. The order is otherwise kept. */
export function sortSquawksByUrgency(squawks: Squawk[]): Squawk[] {
  return sortBy(squawks, (squawk) =>
    squawk.status === 'Open' ? SEVERITY_ORDER.indexOf(squawk.severity) : SEVERITY_ORDER.length,
  );
}

/** Gives "1 open, deferred" or "3 open, 1 grounding · 2 closed". */
export function summarizeSquawks(squawks: Squawk[]): string {
  if (squawks.length === 0) return 'None';
  const [openSquawks, closedSquawks] = partition(squawks, (squawk) => squawk.status === 'Open');
  const closedText = closedSquawks.length > 0 && `${closedSquawks.length} closed`;
  const severity = findWorstOpenSeverity(openSquawks);
  if (severity === null) return joinDetails(closedText);

  const severityCount = openSquawks.filter((squawk) => squawk.severity === severity).length;
  const countPrefix = severityCount < openSquawks.length ? `${severityCount} ` : '';
  const openText = `${openSquawks.length} open, ${countPrefix}${severity.toLowerCase()}`;
  return joinDetails(openText, closedText);
}

/** Shortens the description for a row or a banner, which links to the whole text. */
export function formatSquawkPreview({ description }: Squawk): string {
  return truncate(description, { length: 90, separator: ' ', omission: '…' });
}
