import { useAppNavigation } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { getAccess } from '@/operations/subscription';
import { useAppContext } from '@/providers/app-context';

/** Returns the action of "New trip": opens a new trip, or the Paywall. */
export function useStartTrip(): () => void {
  const navigation = useAppNavigation();
  const context = useAppContext();
  return useAction(async () => {
    const access = await getAccess(context);
    // A second tap during the transition must not replace the trip that the first one opened.
    if (!navigation.isFocused()) return;
    if (access.kind === 'blocked') navigation.navigate('Paywall', { origin: 'newTrip' });
    else navigation.navigate('Trip', { tripId: context.services.createId() });
  }, "Couldn't start a trip.").run;
}
