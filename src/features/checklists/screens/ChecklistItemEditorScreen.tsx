// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ChecklistItemEditorScreen(): ReactNode {
  return <Screen title="ChecklistItemEditor">{null}</Screen>;
}
