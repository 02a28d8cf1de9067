// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TrendExportScreen(): ReactNode {
  return <Screen title="TrendExport">{null}</Screen>;
}
