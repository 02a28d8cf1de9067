import { formatDateRange } from '@/domain/dates';
import { formatHours } from '@/domain/duration';
import { calculateLegTotals, type Leg } from '@/domain/leg';
import { formatMoneyTotals, sumByCurrency } from '@/domain/money';
import { calculateDueToPilot, subtractPayments } from '@/domain/reimbursement';
import { formatCount } from '@/domain/text';
import { getTripDateRange, type TripSheet } from '@/domain/trip';

/** Gives "KTEB → KASE → KVNY". */
function formatRoute(legs: Leg[]): string {
  const airports = legs.flatMap((leg, index) => {
    const isContinued = leg.fromAirport === legs[index - 1]?.toAirport;
    return isContinued ? [leg.toAirport] : [leg.fromAirport, leg.toAirport];
  });
  return airports.filter((airport) => airport !== null).join(' → ');
}

function formatTripTitle({ aircraft, tripNumber, legs }: TripSheet): string {
  const dateRange = getTripDateRange(legs);
  const title = `${aircraft.registration} trip ${tripNumber}`;
  return dateRange ? `${title}, ${formatDateRange(...dateRange)}` : title;
}

export function formatTripSubject(sheet: TripSheet): string {
  return `Trip sheet: ${formatTripTitle(sheet)}`;
}

export function formatTripBody(sheet: TripSheet): string {
  const { legs, expenses, payments } = sheet;
  const flightHours = formatHours(calculateLegTotals(legs).flightHourTenths);
  const due = calculateDueToPilot(expenses);
  const groundingSystems = sheet.squawks
    .filter(({ severity, status }) => severity === 'Grounding' && status === 'Open')
    .map(({ system }) => system);
  const details = {
    Client: sheet.client,
    Route: formatRoute(legs),
    'Flight time': `${flightHours} h, ${formatCount(legs.length, 'leg')}`,
    Expenses: formatMoneyTotals(sumByCurrency(expenses)),
    'Due to pilot': formatMoneyTotals(due),
    'Still owed':
      payments.length > 0 && (formatMoneyTotals(subtractPayments(due, payments)) || 'Nothing'),
    'Open grounding squawk': groundingSystems.join(', '),
  };
  const lines = Object.entries(details).flatMap(([label, text]) =>
    text ? `${label}: ${text}` : [],
  );
  return `The trip sheet for ${formatTripTitle(sheet)} is attached.\n\n${lines.join('\n')}\n`;
}
