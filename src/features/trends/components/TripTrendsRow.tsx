import type { ReactNode } from 'react';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/domain/text';
import { groupReadingsByEntry } from '@/domain/trend';
import type { TripSheet } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { useDraftsByParent } from '@/hooks/use-drafts';

export function TripTrendsRow({ sheet }: { sheet: TripSheet }): ReactNode {
  const navigation = useAppNavigation();
  const drafts = useDraftsByParent(sheet.id, 'trendEntry');
  const entryCount = groupReadingsByEntry(sheet.trendReadings).length;
  return (
    <ListRow
      icon="pulse-outline"
      title="Trend monitoring"
      subtitle={entryCount === 0 ? 'No readings' : formatCount(entryCount, 'reading')}
      trailing={drafts.length > 0 && <UnfinishedChip />}
      onPress={() => navigation.navigate('TripTrends', { tripId: sheet.id })}
    />
  );
}
