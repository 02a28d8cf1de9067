import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Counter } from '@/domain/counters';
import { CounterTable } from '@/features/library/components/CounterTable';

/** One side of a comparison of totals in a confirmation. */
export function CounterCard(props: { title: string; counters: Counter[] }): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {props.title}
      </AppText>
      <CounterTable counters={props.counters} />
    </Card>
  );
}
