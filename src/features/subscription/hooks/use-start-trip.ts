// NOT_BUILT
import { useAppNavigation } from '@/features/routes';
import { useServices } from '@/providers/app-context';

/** Returns the action of "New trip": opens a new trip, or the Paywall. */
export function useStartTrip(): () => void {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  return () => navigation.navigate('Trip', { tripId: createId() });
}
