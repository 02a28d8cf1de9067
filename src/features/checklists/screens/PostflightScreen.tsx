// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PostflightScreen(): ReactNode {
  return <Screen title="Postflight">{null}</Screen>;
}
