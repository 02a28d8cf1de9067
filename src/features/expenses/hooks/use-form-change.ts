import type { Reader } from '@/database/database';
import type { ExpenseFormState } from '@/database/expense-form-changes';
import type { ExpenseFormValues } from '@/domain/expense-form';
import { useAction } from '@/hooks/use-action';
import { useAppContext } from '@/providers/app-context';
import type { ExpenseForm } from '../expense-form-props';

/** Returns a function that commits the changes that getChanges reads for a picked value. */
export function useFormChange<Picked>(
  form: ExpenseForm,
  expenseId: string,
  getChanges: (
    reader: Reader,
    state: ExpenseFormState,
    picked: Picked,
  ) => Promise<Partial<ExpenseFormValues>>,
): (picked: Picked) => void {
  const { database, services } = useAppContext();
  const { decimalSeparator } = services.locale;
  return useAction(async (picked: Picked) => {
    const state = { expenseId, values: form.getValues(), decimalSeparator };
    form.commitValues(await database.read((reader) => getChanges(reader, state, picked)));
  }, "Couldn't apply your choice.").run;
}
