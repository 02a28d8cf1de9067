import { type CalendarDate, getLocalDate } from '@/domain/dates';
import { calculateDueToPilot, subtractPayments } from '@/domain/reimbursement';
import { RuleError } from '@/domain/rule-error';
import type { TripPayment } from '@/domain/trip';
import type { Reader, Transaction } from './database';
import { listTripExpenses } from './expenses';
import { getTrip } from './trips';

export function listTripPayments(reader: Reader, tripId: string): Promise<TripPayment[]> {
  return reader.getAll(
    `SELECT id, date, currency, amount_minor_units AS amountMinorUnits FROM trip_payments
     WHERE trip_id = :tripId ORDER BY date, rowid`,
    { tripId },
  );
}

export async function insertPayments(
  transaction: Transaction,
  tripId: string,
  payments: TripPayment[],
): Promise<void> {
  for (const payment of payments) {
    await transaction.run(
      `INSERT INTO trip_payments (id, trip_id, date, currency, amount_minor_units)
       VALUES (:id, :tripId, :date, :currency, :amountMinorUnits)`,
      { ...payment, tripId },
    );
  }
}

/** Records what is owed now as paid today, one payment per currency, and returns the payments. */
export async function markTripPaid(
  transaction: Transaction,
  tripId: string,
): Promise<TripPayment[]> {
  const trip = await getTrip(transaction, tripId);
  if (trip.status === 'Draft') throw new RuleError('Close the trip before you mark it paid.');
  const due = calculateDueToPilot(await listTripExpenses(transaction, tripId));
  const owed = subtractPayments(due, await listTripPayments(transaction, tripId));
  const date = getLocalDate(transaction.now);
  const payments = owed.map((money) => ({ ...money, id: transaction.createId(), date }));
  await insertPayments(transaction, tripId, payments);
  return payments;
}

export async function deletePayments(
  transaction: Transaction,
  payments: TripPayment[],
): Promise<void> {
  for (const payment of payments) {
    await transaction.run('DELETE FROM trip_payments WHERE id = :id', payment);
  }
}

export function setPaymentDate(
  transaction: Transaction,
  id: string,
  date: CalendarDate,
): Promise<void> {
  return transaction.run('UPDATE trip_payments SET date = :date WHERE id = :id', { id, date });
}
