import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { type CalendarDate, formatDateRange } from '@/domain/dates';
import { formatHours } from '@/domain/duration';
import { formatMoneyTotals } from '@/domain/money';
import { joinDetails } from '@/domain/text';
import type { TripListing } from '@/domain/trip-listing';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { TripStatusChip } from './TripStatusChip';

type Props = { trip: TripListing; today: CalendarDate; onPress(): void };

/** The content of a trip's card. Screen readers name it by its text. */
export function TripCard({ trip, today, onPress }: Props): ReactNode {
  const { isNarrow, isStacked } = useWindowLayout();
  const { dateRange, amounts } = trip;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={isStacked ? styles.stack : styles.row}>
        {!isStacked && !isNarrow && <IconTile icon="airplane-outline" />}
        <View style={!isStacked && styles.fill}>
          <AppText variant="bodyStrong">{trip.route}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(trip.registration, trip.tripNumber)}
          </AppText>
        </View>
        <TripStatusChip status={trip.status} />
      </View>
      {(trip.isChangedSinceSent || trip.hasUnfinishedEntries) && (
        <View style={styles.marks}>
          {trip.isChangedSinceSent && <Chip label="Changed since sent" tone="warning" />}
          {trip.hasUnfinishedEntries && <UnfinishedChip />}
        </View>
      )}
      <Divider />
      <View style={styles.totals}>
        <AppText variant="caption" color="muted">
          {joinDetails(
            dateRange && formatDateRange(...dateRange, today),
            `${formatHours(trip.flightHourTenths)} h`,
          )}
        </AppText>
        {amounts.length > 0 ? (
          <AppText variant="bodyStrong" isTabular>
            {formatMoneyTotals(amounts)}
          </AppText>
        ) : (
          <AppText variant="caption" color="muted">
            No expenses
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
});
