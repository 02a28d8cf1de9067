import * as yup from 'yup';
import { formatTrimmedDecimal, normalizeNumberText } from './decimal';
import { createOptionalDecimalSchema } from './field-schemas';
import {
  ALL_ENGINE_PARAMETERS,
  CONDITION_PARAMETERS,
  type EngineValues,
  type FlightConditions,
  listEnginePositions,
  type TrendParameter,
  type TrendReading,
} from './trend';

type EngineFieldName = `${keyof EngineValues}Engine${1 | 2 | 3 | 4}`;

export type TrendFieldName = keyof FlightConditions | EngineFieldName;

export type TrendFormValues = Record<TrendFieldName, string> & { legId: string | null };

type ParsedTrendForm = Record<TrendFieldName, number | null> & { legId: string | null };

/** What is typed for one engine, with the conditions that the engines share. */
export type TypedReading = FlightConditions & EngineValues & { enginePosition: number };

type FormOptions = { engineCount: number; decimalSeparator: string };

export function getEngineFieldName(key: keyof EngineValues, position: number): TrendFieldName {
  return `${key}Engine${position}` as EngineFieldName;
}

/** readings are those of one entry, and empty for a new one. */
export function getTrendFormValues(
  readings: TrendReading[],
  legId: string | null,
  { engineCount, decimalSeparator }: FormOptions,
): TrendFormValues {
  const values = { legId } as TrendFormValues;
  for (const { key, fractionDigits } of CONDITION_PARAMETERS) {
    const value = readings[0]?.[key] ?? null;
    values[key] = formatTrimmedDecimal(value, { fractionDigits, decimalSeparator });
  }
  for (const position of listEnginePositions(engineCount)) {
    const reading = readings.find(({ enginePosition }) => enginePosition === position);
    for (const { key, fractionDigits } of ALL_ENGINE_PARAMETERS) {
      values[getEngineFieldName(key, position)] = formatTrimmedDecimal(reading?.[key] ?? null, {
        fractionDigits,
        decimalSeparator,
      });
    }
  }
  return values;
}

/** A sign without digits is blank: the sign button is pressed before the number is typed. */
function isBlankNumber(text: string): boolean {
  return /^[+-]?$/.test(normalizeNumberText(text));
}

/** Gives "-56" for "56", "56" for "-56", and "-" for blank text. */
export function toggleSign(text: string): string {
  const normalizedText = normalizeNumberText(text);
  const digits = normalizedText.replace(/^[+-]/, '');
  return normalizedText.startsWith('-') ? digits : `-${digits}`;
}

/** Converts "FL430" to 43000 feet. Returns null for any other form. */
function parseFlightLevel(text: string): number | null {
  const match = /^FL ?(\d{2,3})$/i.exec(normalizeNumberText(text));
  return match && Number(match[1]) * 100;
}

function createValueSchema(
  parameter: TrendParameter<string>,
  decimalSeparator: string,
): yup.NumberSchema<number | null> {
  return createOptionalDecimalSchema({ ...parameter, decimalSeparator }).transform(
    (value: number | null, text: string) => {
      if (isBlankNumber(text)) return null;
      return parameter.key === 'altitudeFeet' ? (parseFlightLevel(text) ?? value) : value;
    },
  );
}

export function hasEngineText(values: TrendFormValues, position: number): boolean {
  return ALL_ENGINE_PARAMETERS.some(
    ({ key }) => !isBlankNumber(values[getEngineFieldName(key, position)]),
  );
}

export function createTrendSchema(
  values: TrendFormValues,
  { engineCount, decimalSeparator }: FormOptions,
): yup.Schema<ParsedTrendForm> {
  const positions = listEnginePositions(engineCount);
  const shape: Partial<Record<TrendFieldName, yup.NumberSchema<number | null>>> = {};
  for (const parameter of CONDITION_PARAMETERS) {
    shape[parameter.key] = createValueSchema(parameter, decimalSeparator);
  }
  for (const parameter of ALL_ENGINE_PARAMETERS) {
    const schema = createValueSchema(parameter, decimalSeparator);
    for (const position of positions) shape[getEngineFieldName(parameter.key, position)] = schema;
  }
  // An error must belong to a field, and every aircraft has this one.
  if (!positions.some((position) => hasEngineText(values, position))) {
    shape.ittCelsiusEngine1 = shape.ittCelsiusEngine1?.required('Enter at least one engine value.');
  }
  const schema = yup.object({ ...shape, legId: yup.string().defined().nullable() });
  return schema as unknown as yup.Schema<ParsedTrendForm>;
}

/** Returns the position of the first engine that has an invalid value. */
export function findInvalidEngine(
  values: TrendFormValues,
  { engineCount, decimalSeparator }: FormOptions,
): number | undefined {
  return listEnginePositions(engineCount).find((position) =>
    ALL_ENGINE_PARAMETERS.some((parameter) => {
      const text = values[getEngineFieldName(parameter.key, position)];
      return !createValueSchema(parameter, decimalSeparator).isValidSync(text);
    }),
  );
}

/** Returns one reading for each engine that has a value. */
export function listTypedReadings(parsed: ParsedTrendForm, engineCount: number): TypedReading[] {
  const { altitudeFeet, oatTenths, iasKnots } = parsed;
  return listEnginePositions(engineCount).flatMap((enginePosition) => {
    const engineValues = {} as EngineValues;
    for (const { key } of ALL_ENGINE_PARAMETERS) {
      engineValues[key] = parsed[getEngineFieldName(key, enginePosition)];
    }
    if (Object.values(engineValues).every((value) => value === null)) return [];
    return { enginePosition, altitudeFeet, oatTenths, iasKnots, ...engineValues };
  });
}
