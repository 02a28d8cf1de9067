// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function CrashLogScreen(): ReactNode {
  return <Screen title="CrashLog">{null}</Screen>;
}
