import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Divider } from '@/components/ui/Divider';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { describeOverride, listDifferenceLabels } from '@/domain/counter-differences';
import { formatDateRange, formatUtcDateTime } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { getTripDateRange, isChangedSinceSent, type TripSheet } from '@/domain/trip';
import { formatTripRoute } from '@/domain/trip-listing';
import { ClosedTripLegs } from '@/features/legs/components/ClosedTripLegs';
import { CounterTable } from '@/features/library/components/CounterTable';
import { useAppNavigation } from '@/features/routes';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { useDeleteTrip } from '../hooks/use-delete-trip';
import { SendHistory } from './SendHistory';
import { TripMenuButton } from './TripMenuButton';
import { TripMetrics } from './TripMetrics';
import { TripPaymentSection } from './TripPaymentSection';
import { TripSectionRows } from './TripSectionRows';
import { TripStatusChip } from './TripStatusChip';

type Props = { sheet: TripSheet };

function OverviewCard({ sheet }: Props): ReactNode {
  const colors = useColors();
  const dateRange = getTripDateRange(sheet.legs);
  return (
    <Card isTinted>
      <View style={styles.overview}>
        <View style={styles.dates}>
          <AppText variant="captionStrong" color="muted">
            {dateRange && formatDateRange(...dateRange)}
          </AppText>
          <View style={[styles.chipRing, { borderColor: colors.tintBorder }]}>
            <TripStatusChip status={sheet.status} />
          </View>
        </View>
        <AppText variant="metric">{formatTripRoute(sheet.legs)}</AppText>
        <AppText color="muted">
          {joinDetails(sheet.aircraft.registration, sheet.aircraft.type)}
        </AppText>
      </View>
      <Divider isOnTint />
      <TripMetrics legs={sheet.legs} />
    </Card>
  );
}

function DetailsCard({ sheet }: Props): ReactNode {
  const { isStacked } = useWindowLayout();
  const details = [
    { label: 'Client', value: sheet.client },
    { label: 'Operator', value: sheet.aircraft.operator },
    { label: 'PIC', value: sheet.picName },
    { label: 'SIC', value: sheet.sicName },
    { label: 'Closed', value: sheet.closedAt === null ? null : formatUtcDateTime(sheet.closedAt) },
  ].filter(({ value }) => value !== null);
  return (
    <Card style={styles.details}>
      {details.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={!isStacked && styles.detail}
        >
          <AppText color="muted" style={styles.detailLabel}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" align={isStacked ? 'left' : 'right'}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

function EndingValuesCard({ sheet }: Props): ReactNode {
  const overrideNote = describeOverride(sheet);
  // An APU reading is always typed, so it is not a correction.
  const corrections = listDifferenceLabels(
    sheet.corrections.filter(({ component }) => component !== 'apu'),
  );
  return (
    <Card>
      <CounterTable counters={sheet.endCounters ?? []} previousCounters={sheet.beginCounters} />
      {overrideNote && <Banner title="Begin values" message={overrideNote} tone="muted" />}
      {corrections.length > 0 && (
        <Banner title="Corrected at close" message={corrections.join('\n')} tone="muted" />
      )}
    </Card>
  );
}

/** A closed trip, read-only except for its expenses and payments. */
export function ClosedTripSheet({ sheet }: Props): ReactNode {
  const navigation = useAppNavigation();
  const deleteTrip = useDeleteTrip({ onDeleted: navigation.goBack });
  const tripId = sheet.id;
  return (
    <Screen
      title={`Trip ${sheet.tripNumber}`}
      isWide
      action={<TripMenuButton sheet={sheet} onDelete={() => deleteTrip.run(tripId)} />}
      footer={
        <Button
          label="Send report"
          icon="paper-plane-outline"
          onPress={() => navigation.navigate('Export', { tripId })}
        />
      }
    >
      {isChangedSinceSent(sheet) && (
        <Banner
          tone="warning"
          title="Changed since sent"
          message="The report that you sent is out of date. Send it again."
        />
      )}
      <Columns
        first={
          <>
            <OverviewCard sheet={sheet} />
            <TripPaymentSection sheet={sheet} />
            <ClosedTripLegs sheet={sheet} />
            <TripSectionRows sheet={sheet} />
          </>
        }
        second={
          <>
            <DetailsCard sheet={sheet} />
            <SectionHeader title="Ending values" />
            <EndingValuesCard sheet={sheet} />
            <SendHistory events={sheet.shareEvents} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 2 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // The Closed chip has the colour of the card.
  chipRing: { borderWidth: 1, borderRadius: radii.chip + 1 },
  details: { gap: spacing.sm },
  detail: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  detailLabel: { flexShrink: 0 },
});
