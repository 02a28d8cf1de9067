// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TripsScreen(): ReactNode {
  return (
    <Screen title="Trips" isTab>
      {null}
    </Screen>
  );
}
