import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useLibraryCount } from '@/features/library/hooks/use-library-count';

type Props = { onPick(): void; onAdd(): void };

/** The primary action of a trip without an aircraft. It skips a picker that would be empty. */
export function AircraftButton({ onPick, onAdd }: Props): ReactNode {
  return useLibraryCount('aircraft') === 0 ? (
    <Button label="Add aircraft" icon="add" onPress={onAdd} />
  ) : (
    <Button label="Choose aircraft" icon="airplane-outline" onPress={onPick} />
  );
}
