import type { ReactNode } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOpenEditor } from '@/features/use-open-editor';
import { useDraftsByKind } from '@/hooks/use-drafts';

/** The leg drafts of one trip or, without tripId, of all trips: a draft has no certain date. */
export function UnfinishedLegs({ tripId }: { tripId: string | undefined }): ReactNode {
  const openEditor = useOpenEditor();
  const drafts = useDraftsByKind('leg').filter((draft) => !tripId || draft.parentId === tripId);
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Finish these first" />
      <ListGroup>
        {drafts.map((draft) => (
          <UnfinishedRow key={draft.recordId} draft={draft} onPress={() => openEditor(draft)} />
        ))}
      </ListGroup>
    </>
  );
}
