import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import type { TripSheet } from '@/domain/trip';
import { TripChecklistRow } from '@/features/checklists/components/TripChecklistRow';
import { TripExpensesRow } from '@/features/expenses/components/TripExpensesRow';
import { TripSquawksRow } from '@/features/squawks/components/TripSquawksRow';
import { TripTrendsRow } from '@/features/trends/components/TripTrendsRow';

export function TripSectionRows({ sheet }: { sheet: TripSheet }): ReactNode {
  return (
    <ListGroup>
      <TripExpensesRow sheet={sheet} />
      <TripSquawksRow sheet={sheet} />
      <TripChecklistRow sheet={sheet} />
      <TripTrendsRow sheet={sheet} />
    </ListGroup>
  );
}
