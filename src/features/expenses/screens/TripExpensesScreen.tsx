import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { isChangedSinceSent, type TripSheet } from '@/domain/trip';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useTripSheet } from '@/features/trips/hooks/use-trip-sheet';
import { ExpenseList } from '../components/ExpenseList';
import { TripExpensesSummary } from '../components/TripExpensesSummary';
import { useOpenExpense } from '../hooks/use-open-expense';

const TITLE = 'Trip expenses';

function ClosedTripBanner({ sheet }: { sheet: TripSheet }): ReactNode {
  const navigation = useAppNavigation();
  if (isChangedSinceSent(sheet)) {
    return (
      <Banner
        tone="warning"
        message="Changed since sent."
        action={{
          label: 'Send again',
          onPress: () => navigation.navigate('Export', { tripId: sheet.id }),
        }}
      />
    );
  }
  return <Banner message="This trip is closed. You can still add late receipts." />;
}

export function TripExpensesScreen({ route }: ScreenProps<'TripExpenses'>): ReactNode {
  const { tripId } = route.params;
  const openExpense = useOpenExpense();
  const query = useTripSheet(tripId);
  const sheet = query.isError ? undefined : query.data;

  if (!sheet) {
    return (
      <Screen title={TITLE}>
        <LoadState query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      isStatic
      footer={<Button label="Add expense" icon="add" onPress={() => openExpense(tripId)} />}
    >
      <ExpenseList
        filter={{ search: '', category: null, tripId }}
        header={
          <>
            {sheet.expenses.length > 0 && <TripExpensesSummary sheet={sheet} />}
            {sheet.status !== 'Draft' && <ClosedTripBanner sheet={sheet} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title="No expenses on this trip"
            message={`Fuel, fees, hotels and day rates for ${sheet.tripNumber} go here, with their receipts.`}
          />
        }
      />
    </Screen>
  );
}
