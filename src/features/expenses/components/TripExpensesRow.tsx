import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowWithButton } from '@/components/ui/RowWithButton';
import { formatMoneyTotals, sumByCurrency } from '@/domain/money';
import { joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { useDraftsByParent } from '@/hooks/use-drafts';
import { useOpenExpense } from '../hooks/use-open-expense';

/** One ListRow with the count and total, never null. Its button adds an expense in one tap. */
export function TripExpensesRow({ sheet }: { sheet: TripSheet }): ReactNode {
  const navigation = useAppNavigation();
  const openExpense = useOpenExpense();
  const draftCount = useDraftsByParent(sheet.id, 'expense').length;
  const { expenses } = sheet;
  const summary =
    expenses.length === 0
      ? 'None yet'
      : joinDetails(String(expenses.length), formatMoneyTotals(sumByCurrency(expenses)));
  return (
    <RowWithButton icon="add" label="Add expense" onPress={() => openExpense(sheet.id)}>
      <ListRow
        icon="receipt-outline"
        title="Expenses"
        subtitle={
          <>
            {summary}
            {draftCount > 0 && (
              <AppText variant="caption" color="warning">
                {` · ${draftCount} unfinished`}
              </AppText>
            )}
          </>
        }
        hasChevron={false}
        onPress={() => navigation.navigate('TripExpenses', { tripId: sheet.id })}
      />
    </RowWithButton>
  );
}
