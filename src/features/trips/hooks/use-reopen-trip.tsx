import { useDialogs } from '@/components/overlay/use-dialogs';
import { getAircraft } from '@/database/aircraft';
import { getTripCounters } from '@/database/trip-counters';
import { getReopenableTrip, reopenTrip } from '@/database/trip-lifecycle';
import { doesReopenDiscardHours } from '@/domain/trip';
import { type Action, useAction } from '@/hooks/use-action';
import { useDatabase } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import { CounterCard } from '../components/CounterCard';

/** Reopens a trip after a confirmation that shows the totals before and after. */
export function useReopenTrip(): Action<[tripId: string]> {
  const database = useDatabase();
  const { requestConfirmation } = useDialogs();

  return useAction(async (tripId: string) => {
    const trip = await database.read((reader) => getReopenableTrip(reader, tripId));
    const counters = await database.read((reader) => getTripCounters(reader, trip));
    const { registration } = await database.read((reader) => getAircraft(reader, trip.aircraftId));
    const discardsHours = doesReopenDiscardHours(counters);
    const isConfirmed = await requestConfirmation({
      title: `Reopen trip ${trip.tripNumber}?`,
      message: discardsHours
        ? `${registration}'s totals changed after this trip was closed. Reopening discards that change.`
        : `The trip becomes a Draft, and ${registration} goes back to the trip's begin values until you close it again.`,
      details: (
        <>
          <CounterCard title={`${registration} now`} counters={counters.aircraftCounters} />
          <CounterCard title="After reopening" counters={counters.beginCounters} />
        </>
      ),
      confirmLabel: discardsHours ? 'Discard and reopen' : 'Reopen trip',
      isDestructive: discardsHours,
    });
    if (!isConfirmed) return;

    await database.write((transaction) =>
      reopenTrip(transaction, { tripId, isDiscardConfirmed: discardsHours }),
    );
    showToast({ message: `Trip ${trip.tripNumber} reopened.` });
  }, "Couldn't reopen the trip.");
}
