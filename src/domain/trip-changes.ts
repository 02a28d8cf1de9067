import { formatCount } from './text';
import type { Trip } from './trip';

/** Counts of what belongs to a trip, for the confirmations of changes that remove or move it. */
export type TripContents = {
  legCount: number;
  expenseCount: number;
  trendEntryCount: number;
  checklistResultCount: number;
  /** The squawks that were raised on the trip, open or closed. */
  squawkCount: number;
  openSquawkCount: number;
  /** The squawks that were raised and closed on the trip, which no other trip shows. */
  resolvedSquawkCount: number;
  shareEventCount: number;
  paymentCount: number;
  /** Unfinished legs and trend readings. */
  unfinishedEntryCount: number;
  hasOverride: boolean;
  hasCorrections: boolean;
};

function describeCount(count: number, singular: string, plural?: string): string | false {
  return count > 0 && formatCount(count, singular, plural);
}

/** Gives "a, b and c" of the parts that have text. */
function joinPhrases(...parts: (string | false)[]): string {
  const phrases = parts.filter((part) => part !== false);
  if (phrases.length <= 1) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join('\n');
}

/** Names what a delete loses and what it keeps. */
export function describeTripDeletion(trip: Pick<Trip, 'status'>, contents: TripContents): string {
  const { expenseCount, openSquawkCount } = contents;
  const lostItems = joinPhrases(
    describeCount(contents.legCount, 'leg'),
    describeCount(contents.unfinishedEntryCount, 'unfinished entry', 'unfinished entries'),
    describeCount(contents.trendEntryCount, 'trend reading'),
    describeCount(contents.resolvedSquawkCount, 'closed squawk'),
    contents.checklistResultCount > 0 && 'the postflight checks',
    contents.shareEventCount > 0 && 'the send history',
    contents.paymentCount > 0 && 'the record of payment',
  );
  return joinSentences(
    lostItems ? `You lose ${lostItems}.` : 'This trip has no legs.',
    expenseCount > 0 && `${formatCount(expenseCount, 'expense')} will move to Unassigned.`,
    openSquawkCount > 0 &&
      `${formatCount(openSquawkCount, 'open squawk')} will stay on the aircraft.`,
    trip.status !== 'Draft' && "The aircraft's totals are not rolled back.",
    "This can't be undone.",
  );
}

/** Names what a change of aircraft clears and moves. Null when it affects nothing. */
export function describeAircraftChange(
  contents: TripContents,
  registration: string,
): string | null {
  const clearedItems = joinPhrases(
    contents.hasOverride && 'the overridden begin values',
    contents.hasCorrections && 'your corrections to the ending values',
    contents.checklistResultCount > 0 && 'the postflight checks',
  );
  const movedItems = joinPhrases(
    describeCount(contents.squawkCount, 'squawk'),
    describeCount(contents.trendEntryCount, 'trend reading'),
  );
  const message = joinSentences(
    clearedItems !== '' && `This clears ${clearedItems}.`,
    movedItems !== '' && `${movedItems} will move to ${registration}.`,
  );
  return message || null;
}
