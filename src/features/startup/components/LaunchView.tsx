import type { ReactNode } from 'react';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';

/** Shown while the data set opens. At launch the native splash screen covers it. */
export function LaunchView(): ReactNode {
  return (
    <Screen>
      <LoadState />
    </Screen>
  );
}
