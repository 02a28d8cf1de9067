import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { spacing } from '@/theme/metrics';
import { LoadState } from './LoadState';

type RowPosition = { index: number; isFirst: boolean; isLast: boolean };

type Props<Item> = {
  query: PagedQuery<Item>;
  getKey(item: Item): string;
  renderItem(item: Item, position: RowPosition): ReactElement;
  /** Lets rows of different shapes be recycled separately. */
  getItemType?(item: Item): string;
  /** Scrolls with the list. Its children are spaced like the cards of a Screen. */
  header?: ReactNode;
  emptyState: ReactElement | null;
};

/** A virtualized list that loads the next page near its end. Rows are recycled. */
export function PagedList<Item>(props: Props<Item>): ReactNode {
  const { query, getKey, renderItem, getItemType, header, emptyState } = props;
  // After a failed read the previous items may be out of date, so the failure replaces them.
  const items = query.isError ? undefined : query.items;
  const itemCount = items?.length ?? 0;
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) =>
        renderItem(item, { index, isFirst: index === 0, isLast: index === itemCount - 1 })
      }
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={items ? emptyState : <LoadState query={query} />}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={2}
      // By default a new first row would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
