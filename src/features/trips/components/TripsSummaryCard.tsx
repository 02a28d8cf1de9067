import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { MetricRow } from '@/components/ui/MetricRow';
import { Touchable } from '@/components/ui/Touchable';
import { getTripsSummary, type OwedSummary } from '@/database/trip-summary';
import { formatHours } from '@/domain/duration';
import { formatMoneyTotals } from '@/domain/money';
import { formatCount } from '@/domain/text';
import { useAppNavigation } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServices } from '@/providers/app-context';
import { spacing } from '@/theme/metrics';
import { OwedAmounts } from './OwedAmounts';

function OwedButton({ owedTotals, owedTripCount }: OwedSummary): ReactNode {
  const navigation = useAppNavigation();
  const tripCountText = formatCount(owedTripCount, 'trip');
  return (
    <Touchable
      aria-label={`Owed to you: ${formatMoneyTotals(owedTotals)}, ${tripCountText}`}
      onPress={() => navigation.navigate('OwedTrips')}
    >
      <View style={styles.owedHeader}>
        <AppText variant="bodyStrong" style={styles.owedTitle}>
          Owed to you
        </AppText>
        <AppText variant="caption" color="muted">
          {tripCountText}
        </AppText>
        <Icon name="chevron-forward" color="muted" size={16} />
      </View>
      <OwedAmounts totals={owedTotals} />
    </Touchable>
  );
}

/** What is owed, if anything, and this month's flying. */
export function TripsSummaryCard(): ReactNode {
  const { getNow } = useServices();
  const query = useDatabaseQuery(['tripsSummary'], (reader) => getTripsSummary(reader, getNow()));
  if (query.isError) {
    const action = { label: 'Retry', onPress: () => void query.refetch() };
    return <Banner tone="danger" message="Couldn't add up your totals." action={action} />;
  }
  if (!query.data) return null;

  const { month, flightHourTenths, legCount, openSquawkCount, ...owed } = query.data;
  const monthName = format(parseISO(month), 'MMM');
  return (
    <Card isTinted>
      {owed.owedTripCount > 0 && (
        <>
          <OwedButton {...owed} />
          <Divider isOnTint />
        </>
      )}
      <MetricRow
        metrics={[
          { label: `Flight h, ${monthName}`, value: formatHours(flightHourTenths) },
          { label: `Legs, ${monthName}`, value: String(legCount) },
          {
            label: openSquawkCount === 1 ? 'Open squawk' : 'Open squawks',
            value: String(openSquawkCount),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  owedHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  owedTitle: { flex: 1 },
});
