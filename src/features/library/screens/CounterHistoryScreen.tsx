import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { listCounterEvents } from '@/database/aircraft-counters';
import type { CounterEvent, CounterEventKind } from '@/domain/aircraft';
import { formatUtcDateTime } from '@/domain/dates';
import type { ScreenProps } from '@/features/routes';
import { usePagedQuery } from '@/hooks/use-paged-query';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { CounterTable } from '../components/CounterTable';

const EVENT_LABELS: Record<CounterEventKind, { title: string; icon: IconName; tone: Tone }> = {
  Created: { title: 'Starting values', icon: 'flag-outline', tone: 'muted' },
  ManualEdit: { title: 'Edited by hand', icon: 'create-outline', tone: 'warning' },
  Close: { title: 'Closed trip', icon: 'checkmark-done', tone: 'accent' },
  Reopen: { title: 'Reopened trip', icon: 'arrow-undo-outline', tone: 'warning' },
};

export function CounterHistoryScreen({ route }: ScreenProps<'CounterHistory'>): ReactNode {
  const { aircraftId } = route.params;
  const query = usePagedQuery<CounterEvent, number>(
    ['counterEvents', aircraftId],
    (reader, cursor) => listCounterEvents(reader, aircraftId, cursor),
  );

  return (
    <Screen title="History of totals" isStatic>
      <PagedList
        query={query}
        getKey={(event) => String(event.sequence)}
        emptyState={null}
        renderItem={(event, { index }) => {
          const { title, icon, tone } = EVENT_LABELS[event.kind];
          return (
            <Card style={styles.card}>
              <View style={styles.header}>
                <IconTile icon={icon} tone={tone} />
                <View style={styles.texts}>
                  <AppText variant="bodyStrong">
                    {event.tripNumber ? `${title} ${event.tripNumber}` : title}
                  </AppText>
                  <AppText variant="caption" color="muted">
                    {formatUtcDateTime(event.createdAt)}
                  </AppText>
                </View>
              </View>
              <Divider />
              <CounterTable
                counters={event.counters}
                previousCounters={query.items?.[index + 1]?.counters}
              />
            </Card>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
