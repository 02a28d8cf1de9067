import { unparse } from 'papaparse';

/** Pass numbers as numbers: a text cell that begins with "-" or "=" is escaped as a formula. */
export type CsvCell = string | number | null;

/** Gives UTF-8 text with a BOM, which Excel needs, and CRLF line ends. Null is a blank cell. */
export function formatCsv(rows: CsvCell[][], { hasBom = true } = {}): string {
  return `${hasBom ? '\ufeff' : ''}${unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}

/** Converts an integer scaled by 10^fractionDigits to a numeric cell. */
export function convertScaledCell(scaledValue: number | null, fractionDigits: number): CsvCell {
  return scaledValue === null ? null : scaledValue / 10 ** fractionDigits;
}
