// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TripExpensesScreen(): ReactNode {
  return <Screen title="TripExpenses">{null}</Screen>;
}
