import { useRef } from 'react';
import type { Instant } from '@/domain/dates';
import { useServices } from '@/providers/app-context';

const DOUBLE_TAP_INTERVAL_MS = 1500;

export type DoubleTapGuard = {
  /** Returns false for a tap that follows the last accepted one too closely. */
  acceptTap(): boolean;
  reset(): void;
};

/**
 * For buttons whose write puts another action in their position. The write can finish between the
 * two halves of a double tap, so the pending check of useAction is not enough.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const services = useServices();
  const lastTapAtRef = useRef<Instant>(-Infinity);
  return {
    acceptTap: () => {
      const now = services.getNow();
      if (Math.abs(now - lastTapAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return false;
      lastTapAtRef.current = now;
      return true;
    },
    reset: () => {
      lastTapAtRef.current = -Infinity;
    },
  };
}
