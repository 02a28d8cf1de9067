import type { CalendarDate } from './dates';
import type { Money } from './money';
import type { Photo } from './photo';

export type ExpenseCategory = 'Aircraft' | 'Pilot';
export type QuantityUnit = 'day' | 'mile';

export type ExpenseType = {
  id: string;
  name: string;
  category: ExpenseCategory;
  /** Set for a type that is entered as quantity × rate and needs no receipt. */
  quantityUnit: QuantityUnit | null;
  isPreset: boolean;
  isArchived: boolean;
};

export type PaymentType = {
  id: string;
  name: string;
  isReimbursed: boolean;
  isPreset: boolean;
  isArchived: boolean;
};

export type ExpenseInput = Money & {
  id: string;
  tripId: string | null;
  typeId: string;
  paymentTypeId: string;
  vendor: string | null;
  date: CalendarDate;
  quantityHundredths: number | null;
  /** Thousandths of a major unit, since a mileage rate such as 0.725 is finer than a cent. */
  rateThousandths: number | null;
  isPaperKept: boolean | null;
  note: string | null;
};

/** The type fields are copies taken when the type was chosen. Library edits do not change them. */
export type Expense = ExpenseInput & {
  typeName: string;
  category: ExpenseCategory;
  quantityUnit: QuantityUnit | null;
  paymentTypeName: string;
  isReimbursed: boolean;
  receiptPages: Photo[];
};

/** What a list row shows of an expense. */
export type ExpenseSummary = Omit<
  Expense,
  'paymentTypeId' | 'isReimbursed' | 'isPaperKept' | 'note' | 'receiptPages'
> & { firstPhotoId: string | null; hasDraft: boolean };
