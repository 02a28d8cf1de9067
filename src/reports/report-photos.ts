import type { Expense } from '@/domain/expense';
import type { Photo } from '@/domain/photo';
import type { TripSheet } from '@/domain/trip';

export type ReportOptions = { includesReceipts: boolean; includesTrend: boolean };

/** Numbers the expenses that have a receipt, in table order: R1, R2. Both files use these. */
export function getReceiptLabels(expenses: Expense[]): Map<string, string> {
  const expensesWithReceipt = expenses.filter(({ receiptPages }) => receiptPages.length > 0);
  return new Map(expensesWithReceipt.map(({ id }, index) => [id, `R${index + 1}`]));
}

/** Numbers the squawk photos by photo id: S1, S2. */
export function getSquawkPhotoLabels({ squawks }: TripSheet): Map<string, string> {
  const photos = squawks.flatMap((squawk) => squawk.photos);
  return new Map(photos.map(({ id }, index) => [id, `S${index + 1}`]));
}

/** Lists the photos that the PDF shows. */
export function listReportPhotos(sheet: TripSheet, options: ReportOptions): Photo[] {
  const expenses = options.includesReceipts ? sheet.expenses : [];
  return [
    ...expenses.flatMap((expense) => expense.receiptPages),
    ...sheet.squawks.flatMap((squawk) => squawk.photos),
  ];
}
