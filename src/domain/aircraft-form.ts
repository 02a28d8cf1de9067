import * as yup from 'yup';
import type { Aircraft, AircraftDetails, EngineKind, TorqueUnit } from './aircraft';
import {
  type CounterFormValues,
  createCounterSchema,
  getCounterFormValues,
  getParsedCounters,
} from './counter-form';
import { type Counter, ENGINE_COMPONENTS, findCounter, listComponents } from './counters';
import { createOptionalTextSchema, createRequiredTextSchema, TEXT_LIMITS } from './field-schemas';

export type AircraftFormValues = CounterFormValues &
  Record<`${(typeof ENGINE_COMPONENTS)[number]}Serial`, string> & {
    registration: string;
    type: string;
    serial: string;
    operator: string;
    engineCount: number;
    engineKind: EngineKind;
    torqueUnit: TorqueUnit;
    hasApu: boolean;
  };

const detailsSchema = yup.object({
  registration: createRequiredTextSchema('Registration', TEXT_LIMITS.code).uppercase(),
  type: createOptionalTextSchema('Type', TEXT_LIMITS.name),
  serial: createOptionalTextSchema('Serial number', TEXT_LIMITS.name),
  operator: createOptionalTextSchema('Operator', TEXT_LIMITS.name),
  engineCount: yup.number().min(1).max(ENGINE_COMPONENTS.length).required(),
  engineKind: yup.string<EngineKind>().required(),
  torqueUnit: yup.string<TorqueUnit>().required(),
  hasApu: yup.boolean().required(),
  engine1Serial: createOptionalTextSchema('Engine 1 serial', TEXT_LIMITS.name),
  engine2Serial: createOptionalTextSchema('Engine 2 serial', TEXT_LIMITS.name),
  engine3Serial: createOptionalTextSchema('Engine 3 serial', TEXT_LIMITS.name),
  engine4Serial: createOptionalTextSchema('Engine 4 serial', TEXT_LIMITS.name),
});

type ParsedAircraftForm = yup.InferType<typeof detailsSchema>;

export function getAircraftFormValues(
  aircraft: Aircraft | null,
  decimalSeparator: string,
): AircraftFormValues {
  const counters = aircraft?.counters ?? [];
  return {
    registration: aircraft?.registration ?? '',
    type: aircraft?.type ?? '',
    serial: aircraft?.serial ?? '',
    operator: aircraft?.operator ?? '',
    engineCount: aircraft?.engineCount ?? 2,
    engineKind: aircraft?.engineKind ?? 'Jet',
    torqueUnit: aircraft?.torqueUnit ?? 'ft-lb',
    hasApu: findCounter(counters, 'apu') !== undefined,
    engine1Serial: aircraft?.engineSerials[0] ?? '',
    engine2Serial: aircraft?.engineSerials[1] ?? '',
    engine3Serial: aircraft?.engineSerials[2] ?? '',
    engine4Serial: aircraft?.engineSerials[3] ?? '',
    ...getCounterFormValues(counters, decimalSeparator),
  };
}

export function createAircraftSchema(
  { engineCount, hasApu }: AircraftFormValues,
  decimalSeparator: string,
): yup.Schema<ParsedAircraftForm> {
  const counterSchema = createCounterSchema(listComponents(engineCount, hasApu), decimalSeparator);
  return detailsSchema.concat(counterSchema as yup.ObjectSchema<object>);
}

export function getParsedAircraft(parsed: ParsedAircraftForm): AircraftDetails & {
  counters: Counter[];
} {
  const { registration, type, serial, operator, engineCount, engineKind, torqueUnit, hasApu } =
    parsed;
  return {
    registration,
    type,
    serial,
    operator,
    engineCount,
    engineKind,
    torqueUnit,
    engineSerials: ENGINE_COMPONENTS.slice(0, engineCount).map((name) => parsed[`${name}Serial`]),
    counters: getParsedCounters(listComponents(engineCount, hasApu), parsed),
  };
}

/** True for the fields whose change alters the aircraft's counters. */
export function isCounterField(name: keyof AircraftFormValues): boolean {
  return /(Hours|Cycles)$/.test(name) || name === 'engineCount' || name === 'hasApu';
}
