import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { listUnderwayTrips } from '@/database/trip-summary';
import { formatClockTime } from '@/domain/clock-time';
import { formatLegRoute, LEG_TIME_LABELS, listLegTimes } from '@/domain/leg';
import { type ActiveLeg, findActiveLeg } from '@/domain/leg-stamp';
import { joinDetails } from '@/domain/text';
import { useCurrentMinute } from '@/features/legs/hooks/use-current-minute';
import { useAppNavigation } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';

/** Gives "Off 22:20Z · On is next". */
function describeProgress({ leg, nextKey }: ActiveLeg): string {
  const lastTime = listLegTimes(leg).at(-1);
  return joinDetails(
    lastTime && `${LEG_TIME_LABELS[lastTime.key]} ${formatClockTime(lastTime.minutes)}Z`,
    `${LEG_TIME_LABELS[nextKey]} is next`,
  );
}

/** Leads to the trip whose leg is under way, or else to one whose leg is next. */
export function LegInProgressRow(): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const trips = useDatabaseQuery(['underwayTrips'], listUnderwayTrips).data ?? [];
  const candidates = trips.flatMap(({ legs, ...trip }) => {
    const activeLeg = findActiveLeg(legs, now);
    return activeLeg ? { ...trip, ...activeLeg } : [];
  });
  const current =
    candidates.find(({ elapsedMinutes }) => elapsedMinutes !== null) ??
    candidates.find(({ nextKey }) => nextKey === 'outMinutes');
  if (!current) return null;

  const route = formatLegRoute(current.leg);
  const subtitle = joinDetails(current.registration, describeProgress(current));
  return (
    <ListGroup>
      <ListRow
        icon="navigate"
        tone="success"
        title={route}
        subtitle={subtitle}
        aria-label={`Leg in progress: ${route}, ${subtitle}`}
        onPress={() => navigation.navigate('Trip', { tripId: current.tripId })}
      />
    </ListGroup>
  );
}
