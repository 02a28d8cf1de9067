import * as yup from 'yup';
import {
  COMPONENT_LABELS,
  COUNTER_COMPONENTS,
  type Counter,
  type CounterComponent,
  findCounter,
} from './counters';
import { formatPlainDecimal } from './decimal';
import { createRequiredDecimalSchema } from './field-schemas';

const MAX_HOUR_TENTHS = 2_000_000;
const MAX_CYCLES = 500_000;

/** The typed hours and cycles, shared by the aircraft, begin values and ending values forms. */
export type CounterFormValues = Record<`${CounterComponent}${'Hours' | 'Cycles'}`, string>;

export function getCounterFormValues(
  counters: Counter[],
  decimalSeparator: string,
): CounterFormValues {
  const entries = COUNTER_COMPONENTS.flatMap((component) => {
    const counter = findCounter(counters, component);
    const hourFormat = { fractionDigits: 1, decimalSeparator };
    return [
      [`${component}Hours`, formatPlainDecimal(counter?.hourTenths ?? null, hourFormat)],
      [`${component}Cycles`, String(counter?.cycles ?? '')],
    ];
  });
  return Object.fromEntries(entries) as CounterFormValues;
}

/** Validates the fields of components only. Values below minimumCounters are field errors. */
export function createCounterSchema(
  components: CounterComponent[],
  decimalSeparator: string,
  minimumCounters: Counter[] = [],
): yup.ObjectSchema<Record<string, number>> {
  const fields: Record<string, yup.NumberSchema<number>> = {};
  for (const component of components) {
    const minimum = findCounter(minimumCounters, component);
    fields[`${component}Hours`] = createRequiredDecimalSchema({
      label: `${COMPONENT_LABELS[component]} hours`,
      fractionDigits: 1,
      decimalSeparator,
      minimum: minimum?.hourTenths ?? 0,
      maximum: MAX_HOUR_TENTHS,
    });
    fields[`${component}Cycles`] = createRequiredDecimalSchema({
      label: `${COMPONENT_LABELS[component]} cycles`,
      fractionDigits: 0,
      decimalSeparator,
      minimum: minimum?.cycles ?? 0,
      maximum: MAX_CYCLES,
    });
  }
  return yup.object(fields);
}

/** Converts the output of createCounterSchema. */
export function getParsedCounters(
  components: CounterComponent[],
  parsedValues: Record<string, unknown>,
): Counter[] {
  return components.map((component) => ({
    component,
    hourTenths: Number(parsedValues[`${component}Hours`]),
    cycles: Number(parsedValues[`${component}Cycles`]),
  }));
}
