// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function LogbookExportScreen(): ReactNode {
  return <Screen title="LogbookExport">{null}</Screen>;
}
