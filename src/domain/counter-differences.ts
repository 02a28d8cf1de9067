import { type CounterFormValues, getCounterFormValues } from './counter-form';
import {
  COMPONENT_LABELS,
  type Counter,
  type CounterComponent,
  ENGINE_COMPONENTS,
  findCounter,
  subtractCounters,
} from './counters';
import { formatDecimal, formatPlainDecimal, parseDecimal } from './decimal';
import { joinDetails } from './text';
import type { Trip, TripCounters } from './trip';

function formatSigned(scaledValue: number, fractionDigits: number): string {
  return (scaledValue < 0 ? '−' : '+') + formatDecimal(Math.abs(scaledValue), fractionDigits);
}

/** Gives "+12.3 h · +4 cycles" without the parts that are zero, or null when both are. */
export function formatCounterDifference({ hourTenths, cycles }: Counter): string | null {
  const text = joinDetails(
    hourTenths !== 0 && `${formatSigned(hourTenths, 1)} h`,
    cycles !== 0 && `${formatSigned(cycles, 0)} ${Math.abs(cycles) === 1 ? 'cycle' : 'cycles'}`,
  );
  return text || null;
}

/** Gives "Engine 1 +0.2 h" for each component that differs. */
export function listDifferenceLabels(differences: Counter[]): string[] {
  return differences.flatMap((difference) => {
    const text = formatCounterDifference(difference);
    return text ? `${COMPONENT_LABELS[difference.component]} ${text}` : [];
  });
}

/** Gives "Overridden: +12.3 h", or null for a trip whose begin values are the aircraft's. */
export function describeOverride(trip: TripCounters & Pick<Trip, 'status'>): string | null {
  if (!trip.overrideBaseline) return null;
  const baseline = trip.status === 'Draft' ? trip.aircraftCounters : trip.overrideBaseline;
  const differences = subtractCounters(trip.beginCounters, baseline);
  const airframeDifference = findCounter(differences, 'airframe');
  const text =
    (airframeDifference && formatCounterDifference(airframeDifference)) ??
    listDifferenceLabels(differences).join(', ');
  return text ? `Overridden: ${text}` : 'Overridden';
}

/** Returns the typed values minus baseline. A field that is not a number counts as unchanged. */
export function calculateTypedDifference(
  typed: { hoursText: string; cyclesText: string },
  baseline: Counter,
  decimalSeparator: string,
): Counter {
  const hourTenths = parseDecimal(typed.hoursText, { fractionDigits: 1, decimalSeparator });
  const cycles = parseDecimal(typed.cyclesText, { fractionDigits: 0, decimalSeparator });
  return {
    component: baseline.component,
    hourTenths: (hourTenths ?? baseline.hourTenths) - baseline.hourTenths,
    cycles: (cycles ?? baseline.cycles) - baseline.cycles,
  };
}

export function getCounterFieldNames(
  component: CounterComponent,
): [keyof CounterFormValues, keyof CounterFormValues] {
  return [`${component}Hours`, `${component}Cycles`];
}

/** Returns the form values of the components of counters only. */
export function pickCounterFormValues(
  counters: Counter[],
  decimalSeparator: string,
): Partial<CounterFormValues> {
  const values = getCounterFormValues(counters, decimalSeparator);
  const names = counters.flatMap(({ component }) => getCounterFieldNames(component));
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/** Returns the engines of counters, each with difference added. */
export function addDifferenceToEngines(counters: Counter[], difference: Counter): Counter[] {
  return ENGINE_COMPONENTS.flatMap((component) => findCounter(counters, component) ?? []).map(
    ({ component, hourTenths, cycles }) => ({
      component,
      hourTenths: hourTenths + difference.hourTenths,
      cycles: cycles + difference.cycles,
    }),
  );
}

/**
 * Moves values that were typed against previousCounters by as much as currentCounters differ,
 * so that each keeps its difference. Text that is not a number stays as typed.
 */
export function rebaseCounterValues(
  values: Partial<CounterFormValues>,
  previousCounters: Counter[],
  currentCounters: Counter[],
  decimalSeparator: string,
): Partial<CounterFormValues> {
  const rebasedValues: Partial<CounterFormValues> = {};

  function shiftField(name: keyof CounterFormValues, shift: number, fractionDigits: number): void {
    const text = values[name];
    if (text === undefined) return;
    const format = { fractionDigits, decimalSeparator };
    const value = parseDecimal(text, format);
    rebasedValues[name] =
      value === null || shift === 0 ? text : formatPlainDecimal(value + shift, format);
  }

  for (const { component, hourTenths, cycles } of currentCounters) {
    const previous = findCounter(previousCounters, component);
    if (!previous) continue;
    shiftField(`${component}Hours`, hourTenths - previous.hourTenths, 1);
    shiftField(`${component}Cycles`, cycles - previous.cycles, 0);
  }
  return rebasedValues;
}
