import * as yup from 'yup';
import { type DecimalFormat, formatShortDecimal, parseDecimal } from './decimal';

/** Maximum lengths of text fields, in characters. */
export const TEXT_LIMITS = { code: 20, name: 120, sentence: 300, paragraph: 4000 } as const;

type DecimalFieldOptions = DecimalFormat & {
  label: string;
  /** Inclusive bounds, scaled by 10^fractionDigits. */
  minimum: number;
  maximum: number;
};

/** Trims the text. Blank text gives null. */
export function createOptionalTextSchema(
  label: string,
  maxLength: number,
): yup.StringSchema<string | null> {
  return yup
    .string()
    .transform((text: string | null) => text?.trim() || null)
    .max(maxLength, `${label} is too long. Use ${maxLength} characters or fewer.`)
    .defined()
    .nullable();
}

export function createRequiredTextSchema(
  label: string,
  maxLength: number,
): yup.StringSchema<string> {
  return createOptionalTextSchema(label, maxLength).required(`${label} is required.`);
}

function describeInvalidDecimal(text: string, options: DecimalFieldOptions): string {
  const { label, fractionDigits, decimalSeparator } = options;
  const hasTooManyDecimals = parseDecimal(text, { fractionDigits: 6, decimalSeparator }) !== null;
  if (!hasTooManyDecimals) return `${label} must be a number.`;
  if (fractionDigits === 0) return `${label} must be a whole number.`;
  return `${label} can have ${fractionDigits} decimal${fractionDigits === 1 ? '' : 's'} at most.`;
}

/** Converts typed text to an integer scaled by 10^fractionDigits. Blank text gives null. */
export function createOptionalDecimalSchema(
  options: DecimalFieldOptions,
): yup.NumberSchema<number | null> {
  const { label, minimum, maximum, fractionDigits } = options;
  return yup
    .number()
    .transform((_value: number, text: string) =>
      text.trim() === '' ? null : (parseDecimal(text, options) ?? NaN),
    )
    .typeError(({ originalValue }) => describeInvalidDecimal(String(originalValue), options))
    .min(minimum, `${label} must be at least ${formatShortDecimal(minimum, fractionDigits)}.`)
    .max(maximum, `${label} must be ${formatShortDecimal(maximum, fractionDigits)} or less.`)
    .defined()
    .nullable();
}

export function createRequiredDecimalSchema(
  options: DecimalFieldOptions,
): yup.NumberSchema<number> {
  return createOptionalDecimalSchema(options).required(`${options.label} is required.`);
}
