import type { ReactNode } from 'react';
import { UnfinishedRow } from '@/components/form/UnfinishedRow';
import { ListGroup } from '@/components/ui/ListGroup';
import type { FormDraft } from '@/domain/form-draft';
import { useAppNavigation } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { getAccess } from '@/operations/subscription';
import { useAppContext } from '@/providers/app-context';

/** New trips that are still form drafts. Finishing one creates a trip, so it is gated as that is. */
export function UnstoredTripRows({ drafts }: { drafts: FormDraft[] }): ReactNode {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const openTrip = useAction(async (tripId: string) => {
    const access = await getAccess(context);
    if (access.kind === 'blocked') navigation.navigate('Paywall', { origin: 'newTrip' });
    else navigation.navigate('Trip', { tripId });
  }, "Couldn't open the trip.");

  return (
    <ListGroup>
      {drafts.map((draft) => (
        <UnfinishedRow
          key={draft.recordId}
          draft={draft}
          onPress={() => openTrip.run(draft.recordId)}
        />
      ))}
    </ListGroup>
  );
}
