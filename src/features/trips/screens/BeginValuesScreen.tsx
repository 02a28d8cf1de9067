// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function BeginValuesScreen(): ReactNode {
  return <Screen title="BeginValues">{null}</Screen>;
}
