// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ChecklistsScreen(): ReactNode {
  return <Screen title="Checklists">{null}</Screen>;
}
