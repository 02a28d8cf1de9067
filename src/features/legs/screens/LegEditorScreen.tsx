// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function LegEditorScreen(): ReactNode {
  return <Screen title="LegEditor">{null}</Screen>;
}
