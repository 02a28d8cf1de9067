import { type DeletedExpense, deleteExpense, restoreExpense } from '@/database/expenses';
import type { AppContext } from './app-context';
import { retainPhotoFiles } from './photo-cleanup';

/** Well above the time for which a toast offers Undo or Retry. */
const UNDO_RETENTION_MS = 60_000;

function retainReceipt(context: AppContext, { rowsByTable }: DeletedExpense): void {
  for (const { id } of rowsByTable.photos) retainPhotoFiles(context, String(id), UNDO_RETENTION_MS);
}

/** Deletes an expense or an unfinished one. Its receipt files stay while Undo is possible. */
export function deleteExpenseWithUndo(context: AppContext, id: string): Promise<DeletedExpense> {
  return context.database.write(async (transaction) => {
    const deleted = await deleteExpense(transaction, id);
    // Retained before the commit, since a cleanup may be next in the queue.
    retainReceipt(context, deleted);
    return deleted;
  });
}

export function undoExpenseDeletion(context: AppContext, deleted: DeletedExpense): Promise<void> {
  // A failed write offers Retry, which needs the files for longer.
  retainReceipt(context, deleted);
  return context.database.write((transaction) => restoreExpense(transaction, deleted));
}
