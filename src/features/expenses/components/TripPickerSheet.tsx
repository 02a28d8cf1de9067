import { type ReactNode, useState } from 'react';
import { PickerSheet } from '@/components/overlay/PickerSheet';
import { ListRow } from '@/components/ui/ListRow';
import { listTripOptions, type TripOption } from '@/database/expense-trip-options';
import { formatDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { usePagedQuery } from '@/hooks/use-paged-query';

/** A null trip is Unassigned. */
export type TripChoice = { trip: TripOption | null };

type Props = { title: string; selectedId: string | null; onClose(choice: TripChoice | null): void };

export function TripPickerSheet({ title, selectedId, onClose }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const query = usePagedQuery<TripOption, number>(
    ['expenseTripOptions', search],
    (reader, cursor) => listTripOptions(reader, search, cursor),
  );
  const items = query.items?.map((trip) => ({
    ...trip,
    title: joinDetails(trip.tripNumber, trip.registration),
    detail: joinDetails(trip.firstDate && formatDate(trip.firstDate), trip.client, trip.status),
  }));
  return (
    <PickerSheet
      title={title}
      searchPlaceholder="Trip number, tail or client"
      search={search}
      onSearchChange={setSearch}
      query={{ ...query, items }}
      selectedIds={selectedId ? [selectedId] : []}
      emptyMessage="No trips yet. The expense stays Unassigned until you add one."
      actionRows={[
        selectedId !== null && search === '' && (
          <ListRow
            key="unassigned"
            icon="remove"
            tone="muted"
            title="Unassigned"
            hasChevron={false}
            onPress={() => onClose({ trip: null })}
          />
        ),
      ]}
      onSelect={(trip) => onClose({ trip })}
      onClose={() => onClose(null)}
    />
  );
}
