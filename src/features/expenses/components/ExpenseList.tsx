import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { ListGroup, ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwipeRow } from '@/components/ui/SwipeRow';
import {
  type ExpenseCursor,
  type ExpenseFilter,
  type ListedExpense,
  listExpensePage,
  listUnfinishedExpenses,
} from '@/database/expense-list';
import { formatMoneyTotals } from '@/domain/money';
import { PhotoThumbnail } from '@/features/photos/components/PhotoThumbnail';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { spacing } from '@/theme/metrics';
import { useExpenseActions } from '../hooks/use-expense-actions';
import { useOpenExpense } from '../hooks/use-open-expense';
import { ExpenseRow } from './ExpenseRow';

type Props = { filter: ExpenseFilter; header: ReactNode; emptyState: ReactElement };

function GroupHeader({
  expense,
  isFirst,
}: {
  expense: ListedExpense;
  isFirst: boolean;
}): ReactNode {
  return (
    <View style={[styles.groupHeader, !isFirst && styles.laterGroupHeader]}>
      <SectionHeader
        title={expense.tripTitle ?? 'Unassigned'}
        value={formatMoneyTotals(expense.groupTotals)}
      />
    </View>
  );
}

/** Unfinished expenses, then the stored ones, grouped by trip unless filter has a tripId. */
export function ExpenseList({ filter, header, emptyState }: Props): ReactNode {
  const openExpense = useOpenExpense();
  const getActions = useExpenseActions();
  const query = usePagedQuery<ListedExpense, ExpenseCursor>(
    ['expenses', filter],
    (reader, cursor) => listExpensePage(reader, filter, cursor),
  );
  const draftQuery = useDatabaseQuery(['unfinishedExpenses', filter.tripId], (reader) =>
    listUnfinishedExpenses(reader, filter.tripId),
  );
  const isFiltered = filter.search.trim() !== '' || filter.category !== null;
  const drafts = isFiltered ? [] : (draftQuery.data ?? []);
  const isGrouped = filter.tripId === null;

  const draftRows = drafts.map((draft) => (
    <SwipeRow key={draft.id} itemId={draft.id} actions={getActions(draft)}>
      <ListRow
        aria-label={`${draft.title}, unfinished`}
        icon="create-outline"
        tone="warning"
        leading={draft.firstPhotoId ? <PhotoThumbnail photo={{ id: draft.firstPhotoId }} /> : null}
        title={draft.title}
        subtitle={isGrouped && (draft.tripTitle ?? 'Unassigned')}
        trailing={<UnfinishedChip />}
        hasChevron={false}
        onPress={() => openExpense(draft.tripId, draft.id)}
      />
    </SwipeRow>
  ));

  return (
    <PagedList
      query={query}
      getKey={(expense) => expense.id}
      header={
        <>
          {header}
          <ListGroup>{draftRows}</ListGroup>
        </>
      }
      emptyState={drafts.length === 0 ? emptyState : null}
      renderItem={(expense, { index, isFirst }) => {
        const startsGroup = query.items?.[index - 1]?.tripId !== expense.tripId;
        const endsGroup = query.items?.[index + 1]?.tripId !== expense.tripId;
        return (
          <View>
            {isGrouped && startsGroup && <GroupHeader expense={expense} isFirst={isFirst} />}
            <ListGroupItem isFirst={startsGroup} isLast={endsGroup}>
              <SwipeRow itemId={expense.id} actions={getActions(expense)}>
                <ExpenseRow
                  expense={expense}
                  onPress={() => openExpense(expense.tripId, expense.id)}
                />
              </SwipeRow>
            </ListGroupItem>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  // SectionHeader's negative margins expect the gaps of a Screen around it.
  groupHeader: { paddingBottom: spacing.md },
  laterGroupHeader: { paddingTop: spacing.md },
});
