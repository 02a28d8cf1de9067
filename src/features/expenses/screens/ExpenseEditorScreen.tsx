// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ExpenseEditorScreen(): ReactNode {
  return <Screen title="ExpenseEditor">{null}</Screen>;
}
