import { formatDecimal, formatShortDecimal } from './decimal';
import type { Expense } from './expense';
import { getCurrencyFractionDigits, getCurrencyPrefix } from './money';

export const QUANTITY_FRACTION_DIGITS = 2;
export const RATE_FRACTION_DIGITS = 3;

/** Returns quantity × rate in minor units of currency, rounded half up. */
export function calculateRatedAmount(
  quantityHundredths: number,
  rateThousandths: number,
  currency: string,
): number {
  const surplusDigits =
    QUANTITY_FRACTION_DIGITS + RATE_FRACTION_DIGITS - getCurrencyFractionDigits(currency);
  return Math.round((quantityHundredths * rateThousandths) / 10 ** surplusDigits);
}

/** Scales a rate to its currency's decimals, unless that would drop a digit as in 0.725. */
export function scaleRate(
  rateThousandths: number,
  currency: string,
): { scaledValue: number; fractionDigits: number } {
  const fractionDigits = Math.min(getCurrencyFractionDigits(currency), RATE_FRACTION_DIGITS);
  const divisor = 10 ** (RATE_FRACTION_DIGITS - fractionDigits);
  return rateThousandths % divisor === 0
    ? { scaledValue: rateThousandths / divisor, fractionDigits }
    : { scaledValue: rateThousandths, fractionDigits: RATE_FRACTION_DIGITS };
}

/** Gives "2 days × $1,500.00", or null for an expense that has a plain amount. */
export function formatQuantityAndRate(
  expense: Pick<Expense, 'quantityHundredths' | 'quantityUnit' | 'rateThousandths' | 'currency'>,
): string | null {
  const { quantityHundredths, quantityUnit, rateThousandths, currency } = expense;
  if (quantityHundredths === null || quantityUnit === null || rateThousandths === null) return null;
  const quantity = formatShortDecimal(quantityHundredths, QUANTITY_FRACTION_DIGITS);
  const unit = quantity === '1' ? quantityUnit : `${quantityUnit}s`;
  const { scaledValue, fractionDigits } = scaleRate(rateThousandths, currency);
  const rate = getCurrencyPrefix(currency) + formatDecimal(scaledValue, fractionDigits);
  return `${quantity} ${unit} × ${rate}`;
}
