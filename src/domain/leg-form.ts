import dropRightWhile from 'lodash/dropRightWhile';
import * as yup from 'yup';
import type { CalendarDate } from './dates';
import { formatTrimmedDecimal } from './decimal';
import {
  createOptionalDecimalSchema,
  createOptionalTextSchema,
  createRequiredDecimalSchema,
  TEXT_LIMITS,
} from './field-schemas';
import type { Fuel, FuelUnit } from './fuel';
import { formatLegRoute, type Leg, type LegTimeKey, type OperationKind } from './leg';
import { getTypedLegTimes, resolveLegTimes, type TypedLegTimes } from './typed-leg-times';

export const OIL_FIELDS = ['engine1Oil', 'engine2Oil', 'engine3Oil', 'engine4Oil'] as const;
type OilField = (typeof OIL_FIELDS)[number];

const AIRPORT_CODE = /^[A-Z0-9]{3,4}$/;
const MAX_FUEL_TENTHS = 5_000_000;
const MAX_OIL_TENTHS = 999;
const MAX_COUNT_PER_LEG = 99;

type PickedValues = {
  date: CalendarDate;
  fuelUpliftUnit: FuelUnit;
  fuelRemainingUnit: FuelUnit;
  passengerIds: string[];
  operationKind: OperationKind | null;
};

export type LegFormValues = TypedLegTimes &
  PickedValues &
  Record<OilField | 'fuelUplift' | 'fuelRemaining' | 'landings' | 'engineCycles', string> &
  Record<'fromAirport' | 'toAirport' | 'remarks', string>;

/** Fuel and oil are in tenths. */
type ParsedLegForm = TypedLegTimes &
  PickedValues &
  Record<OilField | 'fuelUplift' | 'fuelRemaining', number | null> &
  Pick<Leg, 'fromAirport' | 'toAirport' | 'remarks' | 'landings' | 'engineCycles'>;

export function normalizeAirportCode(text: string): string {
  return text.normalize('NFKC').trim().toUpperCase();
}

/** Checks the form of the code only, so an unknown airport is valid. */
export function isAirportCode(text: string): boolean {
  return AIRPORT_CODE.test(normalizeAirportCode(text));
}

/** defaultFuelUnit applies only to a fuel value that is blank. */
export function getLegFormValues(
  leg: Leg,
  defaultFuelUnit: FuelUnit,
  decimalSeparator: string,
): LegFormValues {
  function formatTenths(tenths: number | null | undefined): string {
    return formatTrimmedDecimal(tenths ?? null, { fractionDigits: 1, decimalSeparator });
  }
  return {
    fromAirport: leg.fromAirport ?? '',
    toAirport: leg.toAirport ?? '',
    date: leg.date,
    ...getTypedLegTimes(leg),
    fuelUplift: formatTenths(leg.fuelUplift?.quantityTenths),
    fuelUpliftUnit: leg.fuelUplift?.unit ?? defaultFuelUnit,
    fuelRemaining: formatTenths(leg.fuelRemaining?.quantityTenths),
    fuelRemainingUnit: leg.fuelRemaining?.unit ?? defaultFuelUnit,
    passengerIds: leg.passengerIds,
    remarks: leg.remarks ?? '',
    landings: String(leg.landings),
    engineCycles: String(leg.engineCycles),
    operationKind: leg.operationKind,
    engine1Oil: formatTenths(leg.oilAddedTenths[0]),
    engine2Oil: formatTenths(leg.oilAddedTenths[1]),
    engine3Oil: formatTenths(leg.oilAddedTenths[2]),
    engine4Oil: formatTenths(leg.oilAddedTenths[3]),
  };
}

function createAirportSchema(label: string): yup.StringSchema<string | null> {
  return yup
    .string()
    .transform((text: string) => normalizeAirportCode(text) || null)
    .matches(AIRPORT_CODE, `${label} must be 3 or 4 letters or digits.`)
    .defined()
    .nullable();
}

export function createLegSchema(
  values: LegFormValues,
  decimalSeparator: string,
): yup.Schema<ParsedLegForm> {
  const { errors } = resolveLegTimes(values);
  const tenths = { decimalSeparator, fractionDigits: 1, minimum: 0 };
  const fuel = { ...tenths, maximum: MAX_FUEL_TENTHS };
  const oil = { ...tenths, maximum: MAX_OIL_TENTHS };
  const count = { decimalSeparator, fractionDigits: 0, minimum: 0, maximum: MAX_COUNT_PER_LEG };

  function createTimeSchema(key: LegTimeKey): yup.StringSchema<string> {
    const error = errors.find((candidate) => candidate.key === key);
    return yup
      .string()
      .defined()
      .test('legTime', error?.message ?? '', () => error === undefined);
  }

  return yup.object({
    fromAirport: createAirportSchema('From'),
    toAirport: createAirportSchema('To'),
    date: yup.string().required(),
    outTime: createTimeSchema('outMinutes'),
    offTime: createTimeSchema('offMinutes'),
    onTime: createTimeSchema('onMinutes'),
    inTime: createTimeSchema('inMinutes'),
    nextDayKey: yup.string<LegTimeKey>().defined().nullable(),
    nextDayClockMinutes: yup.number().defined().nullable(),
    fuelUplift: createOptionalDecimalSchema({ ...fuel, label: 'Fuel uplift' }),
    fuelUpliftUnit: yup.string<FuelUnit>().required(),
    fuelRemaining: createOptionalDecimalSchema({ ...fuel, label: 'Fuel remaining' }),
    fuelRemainingUnit: yup.string<FuelUnit>().required(),
    passengerIds: yup.array(yup.string().required()).defined(),
    remarks: createOptionalTextSchema('Remarks', TEXT_LIMITS.paragraph),
    landings: createRequiredDecimalSchema({ ...count, label: 'Landings' }),
    engineCycles: createRequiredDecimalSchema({ ...count, label: 'Engine cycles' }),
    operationKind: yup.string<OperationKind>().defined().nullable(),
    engine1Oil: createOptionalDecimalSchema({ ...oil, label: 'Engine 1 oil' }),
    engine2Oil: createOptionalDecimalSchema({ ...oil, label: 'Engine 2 oil' }),
    engine3Oil: createOptionalDecimalSchema({ ...oil, label: 'Engine 3 oil' }),
    engine4Oil: createOptionalDecimalSchema({ ...oil, label: 'Engine 4 oil' }),
  });
}

function createFuel(quantityTenths: number | null, unit: FuelUnit): Fuel | null {
  return quantityTenths === null ? null : { quantityTenths, unit };
}

export function getParsedLeg(parsed: ParsedLegForm): Omit<Leg, 'id' | 'tripId'> {
  const oilAddedTenths = OIL_FIELDS.map((name) => parsed[name]);
  return {
    fromAirport: parsed.fromAirport,
    toAirport: parsed.toAirport,
    date: parsed.date,
    ...resolveLegTimes(parsed).times,
    fuelUplift: createFuel(parsed.fuelUplift, parsed.fuelUpliftUnit),
    fuelRemaining: createFuel(parsed.fuelRemaining, parsed.fuelRemainingUnit),
    passengerIds: parsed.passengerIds,
    remarks: parsed.remarks,
    landings: parsed.landings,
    engineCycles: parsed.engineCycles,
    operationKind: parsed.operationKind,
    oilAddedTenths: dropRightWhile(oilAddedTenths, (tenths) => tenths === null),
  };
}

export function formatLegDraftTitle(values: LegFormValues): string {
  const [fromAirport = null, toAirport = null] = [values.fromAirport, values.toAirport].map(
    (text) => normalizeAirportCode(text).slice(0, TEXT_LIMITS.code) || null,
  );
  return fromAirport || toAirport ? formatLegRoute({ fromAirport, toAirport }) : 'New leg';
}

/** True when a field under "More" differs from its default. */
export function hasExtraLegValues(values: LegFormValues): boolean {
  return (
    values.landings !== '1' ||
    values.engineCycles !== '1' ||
    values.operationKind !== null ||
    OIL_FIELDS.some((name) => values[name] !== '')
  );
}
