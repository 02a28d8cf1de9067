import { getUtcDate } from '@/domain/dates';
import {
  CONDITION_PARAMETERS,
  type EngineConfiguration,
  listReadingParameters,
} from '@/domain/trend';
import type { TrendExportRow } from '@/domain/trend-export';
import { convertScaledCell, formatCsv } from './csv';

const IDENTITY_HEADERS = [
  'Registration',
  'Type',
  'Aircraft serial',
  'Engine position',
  'Engine serial',
  'Date (UTC)',
  'Trip',
  'From',
  'To',
];

/** One row per reading, as docs/trend-export.md describes. A blank value is a blank cell. */
export function createTrendCsv(rows: TrendExportRow[], configuration: EngineConfiguration): string {
  const parameters = [...CONDITION_PARAMETERS, ...listReadingParameters(configuration, rows)];
  return formatCsv([
    [...IDENTITY_HEADERS, ...parameters.map(({ label, unit }) => `${label} (${unit})`)],
    ...rows.map((row) => [
      row.registration,
      row.type,
      row.serial,
      row.enginePosition,
      row.engineSerial,
      getUtcDate(row.takenAt),
      row.tripNumber,
      row.fromAirport,
      row.toAirport,
      ...parameters.map(({ key, fractionDigits }) => convertScaledCell(row[key], fractionDigits)),
    ]),
  ]);
}
