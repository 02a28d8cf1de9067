// NOT_BUILT
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TermsScreen(): ReactNode {
  return <Screen title="Terms">{null}</Screen>;
}
