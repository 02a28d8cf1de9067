import { useAppNavigation } from '@/features/routes';
import { useServices } from '@/providers/app-context';

/** Returns a function that opens the editor of expenseId, or of a new expense in tripId. */
export function useOpenExpense(): (tripId: string | null, expenseId?: string) => void {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  return (tripId, expenseId) => {
    // The second tap of a double tap arrives after the screen has lost the focus.
    if (!navigation.isFocused()) return;
    navigation.navigate('ExpenseEditor', { expenseId: expenseId ?? createId(), tripId });
  };
}
