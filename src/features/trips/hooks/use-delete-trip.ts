import { useDialogs } from '@/components/overlay/use-dialogs';
import type { Transaction } from '@/database/database';
import { getTripContents } from '@/database/trip-contents';
import { deleteTrip, getTrip } from '@/database/trips';
import { describeTripDeletion } from '@/domain/trip-changes';
import { type Action, useAction } from '@/hooks/use-action';
import { deleteUnusedPhotoFiles } from '@/operations/photo-cleanup';
import { useAppContext } from '@/providers/app-context';
import { showToast } from '@/providers/toast';

type Options = {
  /** Runs the delete in place of database.write. An editor passes its form's discard. */
  runTransaction?(task: (transaction: Transaction) => Promise<void>): Promise<void>;
  onDeleted?(): void;
};

/** Deletes a trip after a confirmation, in which a closed trip's number must be typed. */
export function useDeleteTrip(options: Options = {}): Action<[tripId: string]> {
  const context = useAppContext();
  const { database } = context;
  const { requestConfirmation } = useDialogs();

  return useAction(async (tripId: string) => {
    const trip = await database.read((reader) => getTrip(reader, tripId));
    const contents = await database.read((reader) => getTripContents(reader, tripId));
    const isConfirmed = await requestConfirmation({
      title: `Delete trip ${trip.tripNumber}?`,
      message: describeTripDeletion(trip, contents),
      confirmLabel: 'Delete trip',
      isDestructive: true,
      requiredText: trip.status === 'Draft' ? undefined : trip.tripNumber,
    });
    if (!isConfirmed) return;

    const runTransaction = options.runTransaction ?? database.write;
    await runTransaction((transaction) => deleteTrip(transaction, tripId));
    options.onDeleted?.();
    showToast({ message: `Trip ${trip.tripNumber} deleted.` });
    await deleteUnusedPhotoFiles(context);
  }, "Couldn't delete the trip.");
}
