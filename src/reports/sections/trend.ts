import { formatMonthDay, getUtcDate } from '@/domain/dates';
import { formatDecimal } from '@/domain/decimal';
import { CONDITION_PARAMETERS, listReadingParameters, type TrendReading } from '@/domain/trend';
import type { TripSheet } from '@/domain/trip';
import type { Html } from '../html';
import { type Column, renderTable } from '../report-table';

/** Omits the time of day, which is only an estimate for a reading typed after the flight. */
export function renderTrend({ aircraft, legs, trendReadings }: TripSheet): Html[] {
  const legNumbers = new Map(legs.map(({ id }, index) => [id, index + 1]));
  const parameters = [...CONDITION_PARAMETERS, ...listReadingParameters(aircraft, trendReadings)];
  const valueColumns = parameters.map(
    ({ key, label, unit, fractionDigits, maximum }): Column<TrendReading> => ({
      label,
      unit,
      width: label.length > 4 || maximum >= 10_000 ? 60 : 43,
      isNumeric: true,
      getCell: (reading) => {
        const value = reading[key];
        return value === null ? null : formatDecimal(value, fractionDigits);
      },
    }),
  );
  return renderTable<TrendReading>({
    title: 'Engine trend',
    rows: trendReadings,
    columns: [
      {
        label: 'Date',
        unit: 'UTC',
        width: 52,
        getCell: ({ takenAt }) => formatMonthDay(getUtcDate(takenAt)),
      },
      { label: 'Leg', width: 32, getCell: ({ legId }) => legNumbers.get(legId ?? '') ?? null },
      { label: 'Eng', width: 34, getCell: (reading) => reading.enginePosition },
      ...valueColumns,
    ],
  });
}
