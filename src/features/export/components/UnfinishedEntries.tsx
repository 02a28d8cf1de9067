import type { ReactNode } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { formatCount } from '@/domain/text';
import { useOpenEditor } from '@/features/use-open-editor';
import { useDraftsByParent } from '@/hooks/use-drafts';

export function UnfinishedEntries({ tripId }: { tripId: string }): ReactNode {
  const drafts = useDraftsByParent(tripId);
  const openEditor = useOpenEditor();
  if (drafts.length === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        title={formatCount(drafts.length, 'unfinished entry', 'unfinished entries')}
        message="The report leaves out what isn't finished."
      />
      <ListGroup>
        {drafts.map((draft) => (
          <UnfinishedRow
            key={`${draft.kind}-${draft.recordId}`}
            draft={draft}
            onPress={() => openEditor(draft)}
          />
        ))}
      </ListGroup>
    </>
  );
}
