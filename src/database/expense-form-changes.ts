import pick from 'lodash/pick';
import {
  type ExpenseFormValues,
  formatRateInput,
  getExpenseFormValues,
} from '@/domain/expense-form';
import type { Reader } from './database';
import { getExpenseDefaults, getRateDefaults, type LastRate } from './expense-history';
import { findExpenseType } from './expense-types';
import { findExpense } from './expenses';

type Changes = Partial<ExpenseFormValues>;

/** The fields that picking a rate type overwrites. */
const BILLING_FIELDS = ['currency', 'paymentTypeId', 'paymentTypeName'] as const;

/** The form of expenseId before the change. */
export type ExpenseFormState = {
  expenseId: string;
  values: ExpenseFormValues;
  decimalSeparator: string;
};

/** Returns the changes for picking typeId. A rate type brings the client's last rate. */
export async function getTypeChanges(
  reader: Reader,
  { expenseId, values, decimalSeparator }: ExpenseFormState,
  typeId: string,
): Promise<Changes> {
  const stored = await findExpense(reader, expenseId);
  // saveExpense keeps the stored copy of an unchanged type, so the form does too.
  const type =
    stored?.typeId === typeId
      ? { ...stored, name: stored.typeName }
      : await findExpenseType(reader, typeId);
  if (!type) throw new Error(`Expense type ${typeId} does not exist`);
  const { name: typeName, category, quantityUnit } = type;
  const changes = { typeId, typeName, category, quantityUnit };

  if (quantityUnit === null) {
    if (values.quantityUnit === null) return changes;
    // The billing of the previous rate type does not carry over.
    if (stored?.quantityUnit === null) return { ...changes, ...pick(stored, BILLING_FIELDS) };
    const { paymentTypeId, paymentTypeName } = await getExpenseDefaults(reader, values.tripId);
    return { ...changes, paymentTypeId, paymentTypeName };
  }
  if (stored?.typeId === typeId) {
    const storedValues = getExpenseFormValues(stored, decimalSeparator);
    return { ...changes, ...pick(storedValues, [...BILLING_FIELDS, 'quantity', 'rate']) };
  }
  const { lastRate, payment } = await getRateDefaults(reader, typeId, values.tripId);
  return {
    ...changes,
    ...(payment.paymentTypeId !== null && payment),
    quantity: quantityUnit === 'day' ? '1' : '',
    // An amount typed before the type was picked is the rate of one day.
    ...(quantityUnit === 'day' && values.quantityUnit === null && values.amount.trim() !== ''
      ? { rate: values.amount }
      : formatLastRate(lastRate, decimalSeparator)),
  };
}

function formatLastRate(lastRate: LastRate | null, decimalSeparator: string): Changes {
  if (!lastRate) return { rate: '' };
  const { rateThousandths, currency } = lastRate;
  return { currency, rate: formatRateInput(rateThousandths, currency, decimalSeparator) };
}

/** Returns the changes for picking tripId. A blank rate takes the last one of its client. */
export async function getTripChanges(
  reader: Reader,
  { values, decimalSeparator }: ExpenseFormState,
  tripId: string | null,
): Promise<Changes> {
  const { typeId, quantityUnit, rate } = values;
  if (typeId === null || quantityUnit === null || rate.trim() !== '') return { tripId };
  const { lastRate } = await getRateDefaults(reader, typeId, tripId);
  return { tripId, ...formatLastRate(lastRate, decimalSeparator) };
}
