// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PilotEditorScreen(): ReactNode {
  return <Screen title="PilotEditor">{null}</Screen>;
}
