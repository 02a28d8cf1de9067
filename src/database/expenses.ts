import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import type { Expense, ExpenseInput, PaymentType } from '@/domain/expense';
import { normalizeSearchText } from '@/domain/text';
import type { Trip } from '@/domain/trip';
import type { SqlValue } from '@/services/sqlite';
import type { Reader, SqlRow, Transaction } from './database';
import { findExpenseType, findPaymentType } from './expense-types';
import { getPhotosByOwner } from './photos';

/** Selects expenses with their receipts. clauses is the SQL after FROM expenses. */
async function selectExpenses(
  reader: Reader,
  clauses: string,
  parameters: object,
): Promise<Expense[]> {
  const rows = await reader.getAll<SqlRow<Omit<Expense, 'receiptPages'>>>(
    `SELECT id, trip_id AS tripId, type_id AS typeId, type_name AS typeName, category,
       quantity_unit AS quantityUnit, payment_type_id AS paymentTypeId,
       payment_type_name AS paymentTypeName, is_reimbursed AS isReimbursed, vendor, date,
       amount_minor_units AS amountMinorUnits, currency, quantity_hundredths AS quantityHundredths,
       rate_thousandths AS rateThousandths, is_paper_kept AS isPaperKept, note
     FROM expenses ${clauses}`,
    parameters,
  );
  const photosByOwner = await getPhotosByOwner(reader, rows);
  return rows.map((row) => ({
    ...row,
    isReimbursed: row.isReimbursed === 1,
    isPaperKept: row.isPaperKept === null ? null : row.isPaperKept === 1,
    receiptPages: photosByOwner[row.id] ?? [],
  }));
}

export async function findExpense(reader: Reader, id: string): Promise<Expense | null> {
  return (await selectExpenses(reader, 'WHERE id = :id', { id }))[0] ?? null;
}

export function listTripExpenses(reader: Reader, tripId: string): Promise<Expense[]> {
  return selectExpenses(reader, 'WHERE trip_id = :tripId ORDER BY date, sequence', { tripId });
}

/** Returns the payment type as saveExpense stores it: the copy in stored, if it is of that type. */
export async function findEffectivePaymentType(
  reader: Reader,
  stored: Expense | null,
  paymentTypeId: string | null,
): Promise<Pick<PaymentType, 'name' | 'isReimbursed'> | null> {
  return stored?.paymentTypeId === paymentTypeId
    ? { name: stored.paymentTypeName, isReimbursed: stored.isReimbursed }
    : findPaymentType(reader, paymentTypeId);
}

/** Copies the type fields only when typeId or paymentTypeId changes, so Library edits stay out. */
export async function saveExpense(transaction: Transaction, input: ExpenseInput): Promise<void> {
  const stored = await findExpense(transaction, input.id);
  // Any UPDATE raises the trip's revision, which a Sent trip shows as "Changed since sent".
  if (stored && isMatch(stored, input)) return;
  const type =
    stored?.typeId === input.typeId
      ? { name: stored.typeName, category: stored.category, quantityUnit: stored.quantityUnit }
      : await findExpenseType(transaction, input.typeId);
  const paymentType = await findEffectivePaymentType(transaction, stored, input.paymentTypeId);
  if (!type || !paymentType) {
    throw new Error(`typeId ${input.typeId} or paymentTypeId ${input.paymentTypeId} is unknown`);
  }
  await transaction.run(
    `INSERT INTO expenses (id, trip_id, type_id, type_name, category, quantity_unit,
       payment_type_id, payment_type_name, is_reimbursed, vendor, date, amount_minor_units,
       currency, quantity_hundredths, rate_thousandths, is_paper_kept, note, search_text)
     VALUES (:id, :tripId, :typeId, :typeName, :category, :quantityUnit, :paymentTypeId,
       :paymentTypeName, :isReimbursed, :vendor, :date, :amountMinorUnits, :currency,
       :quantityHundredths, :rateThousandths, :isPaperKept, :note, :searchText)
     ON CONFLICT DO UPDATE SET trip_id = :tripId, type_id = :typeId, type_name = :typeName,
       category = :category, quantity_unit = :quantityUnit, payment_type_id = :paymentTypeId,
       payment_type_name = :paymentTypeName, is_reimbursed = :isReimbursed, vendor = :vendor,
       date = :date, amount_minor_units = :amountMinorUnits, currency = :currency,
       quantity_hundredths = :quantityHundredths, rate_thousandths = :rateThousandths,
       is_paper_kept = :isPaperKept, note = :note, search_text = :searchText`,
    {
      ...input,
      typeName: type.name,
      category: type.category,
      quantityUnit: type.quantityUnit,
      paymentTypeName: paymentType.name,
      isReimbursed: paymentType.isReimbursed,
      searchText: normalizeSearchText(input.vendor, type.name, paymentType.name, input.note),
    },
  );
}

/** Also moves an unfinished edit of the expense, which would otherwise move it back. */
export async function moveExpense(
  transaction: Transaction,
  id: string,
  tripId: string | null,
): Promise<void> {
  const statements = [
    'UPDATE expenses SET trip_id = :tripId WHERE id = :id AND trip_id IS NOT :tripId',
    `UPDATE form_drafts
     SET parent_id = :tripId, values_json = json_replace(values_json, '$.tripId', :tripId)
     WHERE kind = 'expense' AND record_id = :id`,
  ];
  for (const statement of statements) await transaction.run(statement, { id, tripId });
}

type RawRow = Record<string, SqlValue>;
type TripRevisions = Pick<Trip, 'id' | 'revision' | 'sentRevision'>;

export type DeletedExpense = {
  /** The deleted rows, as SELECT * returned them. */
  rowsByTable: Record<'expenses' | 'form_drafts' | 'photos', RawRow[]>;
  /** The trip after the deletion, if its sent report was current before it. */
  sentTrip: TripRevisions | null;
};

function findTripRevisions(reader: Reader, id: string | null): Promise<TripRevisions | null> {
  return reader.getFirst(
    'SELECT id, revision, sent_revision AS sentRevision FROM trips WHERE id = :id',
    { id },
  );
}

/** Deletes the expense, its form draft and its photo rows, whichever of them exist. */
export async function deleteExpense(transaction: Transaction, id: string): Promise<DeletedExpense> {
  function deleteRows(clauses: string): Promise<RawRow[]> {
    return transaction.getAll(`DELETE FROM ${clauses} RETURNING *`, { id });
  }
  const tripId = (await findExpense(transaction, id))?.tripId ?? null;
  const trip = await findTripRevisions(transaction, tripId);
  const isReportCurrent = trip !== null && trip.revision === trip.sentRevision;
  // The expense goes last, since its trigger would delete the other rows unseen.
  const rowsByTable = {
    photos: await deleteRows('photos WHERE owner_id = :id'),
    form_drafts: await deleteRows("form_drafts WHERE kind = 'expense' AND record_id = :id"),
    expenses: await deleteRows('expenses WHERE id = :id'),
  };
  const sentTrip = isReportCurrent ? await findTripRevisions(transaction, tripId) : null;
  return { rowsByTable, sentTrip };
}

function insertRawRow(transaction: Transaction, table: string, row: RawRow): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map((column) => `:${column}`);
  return transaction.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    row,
  );
}

/**
 * Inserts the rows again unchanged, so the expense keeps its position and its copied names.
 * The sent report is current again, unless the trip was changed or sent after the deletion.
 */
export async function restoreExpense(
  transaction: Transaction,
  { rowsByTable, sentTrip }: DeletedExpense,
): Promise<void> {
  const isReportCurrent =
    sentTrip !== null && isEqual(await findTripRevisions(transaction, sentTrip.id), sentTrip);
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) await insertRawRow(transaction, table, row);
  }
  if (isReportCurrent) {
    await transaction.run('UPDATE trips SET sent_revision = revision WHERE id = :id', sentTrip);
  }
}
