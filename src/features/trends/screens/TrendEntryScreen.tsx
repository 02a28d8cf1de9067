// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TrendEntryScreen(): ReactNode {
  return <Screen title="TrendEntry">{null}</Screen>;
}
