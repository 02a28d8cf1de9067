// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ChecklistEditorScreen(): ReactNode {
  return <Screen title="ChecklistEditor">{null}</Screen>;
}
