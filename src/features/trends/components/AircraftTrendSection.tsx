import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Aircraft } from '@/domain/aircraft';
import { useAppNavigation } from '@/features/routes';
import { EngineSelector } from './EngineSelector';
import { IttCard } from './IttCard';

/** About one point per pixel of a phone's chart. */
const CHART_POINT_LIMIT = 300;

/** Section of the aircraft page: the ITT chart of each engine, and the way to the export. */
export function AircraftTrendSection({ aircraft }: { aircraft: Aircraft }): ReactNode {
  const navigation = useAppNavigation();
  const [selectedPosition, setSelectedPosition] = useState(1);
  const position = Math.min(selectedPosition, aircraft.engineCount);
  return (
    <>
      <SectionHeader
        title="Engine trend"
        accessory={
          <Button
            label="Send data"
            accessibilityLabel="Send data on engine trends"
            icon="share-outline"
            variant="text"
            onPress={() => navigation.navigate('TrendExport', { aircraftId: aircraft.id })}
          />
        }
      />
      <EngineSelector
        engineCount={aircraft.engineCount}
        position={position}
        onChange={setSelectedPosition}
      />
      <IttCard aircraftId={aircraft.id} enginePosition={position} limit={CHART_POINT_LIMIT} />
    </>
  );
}
