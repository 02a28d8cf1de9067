import type { ReactNode } from 'react';
import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatHours } from '@/domain/duration';
import { calculateLegTotals, type Leg } from '@/domain/leg';
import { joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { DraftTripLegs } from './DraftTripLegs';
import { LegDetailsSheet } from './LegDetailsSheet';
import { LegRow } from './LegRow';

function ClosedTripLegs({ sheet, title }: { sheet: TripSheet; title: string }): ReactNode {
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
      <SectionHeader title={title} />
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

/** Section header, leg rows, Add leg and Return leg. Read-only for a closed trip. */
export function TripLegsSection({ sheet }: { sheet: TripSheet }): ReactNode {
  const { flightHourTenths } = calculateLegTotals(sheet.legs);
  const title = joinDetails(
    'Legs',
    flightHourTenths > 0 && `${formatHours(flightHourTenths)} h flight`,
  );
  if (sheet.status === 'Draft') return <DraftTripLegs sheet={sheet} title={title} />;
  return <ClosedTripLegs sheet={sheet} title={title} />;
}
