import type { ReactNode } from 'react';
import { MetricRow } from '@/components/ui/MetricRow';
import { formatHours } from '@/domain/duration';
import { calculateLegTotals, type Leg } from '@/domain/leg';

export function TripMetrics({ legs }: { legs: Leg[] }): ReactNode {
  const { flightHourTenths, blockHourTenths } = calculateLegTotals(legs);
  return (
    <MetricRow
      metrics={[
        { label: legs.length === 1 ? 'Leg' : 'Legs', value: String(legs.length) },
        { label: 'Flight hours', value: formatHours(flightHourTenths) },
        { label: 'Block hours', value: formatHours(blockHourTenths) },
      ]}
    />
  );
}
