import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../hooks/use-current-minute';
import { useStampLeg } from '../hooks/use-stamp-leg';
import { listTimeMetrics } from '../leg-labels';
import { LegRouteLine } from './LegRouteLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MetricRow } from '@/components/ui/MetricRow';
import { Touchable } from '@/components/ui/Touchable';
import { formatUtcTime } from '@/domain/dates';
import { formatElapsedTime } from '@/domain/duration';
import { formatLegRoute, LEG_TIME_LABELS, type LegTimeKey } from '@/domain/leg';
import { type ActiveLeg, findActiveLeg } from '@/domain/leg-stamp';
import { joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { spacing } from '@/theme/metrics';

/** The phase that precedes each time. */
const PHASE_LABELS: Record<LegTimeKey, string> = {
  outMinutes: 'Ready',
  offMinutes: 'Taxi out',
  onMinutes: 'Airborne',
  inMinutes: 'Taxi in',
};

function describePhase({ nextKey, elapsedMinutes }: ActiveLeg): string {
  if (nextKey === 'outMinutes') return PHASE_LABELS[nextKey];
  if (elapsedMinutes === null) return `No ${LEG_TIME_LABELS[nextKey]} time`;
  return `${PHASE_LABELS[nextKey]} ${formatElapsedTime(elapsedMinutes)}`;
}

/** The leg in progress with its Out/Off/On/In button. Null when there is none. */
export function ActiveLegCard({ sheet }: { sheet: TripSheet }): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const stampLeg = useStampLeg();
  const activeLeg = sheet.status === 'Draft' ? findActiveLeg(sheet.legs, now) : null;
  if (!activeLeg) return null;

  const { leg, legNumber, nextKey } = activeLeg;
  const status = joinDetails(`Leg ${legNumber}`, describePhase(activeLeg));
  const timeMetrics = listTimeMetrics(leg);
  return (
    <Card isTinted>
      <Touchable
        aria-label={`Current leg: ${formatLegRoute(leg)}, ${status}`}
        accessibilityHint={timeMetrics.map(({ label, value }) => `${label} ${value}`).join(', ')}
        onPress={() => navigation.navigate('LegEditor', { tripId: sheet.id, legId: leg.id })}
        style={styles.summary}
      >
        <View style={styles.header}>
          <AppText variant="sectionLabel" color="muted" isTabular>
            {status}
          </AppText>
          <AppText variant="captionStrong" color="muted" isTabular>
            {formatUtcTime(now)}Z
          </AppText>
        </View>
        <LegRouteLine leg={leg} />
        <MetricRow metrics={timeMetrics} />
      </Touchable>
      <Button
        label={`${LEG_TIME_LABELS[nextKey]} now`}
        icon="time-outline"
        size="large"
        onPress={() => stampLeg(activeLeg)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
