import { formatDateRange } from '@/domain/dates';
import { formatHours } from '@/domain/duration';
import { calculateBlockHourTenths, calculateLegTotals } from '@/domain/leg';
import { formatMoney, sumByCurrency } from '@/domain/money';
import { calculateDueToPilot } from '@/domain/reimbursement';
import { getTripDateRange, type TripSheet } from '@/domain/trip';
import { type Html, buildHtml } from '../html';

const MAX_LARGE_VALUE_LENGTH = 12;

function renderParty(label: string, name: string | null): Html | null {
  return name === null
    ? null
    : buildHtml`<div><div class="label">${label}</div><b>${name}</b></div>`;
}

function renderMetric(label: string, values: string[]): Html | null {
  if (values.length === 0) return null;
  const isCompact = values.length > 1 || values.join('').length > MAX_LARGE_VALUE_LENGTH;
  return buildHtml`<div class="${isCompact && 'compact'}">
    ${values.map((value) => buildHtml`<b>${value}</b>`)}<span class="muted">${label}</span></div>`;
}

export function renderHeader(sheet: TripSheet): Html {
  const { aircraft, legs, expenses } = sheet;
  const dateRange = getTripDateRange(legs);
  const totals = calculateLegTotals(legs);
  const hasBlockTime = legs.some((leg) => calculateBlockHourTenths(leg) !== null);
  return buildHtml`
    <header>
      <div>
        <div class="label">Trip sheet and expense report</div>
        <h1>${aircraft.registration} · Trip ${sheet.tripNumber}</h1>
      </div>
      <div class="dates">
        <b>${dateRange && `${formatDateRange(...dateRange)} (UTC)`}</b>
        <div class="muted">${aircraft.type}${aircraft.type && aircraft.serial && ' · '}<span>${aircraft.serial && `S/N ${aircraft.serial}`}</span></div>
      </div>
    </header>
    <div class="parties">
      ${renderParty('Operator', aircraft.operator)}${renderParty('Client', sheet.client)}
      ${renderParty('PIC', sheet.picName)}${renderParty('SIC', sheet.sicName)}
    </div>
    <div class="summary">
      ${renderMetric('Flight time', [formatHours(totals.flightHourTenths)])}
      ${hasBlockTime && renderMetric('Block time', [formatHours(totals.blockHourTenths)])}
      ${renderMetric('Expenses', sumByCurrency(expenses).map(formatMoney))}
      ${renderMetric('Due to pilot', calculateDueToPilot(expenses).map(formatMoney))}
    </div>`;
}
