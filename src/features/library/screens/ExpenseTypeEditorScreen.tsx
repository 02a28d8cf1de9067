// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ExpenseTypeEditorScreen(): ReactNode {
  return <Screen title="ExpenseTypeEditor">{null}</Screen>;
}
