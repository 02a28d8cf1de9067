import { data as isoCurrencies } from 'currency-codes';
import { formatDecimal } from './decimal';

export type Money = { currency: string; amountMinorUnits: number };

const FRACTION_DIGITS = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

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

/** Gives "1,486.20". */
export function formatAmount({ amountMinorUnits, currency }: Money): string {
  return formatDecimal(amountMinorUnits, getCurrencyFractionDigits(currency));
}

/** Gives "$1,486.20" or "CHF 86.00". */
export function formatMoney(money: Money): string {
  return (getCurrencySymbol(money.currency) ?? `${money.currency}\u00a0`) + formatAmount(money);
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
