import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/domain/dates';
import { formatLegRoute } from '@/domain/leg';
import { describeOmission, type OmittedLeg } from '@/domain/logbook';
import { joinDetails } from '@/domain/text';
import { useAppNavigation } from '@/features/routes';

/** Opens the leg where its times can be typed, and else its trip, to set the crew or reopen. */
export function OmittedLegRow({ leg }: { leg: OmittedLeg }): ReactNode {
  const navigation = useAppNavigation();
  const { id: legId, tripId } = leg;

  function openLeg(): void {
    if (leg.isDraft && leg.seat !== null) navigation.navigate('LegEditor', { tripId, legId });
    else navigation.navigate('Trip', { tripId }, { pop: true });
  }

  return (
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={formatLegRoute(leg)}
      subtitle={
        <>
          {`${joinDetails(formatDate(leg.date), `Trip ${leg.tripNumber}`)}\n`}
          <AppText variant="captionStrong" color="warning">
            {describeOmission(leg)}
          </AppText>
        </>
      }
      onPress={openLeg}
    />
  );
}
