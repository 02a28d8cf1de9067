import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { MetricRow } from '@/components/ui/MetricRow';
import type { LegTimes } from '@/domain/leg';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { listTimeMetrics } from '../leg-labels';

/** Out, Off, On and In: in one row, or in pairs with large text. */
export function LegTimeMetrics({ times }: { times: LegTimes }): ReactNode {
  const { isStacked } = useWindowLayout();
  return chunk(listTimeMetrics(times), isStacked ? 2 : 4).map((metrics, index) => (
    <MetricRow key={index} metrics={metrics} />
  ));
}
