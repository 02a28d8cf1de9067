import uniqBy from 'lodash/uniqBy';
import * as yup from 'yup';
import { removeCurrencySymbols } from './currency-text';
import type { CalendarDate } from './dates';
import { formatPlainDecimal, formatTrimmedDecimal, parseDecimal } from './decimal';
import type { Expense, ExpenseCategory, ExpenseInput, QuantityUnit } from './expense';
import {
  calculateRatedAmount,
  QUANTITY_FRACTION_DIGITS,
  RATE_FRACTION_DIGITS,
  scaleRate,
} from './expense-rate';
import {
  createOptionalTextSchema,
  createRequiredDecimalSchema,
  TEXT_LIMITS,
} from './field-schemas';
import { formatMoney, getCurrencyFractionDigits } from './money';
import { joinDetails, normalizeSearchText } from './text';

const MAXIMUM_MAJOR_UNITS = 1_000_000;
const MAXIMUM_QUANTITY = 100_000;
const VENDOR_SUGGESTION_COUNT = 3;

export const QUANTITY_LABELS: Record<QuantityUnit, string> = { day: 'Days', mile: 'Miles' };

export type PaymentValues = { paymentTypeId: string | null; paymentTypeName: string | null };

/** With a quantityUnit, quantity and rate replace amount. */
export type ExpenseFormValues = PaymentValues & {
  amount: string;
  quantity: string;
  rate: string;
  currency: string;
  category: ExpenseCategory;
  typeId: string | null;
  typeName: string | null;
  quantityUnit: QuantityUnit | null;
  vendor: string;
  date: CalendarDate;
  tripId: string | null;
  isPaperKept: boolean | null;
  note: string;
};

type NewExpenseDefaults = PaymentValues & Pick<ExpenseFormValues, 'currency' | 'date' | 'tripId'>;

export function getNewExpenseFormValues(defaults: NewExpenseDefaults): ExpenseFormValues {
  return {
    amount: '',
    quantity: '',
    rate: '',
    category: 'Aircraft',
    typeId: null,
    typeName: null,
    quantityUnit: null,
    vendor: '',
    isPaperKept: null,
    note: '',
    ...defaults,
  };
}

export function formatRateInput(
  rateThousandths: number | null,
  currency: string,
  decimalSeparator: string,
): string {
  if (rateThousandths === null) return '';
  const { scaledValue, fractionDigits } = scaleRate(rateThousandths, currency);
  return formatPlainDecimal(scaledValue, { fractionDigits, decimalSeparator });
}

export function getExpenseFormValues(
  expense: Expense,
  decimalSeparator: string,
): ExpenseFormValues {
  const { currency, category, typeId, typeName, paymentTypeId, paymentTypeName } = expense;
  const fractionDigits = getCurrencyFractionDigits(currency);
  return {
    amount: formatPlainDecimal(expense.amountMinorUnits, { fractionDigits, decimalSeparator }),
    quantity: formatTrimmedDecimal(expense.quantityHundredths, {
      fractionDigits: QUANTITY_FRACTION_DIGITS,
      decimalSeparator,
    }),
    rate: formatRateInput(expense.rateThousandths, currency, decimalSeparator),
    currency,
    category,
    typeId,
    typeName,
    quantityUnit: expense.quantityHundredths === null ? null : expense.quantityUnit,
    paymentTypeId,
    paymentTypeName,
    vendor: expense.vendor ?? '',
    date: expense.date,
    tripId: expense.tripId,
    isPaperKept: expense.isPaperKept,
    note: expense.note ?? '',
  };
}

/** A positive number that may carry the code or a symbol of currency, as pasted text does. */
function createMoneySchema(
  label: string,
  currency: string,
  fractionDigits: number,
  decimalSeparator: string,
): yup.NumberSchema<number> {
  const format = { fractionDigits, decimalSeparator };
  const maximum = MAXIMUM_MAJOR_UNITS * 10 ** fractionDigits;
  return createRequiredDecimalSchema({ ...format, label, minimum: 1, maximum })
    .transform(
      (value: number | null, text: string) =>
        parseDecimal(removeCurrencySymbols(text, currency), format) ?? value,
    )
    .min(1, `${label} must be more than 0.`);
}

type AmountValues = Pick<
  ExpenseFormValues,
  'amount' | 'quantity' | 'rate' | 'currency' | 'quantityUnit'
>;

function createAmountSchema(currency: string, decimalSeparator: string): yup.NumberSchema<number> {
  const fractionDigits = getCurrencyFractionDigits(currency);
  return createMoneySchema('Amount', currency, fractionDigits, decimalSeparator);
}

function createRateSchema(currency: string, decimalSeparator: string): yup.NumberSchema<number> {
  return createMoneySchema('Rate', currency, RATE_FRACTION_DIGITS, decimalSeparator);
}

function createQuantitySchema(
  unit: QuantityUnit,
  decimalSeparator: string,
): yup.NumberSchema<number> {
  const label = QUANTITY_LABELS[unit];
  return createRequiredDecimalSchema({
    label,
    fractionDigits: QUANTITY_FRACTION_DIGITS,
    decimalSeparator,
    minimum: 1,
    maximum: MAXIMUM_QUANTITY * 10 ** QUANTITY_FRACTION_DIGITS,
  }).min(1, `${label} must be more than 0.`);
}

function parseField(schema: yup.NumberSchema<number>, text: string): number | null {
  return schema.isValidSync(text) ? schema.validateSync(text) : null;
}

/** Returns the typed amount, or quantity × rate, in minor units. Null while a field is invalid. */
export function calculateFormAmount(values: AmountValues, decimalSeparator: string): number | null {
  const { currency, quantityUnit } = values;
  if (!quantityUnit)
    return parseField(createAmountSchema(currency, decimalSeparator), values.amount);
  const quantity = parseField(
    createQuantitySchema(quantityUnit, decimalSeparator),
    values.quantity,
  );
  const rate = parseField(createRateSchema(currency, decimalSeparator), values.rate);
  return quantity === null || rate === null ? null : calculateRatedAmount(quantity, rate, currency);
}

const detailsSchema = yup.object({
  currency: yup.string().required(),
  typeId: yup.string().required('Choose a type.'),
  paymentTypeId: yup.string().required('Choose how it was paid.'),
  vendor: createOptionalTextSchema('Vendor', TEXT_LIMITS.name),
  date: yup.string().required(),
  tripId: yup.string().defined().nullable(),
  isPaperKept: yup.boolean().defined().nullable(),
  note: createOptionalTextSchema('Note', TEXT_LIMITS.sentence),
});

type ParsedExpenseForm = yup.InferType<typeof detailsSchema> &
  (
    | { quantityUnit: null; amount: number }
    | { quantityUnit: QuantityUnit; quantity: number; rate: number }
  );

export function createExpenseSchema(
  values: ExpenseFormValues,
  decimalSeparator: string,
): yup.Schema<ParsedExpenseForm> {
  const { currency, quantityUnit } = values;
  if (!quantityUnit) {
    return detailsSchema.shape({
      amount: createAmountSchema(currency, decimalSeparator),
    }) as yup.Schema as yup.Schema<ParsedExpenseForm>;
  }
  const total = calculateFormAmount(values, decimalSeparator);
  const maximum = MAXIMUM_MAJOR_UNITS * 10 ** getCurrencyFractionDigits(currency);
  return detailsSchema.shape({
    quantity: createQuantitySchema(quantityUnit, decimalSeparator),
    rate: createRateSchema(currency, decimalSeparator)
      .test('minimumTotal', 'The total must be more than 0.', () => total !== 0)
      .test('maximumTotal', 'The total must be 1,000,000 or less.', () => (total ?? 0) <= maximum),
  }) as yup.Schema as yup.Schema<ParsedExpenseForm>;
}

export function getParsedExpense(id: string, parsed: ParsedExpenseForm): ExpenseInput {
  const { currency, typeId, paymentTypeId, vendor, date, tripId, isPaperKept, note } = parsed;
  const details = { id, currency, typeId, paymentTypeId, vendor, date, tripId, isPaperKept, note };
  if (parsed.quantityUnit === null) {
    const amountMinorUnits = parsed.amount;
    return { ...details, amountMinorUnits, quantityHundredths: null, rateThousandths: null };
  }
  return {
    ...details,
    amountMinorUnits: calculateRatedAmount(parsed.quantity, parsed.rate, currency),
    quantityHundredths: parsed.quantity,
    rateThousandths: parsed.rate,
  };
}

/** Gives "Fuel · $1,486.20", or as much of that as the form has. */
export function formatExpenseDraftTitle(
  values: ExpenseFormValues,
  decimalSeparator: string,
): string {
  const amountMinorUnits = calculateFormAmount(values, decimalSeparator);
  return joinDetails(
    values.typeName ?? 'Expense',
    amountMinorUnits !== null && formatMoney({ amountMinorUnits, currency: values.currency }),
  );
}

export type VendorUse = { vendor: string; typeId: string };

/** Completes text from uses, which are newest first. Blank text gives the vendors of typeId. */
export function suggestVendors(uses: VendorUse[], text: string, typeId: string | null): string[] {
  if (uses.some(({ vendor }) => vendor === text)) return [];
  const searchText = normalizeSearchText(text);
  const vendors = uses
    .filter((use) =>
      searchText ? normalizeSearchText(use.vendor).includes(searchText) : use.typeId === typeId,
    )
    .map((use) => use.vendor);
  return uniqBy(vendors, (vendor) => vendor.toLowerCase()).slice(0, VENDOR_SUGGESTION_COUNT);
}
