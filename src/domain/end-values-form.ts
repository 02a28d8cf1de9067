import { rebaseCounterValues } from './counter-differences';
import { type CounterFormValues, getCounterFormValues } from './counter-form';
import type { Counter } from './counters';
import { calculateFlownCounters, calculateProposedEndCounters, type TripSheet } from './trip';

export type EndValuesFormValues = CounterFormValues & {
  /** The computed ending values, as JSON, against which the fields were typed. */
  flownCountersJson: string;
};

export function getEndValuesFormValues(
  sheet: TripSheet,
  decimalSeparator: string,
): EndValuesFormValues {
  return {
    ...getCounterFormValues(calculateProposedEndCounters(sheet), decimalSeparator),
    flownCountersJson: JSON.stringify(calculateFlownCounters(sheet)),
  };
}

/** Brings a draft up to date with the trip's legs. Its corrections stay, as differences. */
export function rebaseEndValuesDraft(
  draftValues: Partial<EndValuesFormValues>,
  sheet: TripSheet,
  decimalSeparator: string,
): Partial<EndValuesFormValues> {
  const previousCounters = JSON.parse(draftValues.flownCountersJson ?? '[]') as Counter[];
  const currentCounters = calculateFlownCounters(sheet);
  return rebaseCounterValues(draftValues, previousCounters, currentCounters, decimalSeparator);
}
