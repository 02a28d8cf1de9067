import type { ReactNode } from 'react';
import { Sheet } from '@/components/overlay/Sheet';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { PagedList } from '@/components/ui/PagedList';
import { listClosedSquawks } from '@/database/squawks';
import type { Squawk } from '@/domain/squawk';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { SquawkRow } from './SquawkRow';

type Props = { aircraftId: string; onClose(squawkId: string | null): void };

export function ClosedSquawksSheet({ aircraftId, onClose }: Props): ReactNode {
  const query = usePagedQuery<Squawk, Squawk>(['closedSquawks', aircraftId], (reader, cursor) =>
    listClosedSquawks(reader, aircraftId, cursor),
  );
  return (
    <Sheet title="Closed squawks" isTall onClose={() => onClose(null)}>
      <PagedList
        query={query}
        getKey={(squawk) => squawk.id}
        emptyState={null}
        renderItem={(squawk, position) => (
          <ListGroupItem {...position}>
            <SquawkRow squawk={squawk} onPress={() => onClose(squawk.id)} />
          </ListGroupItem>
        )}
      />
    </Sheet>
  );
}
