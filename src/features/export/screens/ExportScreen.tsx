// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ExportScreen(): ReactNode {
  return <Screen title="Export">{null}</Screen>;
}
