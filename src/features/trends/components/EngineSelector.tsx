import type { ReactNode } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { listEnginePositions } from '@/domain/trend';

type Props = { engineCount: number; position: number; onChange(position: number): void };

export function EngineSelector({ engineCount, position, onChange }: Props): ReactNode {
  if (engineCount === 1) return null;
  const options = listEnginePositions(engineCount).map((value) => ({
    value,
    label: `Engine ${value}`,
  }));
  return <SegmentedControl label="Engine" options={options} value={position} onChange={onChange} />;
}
