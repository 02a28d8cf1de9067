import type { Expense } from './expense';
import { type Money, sumByCurrency } from './money';

/** Totals the expenses that the pilot is reimbursed for, per currency. */
export function calculateDueToPilot(expenses: Expense[]): Money[] {
  return sumByCurrency(expenses.filter((expense) => expense.isReimbursed));
}

/** Returns due minus paid, for the currencies in which something remains. */
export function subtractPayments(due: Money[], paid: Money[]): Money[] {
  const credits = paid.map(({ currency, amountMinorUnits }) => ({
    currency,
    amountMinorUnits: -amountMinorUnits,
  }));
  return sumByCurrency([...due, ...credits]).filter((balance) => balance.amountMinorUnits > 0);
}
