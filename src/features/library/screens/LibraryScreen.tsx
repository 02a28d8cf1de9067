// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function LibraryScreen(): ReactNode {
  return (
    <Screen title="Library" isTab>
      {null}
    </Screen>
  );
}
