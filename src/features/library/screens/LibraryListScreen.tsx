// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function LibraryListScreen(): ReactNode {
  return <Screen title="LibraryList">{null}</Screen>;
}
