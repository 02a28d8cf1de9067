export type FormKind =
  | 'aircraft'
  | 'pilot'
  | 'passenger'
  | 'expenseType'
  | 'paymentType'
  | 'checklistItem'
  | 'trip'
  | 'beginValues'
  | 'endValues'
  | 'leg'
  | 'squawk'
  | 'trendEntry'
  | 'expense';

/** Typed input that has not been written to its record. Lists show it as "Unfinished". */
export type FormDraft = {
  kind: FormKind;
  recordId: string;
  /** The id of the trip, or else the aircraft, under which the draft is listed. */
  parentId: string | null;
  /** The label of the draft in lists, such as "KTEB → KASE". */
  title: string;
};
