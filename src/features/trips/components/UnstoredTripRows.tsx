import type { ReactNode } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { ListGroup } from '@/components/ui/ListGroup';
import { RowWithButton } from '@/components/ui/RowWithButton';
import { deleteDraft } from '@/database/form-drafts';
import type { FormDraft } from '@/domain/form-draft';
import { useAppNavigation } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { getAccess } from '@/operations/subscription';
import { useAppContext } from '@/providers/app-context';

/** New trips that are still form drafts. Finishing one creates a trip, so it is gated as that is. */
export function UnstoredTripRows({ drafts }: { drafts: FormDraft[] }): ReactNode {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const openTrip = useAction(async (tripId: string) => {
    const access = await getAccess(context);
    if (access.kind === 'blocked') navigation.navigate('Paywall', { origin: 'newTrip' });
    else navigation.navigate('Trip', { tripId });
  }, "Couldn't open the trip.");

  // The editor also offers Discard, but does not open while access is blocked.
  const confirmDiscard = useAction(async (draft: FormDraft) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard unfinished trip?',
      message: 'The crew, client and number that you entered will be lost.',
      confirmLabel: 'Discard trip',
      isDestructive: true,
    });
    if (isConfirmed) await context.database.write((transaction) => deleteDraft(transaction, draft));
  }, "Couldn't discard the trip.");

  return (
    <ListGroup>
      {drafts.map((draft) => (
        <RowWithButton
          key={draft.recordId}
          icon="trash-outline"
          label={`Discard ${draft.title}`}
          onPress={() => confirmDiscard.run(draft)}
        >
          <UnfinishedRow draft={draft} onPress={() => openTrip.run(draft.recordId)} />
        </RowWithButton>
      ))}
    </ListGroup>
  );
}
