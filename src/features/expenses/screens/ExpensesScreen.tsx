// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ExpensesScreen(): ReactNode {
  return (
    <Screen title="Expenses" isTab>
      {null}
    </Screen>
  );
}
