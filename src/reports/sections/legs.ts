import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { formatClockTime, getDayOffset } from '@/domain/clock-time';
import { formatMonthDay } from '@/domain/dates';
import { formatShortDecimal } from '@/domain/decimal';
import { formatHours } from '@/domain/duration';
import { formatFuel, sumFuelByUnit } from '@/domain/fuel';
import {
  calculateBlockHourTenths,
  calculateFlightHourTenths,
  calculateLegTotals,
  formatLegRoute,
  type Leg,
  type LegTimes,
} from '@/domain/leg';
import type { TripSheet } from '@/domain/trip';
import { type Html, type HtmlContent, buildHtml } from '../html';
import { hasCustomCycles, listPassengerNames } from '../leg-values';
import { type Column, renderLines, renderTable } from '../report-table';

type NumberedLeg = Leg & { number: number };

const NUMBER_COLUMN: Column<NumberedLeg> = { label: '#', width: 32, getCell: (leg) => leg.number };

function renderTime(minutes: number | null): HtmlContent {
  if (minutes === null) return null;
  const dayOffset = getDayOffset(minutes);
  return [formatClockTime(minutes), dayOffset > 0 && buildHtml`<sup>+${dayOffset}</sup>`];
}

function createTimeColumn(label: string, key: keyof LegTimes): Column<Leg> {
  return { label, width: 54, isNumeric: true, getCell: (leg) => renderTime(leg[key]) };
}

/** A column of tenths with their total. */
function createSumColumn(
  label: string,
  legs: Leg[],
  getTenths: (leg: Leg) => number | null,
  formatTenths: (tenths: number) => string,
): Column<Leg> {
  return {
    label,
    width: 49,
    isNumeric: true,
    getCell: (leg) => {
      const tenths = getTenths(leg);
      return tenths === null ? null : formatTenths(tenths);
    },
    total: formatTenths(sumBy(legs, (leg) => getTenths(leg) ?? 0)),
  };
}

function renderLegTable(legs: NumberedLeg[]): Html[] {
  const upliftTotals = sumFuelByUnit(legs.map((leg) => leg.fuelUplift));
  return renderTable<NumberedLeg>({
    title: 'Legs',
    rows: legs,
    columns: [
      NUMBER_COLUMN,
      { label: 'Date', width: 52, getCell: (leg) => formatMonthDay(leg.date), total: 'Total' },
      { label: 'From', width: 51, getCell: (leg) => leg.fromAirport },
      { label: 'To', width: 51, getCell: (leg) => leg.toAirport },
      createTimeColumn('Out', 'outMinutes'),
      createTimeColumn('Off', 'offMinutes'),
      createTimeColumn('On', 'onMinutes'),
      createTimeColumn('In', 'inMinutes'),
      createSumColumn('Flight', legs, calculateFlightHourTenths, formatHours),
      createSumColumn('Block', legs, calculateBlockHourTenths, formatHours),
      {
        label: 'Uplift',
        width: 78,
        isNumeric: true,
        getCell: (leg) => leg.fuelUplift && formatFuel(leg.fuelUplift),
        total: renderLines(upliftTotals.map(formatFuel)),
      },
      {
        label: 'Remaining',
        width: 70,
        isNumeric: true,
        getCell: (leg) => leg.fuelRemaining && formatFuel(leg.fuelRemaining),
      },
      { label: 'Pax', width: 34, isNumeric: true, getCell: (leg) => leg.passengerIds.length },
    ],
  });
}

/** Names each set of passengers once: "Legs 2, 3: Dana Whitlock, Inés Carreño." */
function renderPassengers(sheet: TripSheet, legs: NumberedLeg[]): Html[] {
  const legsWithPassengers = legs.filter((leg) => leg.passengerIds.length > 0);
  const groups = groupBy(
    legsWithPassengers,
    (leg) => `${listPassengerNames(sheet, leg).join(', ')}.`,
  );
  const sentences = Object.entries(groups).map(([names, group]) => {
    const numbers = group.map((leg) => leg.number).join(', ');
    return buildHtml`<b>${group.length > 1 ? 'Legs' : 'Leg'} ${numbers}:</b> ${names} `;
  });
  return sentences.length > 0 ? [buildHtml`<p class="muted">${sentences}</p>`] : [];
}

function renderLegDetails(legs: NumberedLeg[], engineCount: number): Html[] {
  const { landings, engineCycles } = calculateLegTotals(legs);
  const cycleColumns: Column<Leg>[] = [
    {
      label: 'Landings',
      width: 70,
      isNumeric: true,
      getCell: (leg) => leg.landings,
      total: landings,
    },
    {
      label: 'Engine cycles',
      width: 95,
      isNumeric: true,
      getCell: (leg) => leg.engineCycles,
      total: engineCycles,
    },
  ];
  const oilColumns = range(engineCount).map((index) => ({
    ...createSumColumn(
      `Oil, eng ${index + 1}`,
      legs,
      (leg) => leg.oilAddedTenths[index] ?? null,
      (tenths) => `${formatShortDecimal(tenths, 1)} qt`,
    ),
    width: 72,
  }));
  const numericColumns = [...(hasCustomCycles(legs) ? cycleColumns : []), ...oilColumns];
  const hasNumbers = numericColumns.some(({ getCell }) =>
    legs.some((leg) => getCell(leg) !== null),
  );
  if (!hasNumbers && legs.every((leg) => leg.operationKind === null)) return [];

  return renderTable<NumberedLeg>({
    title: 'Leg details',
    rows: legs,
    columns: [
      NUMBER_COLUMN,
      { label: 'Route', width: 110, getCell: formatLegRoute, total: hasNumbers && 'Total' },
      { label: 'Operation', width: 80, getCell: (leg) => leg.operationKind },
      ...numericColumns,
    ],
  });
}

function renderRemarks(legs: NumberedLeg[]): Html[] {
  return legs
    .filter((leg) => leg.remarks !== null)
    .map(
      (leg, index) => buildHtml`<div class="block">${index === 0 && buildHtml`<h2>Remarks</h2>`}
        <p class="text"><b>Leg ${leg.number} · ${formatLegRoute(leg)}:</b> ${leg.remarks}</p></div>`,
    );
}

export function renderLegs(sheet: TripSheet): Html[] {
  const legs = sheet.legs.map((leg, index) => ({ ...leg, number: index + 1 }));
  return [
    ...renderLegTable(legs),
    ...renderPassengers(sheet, legs),
    ...renderLegDetails(legs, sheet.aircraft.engineCount),
    ...renderRemarks(legs),
  ];
}
