import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { spacing } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup, ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { SearchField } from '../ui/SearchField';
import { Sheet } from './Sheet';

type PickerOption = { id: string; title: string; detail: string | null };

type Props<Option> = {
  title: string;
  searchPlaceholder: string;
  search: string;
  onSearchChange(search: string): void;
  query: PagedQuery<Option>;
  selectedIds: string[];
  isMultiple?: boolean;
  onSelect(option: Option): void;
  /** ListRows above the options, such as quick-add or "None". */
  actionRows?: ReactNode[];
  /** Shown when there are no options and nothing is typed. */
  emptyMessage: string;
  footer?: ReactNode;
  onClose(): void;
};

/** A searchable list of any size in a sheet. */
export function PickerSheet<Option extends PickerOption>(props: Props<Option>): ReactNode {
  const { search, selectedIds, isMultiple, actionRows = [] } = props;
  return (
    <Sheet title={props.title} onClose={props.onClose} footer={props.footer} isTall>
      <View style={styles.search}>
        <SearchField
          placeholder={props.searchPlaceholder}
          value={search}
          onChange={props.onSearchChange}
        />
      </View>
      <PagedList
        query={props.query}
        getKey={(option) => option.id}
        header={actionRows.some(Boolean) && <ListGroup>{actionRows}</ListGroup>}
        emptyState={
          <AppText color="muted" align="center" style={styles.empty}>
            {search.trim() ? `Nothing matches “${search.trim()}”.` : props.emptyMessage}
          </AppText>
        }
        renderItem={(option, position) => {
          const isSelected = selectedIds.includes(option.id);
          return (
            <ListGroupItem {...position}>
              <ListRow
                role={isMultiple ? 'checkbox' : 'radio'}
                aria-label={option.title}
                aria-checked={isSelected}
                accessibilityHint={option.detail ?? undefined}
                title={option.title}
                subtitle={option.detail}
                endIcon={
                  isSelected ? (
                    <Icon name="checkmark-circle" size={24} />
                  ) : (
                    isMultiple && <Icon name="ellipse-outline" color="muted" size={24} />
                  )
                }
                hasChevron={false}
                onPress={() => props.onSelect(option)}
              />
            </ListGroupItem>
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  empty: { padding: spacing.xl },
});
