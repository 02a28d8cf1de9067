import { data as isoCurrencies } from 'currency-codes';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { formatDecimal } from './decimal';

export type Money = { currency: string; amountMinorUnits: number };

export type Currency = { code: string; name: string; countries: string[]; digits: number };

/** In ISO 4217 since 2025, which is after the list in currency-codes. */
const CARIBBEAN_GUILDER: Currency = {
  code: 'XCG',
  name: 'Caribbean Guilder',
  countries: ['Curaçao', 'Sint Maarten'],
  digits: 2,
};

/** In order of code. */
export const CURRENCIES: Currency[] = sortBy(
  uniqBy(
    [...isoCurrencies.map((entry) => ({ ...entry, name: entry.currency })), CARIBBEAN_GUILDER],
    'code',
  ),
  'code',
);

const FRACTION_DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

/** Each symbol identifies one currency. Other currencies show their code. */
const SYMBOLS: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  CAD: 'CA$',
  AUD: 'A$',
  NZD: 'NZ$',
  MXN: 'MX$',
  BRL: 'R$',
  INR: '₹',
};

export function isCurrencyCode(code: string): boolean {
  return FRACTION_DIGITS.has(code);
}

export function getCurrencyFractionDigits(currency: string): number {
  const fractionDigits = FRACTION_DIGITS.get(currency);
  if (fractionDigits === undefined) throw new Error(`Unknown ISO 4217 currency ${currency}`);
  return fractionDigits;
}

export function getCurrencySymbol(currency: string): string | null {
  return SYMBOLS[currency] ?? null;
}

/** Gives "$", or "CHF" and a no-break space. */
export function getCurrencyPrefix(currency: string): string {
  return getCurrencySymbol(currency) ?? `${currency}\u00a0`;
}

/** Gives "1,486.20". */
export function formatAmount({ amountMinorUnits, currency }: Money): string {
  return formatDecimal(amountMinorUnits, getCurrencyFractionDigits(currency));
}

/** Gives "$1,486.20" or "CHF 86.00". */
export function formatMoney(money: Money): string {
  return getCurrencyPrefix(money.currency) + formatAmount(money);
}

/** Gives "$4,402.10 + €86.00". */
export function formatMoneyTotals(totals: Money[]): string {
  return totals.map(formatMoney).join(' + ');
}

/** Returns one total per currency, the largest number first. */
export function sumByCurrency(amounts: Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { currency, amountMinorUnits } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinorUnits);
  }
  return [...totals]
    .map(([currency, amountMinorUnits]) => ({ currency, amountMinorUnits }))
    .sort((a, b) => b.amountMinorUnits - a.amountMinorUnits || (a.currency < b.currency ? -1 : 1));
}
