import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import type { ExpenseCategory } from '@/domain/expense';
import { ExpenseList } from '../components/ExpenseList';
import { useOpenExpense } from '../hooks/use-open-expense';

const CATEGORY_OPTIONS: SegmentOption<ExpenseCategory | null>[] = [
  { value: null, label: 'All' },
  { value: 'Aircraft', label: 'Aircraft' },
  { value: 'Pilot', label: 'Pilot' },
];

export function ExpensesScreen(): ReactNode {
  const openExpense = useOpenExpense();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<ExpenseCategory | null>(null);

  function clearFilters(): void {
    setSearch('');
    setCategory(null);
  }

  const emptyState =
    search.trim() !== '' || category !== null ? (
      <EmptyState
        icon="search-outline"
        title="No matching expenses"
        message="Try another vendor, type, trip number or category."
      >
        <Button label="Show all expenses" variant="secondary" onPress={clearFilters} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="receipt-outline"
        title="No expenses yet"
        message="Photograph receipts as you go. Each one goes into its trip's report."
      >
        <Button label="Add first expense" icon="add" onPress={() => openExpense(null)} />
      </EmptyState>
    );

  return (
    <Screen
      title="Expenses"
      isTab
      isStatic
      action={
        <Button
          label="Add"
          accessibilityLabel="Add expense"
          icon="add"
          size="compact"
          onPress={() => openExpense(null)}
        />
      }
    >
      <ExpenseList
        filter={{ search, category, tripId: null }}
        emptyState={emptyState}
        header={
          <>
            <SearchField placeholder="Vendor, type or trip" value={search} onChange={setSearch} />
            <SegmentedControl
              label="Category"
              options={CATEGORY_OPTIONS}
              value={category}
              onChange={setCategory}
            />
          </>
        }
      />
    </Screen>
  );
}
