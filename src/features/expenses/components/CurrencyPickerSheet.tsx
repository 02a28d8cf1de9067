import uniq from 'lodash/uniq';
import { type ReactNode, useState } from 'react';
import { PickerSheet } from '@/components/overlay/PickerSheet';
import { listRecentCurrencies } from '@/database/expense-history';
import { searchCurrencies } from '@/domain/currency-text';
import { joinDetails } from '@/domain/text';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSettings } from '@/hooks/use-settings';

type Props = { selected: string; onClose(code: string | null): void };

export function CurrencyPickerSheet({ selected, onClose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const { defaultCurrency } = useSettings();
  const {
    data: recentCodes,
    isError,
    refetch,
  } = useDatabaseQuery(['recentCurrencies'], listRecentCurrencies);
  const items =
    recentCodes &&
    searchCurrencies(search, uniq([selected, ...recentCodes, defaultCurrency])).map(
      ({ code, name }) => ({
        id: code,
        title: code,
        detail: joinDetails(name, recentCodes.includes(code) && 'Recent'),
      }),
    );
  return (
    <PickerSheet
      title="Currency"
      searchPlaceholder="Code, name or country"
      search={search}
      onSearchChange={setSearch}
      query={{ items, isError, refetch, loadNextPage: () => undefined }}
      selectedIds={[selected]}
      emptyMessage="No currencies."
      onSelect={(option) => onClose(option.id)}
      onClose={() => onClose(null)}
    />
  );
}
