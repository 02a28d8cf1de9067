import type { ExpenseType, PaymentType } from '@/domain/expense';
import { normalizeSearchText } from '@/domain/text';
import type { Reader, SqlRow, Transaction } from './database';

export async function findExpenseType(
  reader: Reader,
  id: string | null,
): Promise<ExpenseType | null> {
  const row = await reader.getFirst<SqlRow<ExpenseType>>(
    `SELECT id, name, category, quantity_unit AS quantityUnit, is_preset AS isPreset,
       is_archived AS isArchived
     FROM expense_types WHERE id = :id`,
    { id },
  );
  return row && { ...row, isPreset: row.isPreset === 1, isArchived: row.isArchived === 1 };
}

export function saveExpenseType(
  transaction: Transaction,
  type: Omit<ExpenseType, 'isPreset' | 'isArchived'>,
): Promise<void> {
  return transaction.run(
    `INSERT INTO expense_types (id, name, category, quantity_unit, search_text)
     VALUES (:id, :name, :category, :quantityUnit, :searchText)
     ON CONFLICT DO UPDATE SET name = :name, category = :category,
       quantity_unit = :quantityUnit, search_text = :searchText`,
    { ...type, searchText: normalizeSearchText(type.name) },
  );
}

export async function findPaymentType(
  reader: Reader,
  id: string | null,
): Promise<PaymentType | null> {
  const row = await reader.getFirst<SqlRow<PaymentType>>(
    `SELECT id, name, is_reimbursed AS isReimbursed, is_preset AS isPreset,
       is_archived AS isArchived
     FROM payment_types WHERE id = :id`,
    { id },
  );
  return (
    row && {
      ...row,
      isReimbursed: row.isReimbursed === 1,
      isPreset: row.isPreset === 1,
      isArchived: row.isArchived === 1,
    }
  );
}

export function savePaymentType(
  transaction: Transaction,
  type: Omit<PaymentType, 'isPreset' | 'isArchived'>,
): Promise<void> {
  return transaction.run(
    `INSERT INTO payment_types (id, name, is_reimbursed, search_text)
     VALUES (:id, :name, :isReimbursed, :searchText)
     ON CONFLICT DO UPDATE SET name = :name, is_reimbursed = :isReimbursed,
       search_text = :searchText`,
    { ...type, searchText: normalizeSearchText(type.name) },
  );
}
