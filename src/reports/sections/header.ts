import { formatDateRange } from '@/domain/dates';
import { formatHours } from '@/domain/duration';
import { calculateBlockHourTenths, calculateLegTotals, type Leg } from '@/domain/leg';
import { formatMoney, sumByCurrency } from '@/domain/money';
import { calculateDueToPilot, subtractPayments } from '@/domain/reimbursement';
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

/** Names the leg count of a partial total, which could otherwise be less than the flight time. */
function renderBlockTime(legs: Leg[]): Html | null {
  const legCount = legs.filter((leg) => calculateBlockHourTenths(leg) !== null).length;
  if (legCount === 0) return null;
  const label = legCount < legs.length ? `Block, ${legCount} of ${legs.length} legs` : 'Block time';
  return renderMetric(label, [formatHours(calculateLegTotals(legs).blockHourTenths)]);
}

/** After a payment it is the remainder, so that a report that is sent again is not paid twice. */
function renderBalance({ expenses, payments }: TripSheet): Html | null {
  const due = calculateDueToPilot(expenses);
  if (payments.length === 0) return renderMetric('Due to pilot', due.map(formatMoney));
  const owed = subtractPayments(due, payments);
  return owed.length === 0
    ? renderMetric('Due to pilot', ['Paid'])
    : renderMetric('Still owed to pilot', owed.map(formatMoney));
}

export function renderHeader(sheet: TripSheet): Html {
  const { aircraft, legs, expenses } = sheet;
  const dateRange = getTripDateRange(legs);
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
      ${renderMetric('Flight time', [formatHours(calculateLegTotals(legs).flightHourTenths)])}
      ${renderBlockTime(legs)}
      ${renderMetric('Expenses', sumByCurrency(expenses).map(formatMoney))}
      ${renderBalance(sheet)}
    </div>`;
}
