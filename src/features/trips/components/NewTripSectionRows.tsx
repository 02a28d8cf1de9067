import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

const SECTIONS = [
  {
    route: 'TripExpenses',
    icon: 'receipt-outline',
    title: 'Expenses',
    subtitle: 'Receipts and day rates',
  },
  {
    route: 'TripSquawks',
    icon: 'construct-outline',
    title: 'Squawks',
    subtitle: 'Defects to report',
  },
  {
    route: 'Postflight',
    icon: 'checkbox-outline',
    title: 'Postflight checklist',
    subtitle: 'Checks after the last leg',
  },
  {
    route: 'TripTrends',
    icon: 'pulse-outline',
    title: 'Trend monitoring',
    subtitle: 'Engine readings in cruise',
  },
] as const;

type Props = { onOpen(route: (typeof SECTIONS)[number]['route']): void };

/** The rows of TripSectionRows for a trip that is not stored yet, and so has no sheet. */
export function NewTripSectionRows({ onOpen }: Props): ReactNode {
  return (
    <ListGroup>
      {SECTIONS.map(({ route, ...rowProps }) => (
        <ListRow key={route} {...rowProps} onPress={() => onOpen(route)} />
      ))}
    </ListGroup>
  );
}
