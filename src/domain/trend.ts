import groupBy from 'lodash/groupBy';
import type { AircraftDetails, TorqueUnit } from './aircraft';
import type { Instant } from './dates';
import { formatLegRoute, type Leg } from './leg';

/** Each value is an integer scaled by the fractionDigits of its TrendParameter. Null is blank. */
export type FlightConditions = Record<'altitudeFeet' | 'oatTenths' | 'iasKnots', number | null>;

export type EngineValues = Record<
  | 'n1Tenths'
  | 'n2Tenths'
  | 'torqueFootPoundTenths'
  | 'torquePsiTenths'
  | 'torquePercentTenths'
  | 'npTenths'
  | 'ngTenths'
  | 'ittCelsius'
  | 'fuelFlowTenths'
  | 'oilPressureTenths'
  | 'oilTemperatureCelsius',
  number | null
>;

/** One engine's values at one moment. The readings that were typed together share entryId. */
export type TrendReading = FlightConditions &
  EngineValues & {
    entryId: string;
    tripId: string;
    legId: string | null;
    enginePosition: number;
    takenAt: Instant;
  };

export type TrendParameter<Key> = {
  key: Key;
  label: string;
  unit: string;
  fractionDigits: number;
  /** Inclusive bounds of a plausible value, scaled by 10^fractionDigits. */
  minimum: number;
  maximum: number;
};

export type EngineParameter = TrendParameter<keyof EngineValues>;

export type EngineConfiguration = Pick<AircraftDetails, 'engineKind' | 'torqueUnit'>;

function defineParameter<Key extends keyof TrendReading>(
  key: Key,
  label: string,
  unit: string,
  fractionDigits: number,
  [minimum, maximum]: [number, number],
): TrendParameter<Key> {
  const scale = 10 ** fractionDigits;
  return { key, label, unit, fractionDigits, minimum: minimum * scale, maximum: maximum * scale };
}

export const CONDITION_PARAMETERS: TrendParameter<keyof FlightConditions>[] = [
  defineParameter('altitudeFeet', 'Altitude', 'ft', 0, [-2000, 60_000]),
  defineParameter('oatTenths', 'OAT', '°C', 1, [-90, 60]),
  defineParameter('iasKnots', 'IAS', 'kt', 0, [0, 600]),
];

const COMMON_ENGINE_PARAMETERS = [
  defineParameter('ittCelsius', 'ITT', '°C', 0, [100, 1300]),
  defineParameter('fuelFlowTenths', 'Fuel flow', 'pph', 1, [0, 20_000]),
  defineParameter('oilPressureTenths', 'Oil pressure', 'psi', 1, [0, 400]),
  defineParameter('oilTemperatureCelsius', 'Oil temp', '°C', 0, [-60, 250]),
];

const JET_PARAMETERS = [
  defineParameter('n1Tenths', 'N1', '%', 1, [0, 120]),
  defineParameter('n2Tenths', 'N2', '%', 1, [0, 120]),
];

/** Each unit has its own key, so a stored value or a draft keeps the unit that it was typed in. */
const TORQUE_PARAMETERS: Record<TorqueUnit, EngineParameter> = {
  'ft-lb': defineParameter('torqueFootPoundTenths', 'Torque', 'ft-lb', 1, [0, 10_000]),
  psi: defineParameter('torquePsiTenths', 'Torque', 'psi', 1, [0, 100]),
  '%': defineParameter('torquePercentTenths', 'Torque', '%', 1, [0, 160]),
};

const TURBOPROP_PARAMETERS = [
  defineParameter('npTenths', 'Np', 'rpm', 1, [0, 3000]),
  defineParameter('ngTenths', 'Ng', '%', 1, [0, 120]),
];

export const ALL_ENGINE_PARAMETERS: EngineParameter[] = [
  ...JET_PARAMETERS,
  ...Object.values(TORQUE_PARAMETERS),
  ...TURBOPROP_PARAMETERS,
  ...COMMON_ENGINE_PARAMETERS,
];

/**
 * Lists the parameters that the aircraft's gauges show, and any other for which hasValue is true.
 * Values that were recorded before engineKind or torqueUnit changed thus stay visible.
 */
export function listEngineParameters(
  { engineKind, torqueUnit }: EngineConfiguration,
  hasValue: (key: keyof EngineValues) => boolean = () => false,
): EngineParameter[] {
  const gaugeParameters: EngineParameter[] = [
    ...(engineKind === 'Jet'
      ? JET_PARAMETERS
      : [TORQUE_PARAMETERS[torqueUnit], ...TURBOPROP_PARAMETERS]),
    ...COMMON_ENGINE_PARAMETERS,
  ];
  return ALL_ENGINE_PARAMETERS.filter(
    (parameter) => gaugeParameters.includes(parameter) || hasValue(parameter.key),
  );
}

/** Lists the parameters that a table of readings needs. */
export function listReadingParameters(
  configuration: EngineConfiguration,
  readings: EngineValues[],
): EngineParameter[] {
  return listEngineParameters(configuration, (key) =>
    readings.some((reading) => reading[key] !== null),
  );
}

export function listEnginePositions(engineCount: number): number[] {
  return Array.from({ length: engineCount }, (_, index) => index + 1);
}

/** The readings that were typed together. They share their leg, time and flight conditions. */
export type TrendEntry = [TrendReading, ...TrendReading[]];

export function groupReadingsByEntry(readings: TrendReading[]): TrendEntry[] {
  return Object.values(groupBy(readings, (reading) => reading.entryId)) as TrendEntry[];
}

/** Gives "Leg 1 · KTEB → KASE", or "No leg" when legs does not contain legId. */
export function formatReadingLeg(legs: Leg[], legId: string | null): string {
  const index = legs.findIndex((leg) => leg.id === legId);
  const leg = legs[index];
  return leg ? `Leg ${index + 1} · ${formatLegRoute(leg)}` : 'No leg';
}
