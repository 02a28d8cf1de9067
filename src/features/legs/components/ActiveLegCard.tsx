import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { MetricRow } from '@/components/ui/MetricRow';
import { Touchable } from '@/components/ui/Touchable';
import { formatUtcTime, type Instant } from '@/domain/dates';
import { formatElapsedTime } from '@/domain/duration';
import { formatLegRoute, type Leg, LEG_TIME_LABELS, type LegTimeKey } from '@/domain/leg';
import { type ActiveLeg, findActiveLeg } from '@/domain/leg-stamp';
import { joinDetails } from '@/domain/text';
import { useAppNavigation } from '@/features/routes';
import { spacing } from '@/theme/metrics';
import { useCurrentMinute } from '../hooks/use-current-minute';
import type { DoubleTapGuard } from '../hooks/use-double-tap-guard';
import { useStampLeg } from '../hooks/use-stamp-leg';
import { listDurationMetrics, listTimeMetrics } from '../leg-labels';
import { LegRouteLine } from './LegRouteLine';
import { LegTimeMetrics } from './LegTimeMetrics';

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

type SummaryProps = { leg: Leg; status: string; now: Instant };

function LegSummary({ leg, status, now }: SummaryProps): ReactNode {
  const navigation = useAppNavigation();
  const timeMetrics = listTimeMetrics(leg);
  return (
    <Touchable
      aria-label={`Current leg: ${formatLegRoute(leg)}, ${status}`}
      accessibilityHint={timeMetrics.map(({ label, value }) => `${label} ${value}`).join(', ')}
      onPress={() => navigation.navigate('LegEditor', { tripId: leg.tripId, legId: leg.id })}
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
      <LegTimeMetrics times={leg} />
    </Touchable>
  );
}

type Props = { legs: Leg[]; tapGuard: DoubleTapGuard };

/** The leg in progress with its Out/Off/On/In button. Null when there is none. */
export function ActiveLegCard({ legs, tapGuard }: Props): ReactNode {
  const now = useCurrentMinute();
  const stampLeg = useStampLeg(tapGuard);
  const [stampedLegId, setStampedLegId] = useState<string>();

  const activeLeg = findActiveLeg(legs, now);
  if (activeLeg) {
    const { leg, legNumber, nextKey } = activeLeg;
    const status = joinDetails(`Leg ${legNumber}`, describePhase(activeLeg));
    return (
      <Card isTinted>
        <LegSummary leg={leg} status={status} now={now} />
        <Button
          label={`${LEG_TIME_LABELS[nextKey]} now`}
          icon="time-outline"
          size="large"
          onPress={() => {
            setStampedLegId(leg.id);
            stampLeg(activeLeg);
          }}
        />
      </Card>
    );
  }

  // The card stays after "In now", or a double tap would land on the row that moves into its space.
  const lastLeg = legs.at(-1);
  if (!lastLeg || lastLeg.id !== stampedLegId || lastLeg.inMinutes === null) return null;
  return (
    <Card isTinted>
      <LegSummary leg={lastLeg} status={joinDetails(`Leg ${legs.length}`, 'Complete')} now={now} />
      <Divider isOnTint />
      <MetricRow metrics={listDurationMetrics(lastLeg)} />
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
