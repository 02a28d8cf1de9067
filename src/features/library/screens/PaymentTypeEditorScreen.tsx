// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PaymentTypeEditorScreen(): ReactNode {
  return <Screen title="PaymentTypeEditor">{null}</Screen>;
}
