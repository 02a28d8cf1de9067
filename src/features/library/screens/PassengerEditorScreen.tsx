// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PassengerEditorScreen(): ReactNode {
  return <Screen title="PassengerEditor">{null}</Screen>;
}
