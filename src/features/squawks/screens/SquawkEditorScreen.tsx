// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function SquawkEditorScreen(): ReactNode {
  return <Screen title="SquawkEditor">{null}</Screen>;
}
