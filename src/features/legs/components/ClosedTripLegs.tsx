import type { ReactNode } from 'react';
import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Leg } from '@/domain/leg';
import type { TripSheet } from '@/domain/trip';
import { formatLegsTitle } from '../leg-labels';
import { LegDetailsSheet } from './LegDetailsSheet';
import { LegRow } from './LegRow';

export function ClosedTripLegs({ sheet }: { sheet: TripSheet }): ReactNode {
  const presentOverlay = usePresentOverlay();

  function openDetails(leg: Leg, legNumber: number): void {
    void presentOverlay((close) => (
      <LegDetailsSheet
        leg={leg}
        legNumber={legNumber}
        passengerNamesById={sheet.passengerNamesById}
        onClose={() => close(null)}
      />
    ));
  }

  return (
    <>
      <SectionHeader title={formatLegsTitle(sheet.legs)} />
      <ListGroup>
        {sheet.legs.map((leg, index) => (
          <LegRow
            key={leg.id}
            leg={leg}
            legNumber={index + 1}
            onPress={() => openDetails(leg, index + 1)}
          />
        ))}
      </ListGroup>
    </>
  );
}
