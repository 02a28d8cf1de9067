import { useSyncExternalStore } from 'react';
import type { Instant } from '@/domain/dates';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useServices } from '@/providers/app-context';

const MINUTE_MS = 60_000;
/** Polling also catches a change of the device clock and a return from the background. */
const POLL_INTERVAL_MS = 1000;

/** Returns the start of the current minute, and re-renders a visible screen when it changes. */
export function useCurrentMinute(): Instant {
  const services = useServices();
  const isFocused = useIsScreenFocused();

  function subscribeToClock(listener: () => void): () => void {
    const timer = isFocused ? setInterval(listener, POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }

  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(services.getNow() / MINUTE_MS) * MINUTE_MS,
  );
}
