// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function CounterHistoryScreen(): ReactNode {
  return <Screen title="CounterHistory">{null}</Screen>;
}
