// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PaywallScreen(): ReactNode {
  return <Screen title="Paywall">{null}</Screen>;
}
