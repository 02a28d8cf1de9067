import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/LoadState';
import { listIttPoints } from '@/database/trend-readings';
import { getUtcDate } from '@/domain/dates';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServices } from '@/providers/app-context';
import { IttChart } from './IttChart';

type Props = {
  aircraftId: string;
  enginePosition: number;
  /** The number of latest readings to draw. */
  limit: number;
  /** The entry whose point is enlarged. The default is the latest. */
  highlightedEntryId?: string;
};

export function IttCard({ highlightedEntryId, ...filter }: Props): ReactNode {
  const { getNow } = useServices();
  const query = useDatabaseQuery(['ittPoints', filter], async (reader) => ({
    points: await listIttPoints(reader, filter),
    today: getUtcDate(getNow()),
  }));
  const title = `ITT, engine ${filter.enginePosition}`;

  if (!query.data || query.isError) {
    return (
      <Card title={title} style={styles.loading}>
        <LoadState query={query} />
      </Card>
    );
  }

  const { points, today } = query.data;
  if (points.length === 0) {
    return (
      <Card title={title}>
        <AppText color="muted">
          No ITT readings yet. Log one in cruise on each trip, and the trend shows here.
        </AppText>
      </Card>
    );
  }

  const highlightedIndex = highlightedEntryId
    ? points.findIndex((point) => point.entryId === highlightedEntryId)
    : points.length - 1;
  return (
    <Card
      title={title}
      accessory={
        <AppText variant="caption" color="muted">
          {points.length === 1 ? '1 reading' : `Last ${points.length} readings`} · °C
        </AppText>
      }
    >
      <IttChart points={points} highlightedIndex={highlightedIndex} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of the card with its chart, so that a change of engine does not move the screen.
  loading: { minHeight: 224 },
});
