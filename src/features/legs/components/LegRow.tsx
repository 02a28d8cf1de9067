import type { ReactNode } from 'react';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatMonthDay } from '@/domain/dates';
import { formatHours } from '@/domain/duration';
import { calculateFlightHourTenths, formatLegRoute, type Leg } from '@/domain/leg';
import { joinDetails } from '@/domain/text';
import { describeOverlap, formatLegTimeSpan } from '../leg-labels';

type Props = {
  leg: Leg;
  legNumber: number;
  overlappingLegNumbers?: number[];
  isUnfinished?: boolean;
  onPress(): void;
};

export function LegRow(props: Props): ReactNode {
  const { leg, legNumber, overlappingLegNumbers = [], isUnfinished, onPress } = props;
  const flightHourTenths = calculateFlightHourTenths(leg);
  const flightHours = flightHourTenths === null ? null : formatHours(flightHourTenths);
  const overlap = overlappingLegNumbers.length > 0 && describeOverlap(overlappingLegNumbers);
  const details = joinDetails(
    formatMonthDay(leg.date),
    formatLegTimeSpan(leg),
    leg.passengerIds.length > 0 && `${leg.passengerIds.length}\u00a0pax`,
  );
  return (
    <ListRow
      aria-label={joinDetails(
        `Leg ${legNumber}`,
        formatLegRoute(leg),
        details,
        flightHours && `${flightHours} h`,
        overlap,
        isUnfinished && 'Unfinished',
      )}
      leading={<IconTile text={String(legNumber)} tone={overlap ? 'warning' : 'accent'} />}
      title={formatLegRoute(leg)}
      subtitle={
        <>
          {details}
          {overlap && <AppText variant="captionStrong" color="warning">{`\n${overlap}`}</AppText>}
        </>
      }
      trailing={
        isUnfinished ? (
          <UnfinishedChip />
        ) : (
          flightHours && (
            <AppText variant="heading" isTabular>
              {flightHours}
              <AppText variant="caption" color="muted">
                {' h'}
              </AppText>
            </AppText>
          )
        )
      }
      onPress={onPress}
    />
  );
}
