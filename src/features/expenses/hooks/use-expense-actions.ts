import type { SwipeAction } from '@/components/ui/SwipeRow';
import type { TripOption } from '@/database/expense-trip-options';
import { type DeletedExpense, moveExpense } from '@/database/expenses';
import { useAction } from '@/hooks/use-action';
import { deleteExpenseWithUndo, undoExpenseDeletion } from '@/operations/delete-expense';
import { useAppContext } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import { useTripPicker } from './use-trip-picker';

type ExpenseKey = { id: string; tripId: string | null };

/** Returns a function that gives the swipe actions of a stored or an unfinished expense. */
export function useExpenseActions(): (expense: ExpenseKey) => SwipeAction[] {
  const context = useAppContext();
  const pickTrip = useTripPicker();

  const undo = useAction(
    (deleted: DeletedExpense) => undoExpenseDeletion(context, deleted),
    "Couldn't bring the expense back.",
  );

  const remove = useAction(async (id: string) => {
    const deleted = await deleteExpenseWithUndo(context, id);
    showToast({
      message: 'Expense deleted.',
      action: { label: 'Undo', onPress: () => undo.run(deleted) },
    });
  }, "Couldn't delete the expense.");

  const move = useAction(async (id: string, trip: TripOption | null) => {
    await context.database.write((transaction) => moveExpense(transaction, id, trip?.id ?? null));
    showToast({ message: `Moved to ${trip ? `trip ${trip.tripNumber}` : 'Unassigned'}.` });
  }, "Couldn't move the expense.");

  return ({ id, tripId }) => [
    {
      label: 'Move',
      icon: 'swap-vertical-outline',
      tone: 'accent',
      onPress: () => pickTrip('Move to trip', tripId, (trip) => move.run(id, trip)),
    },
    { label: 'Delete', icon: 'trash-outline', tone: 'danger', onPress: () => remove.run(id) },
  ];
}
