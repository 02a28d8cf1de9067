import { saveStamp, undoStamp } from '@/database/leg-stamps';
import { formatUtcTime, type Instant } from '@/domain/dates';
import { LEG_TIME_LABELS } from '@/domain/leg';
import type { ActiveLeg, Stamp } from '@/domain/leg-stamp';
import { useAction } from '@/hooks/use-action';
import { useAppContext } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import type { DoubleTapGuard } from './use-double-tap-guard';

/** Returns a function that sets the next time of a leg to now, and offers Undo. */
export function useStampLeg(guard: DoubleTapGuard): (activeLeg: ActiveLeg) => void {
  const { database, services } = useAppContext();

  const undo = useAction(async (stamp: Stamp) => {
    await database.write((transaction) => undoStamp(transaction, stamp));
    guard.reset();
  }, "Couldn't undo that time.");

  const save = useAction(async ({ leg, nextKey }: ActiveLeg, instant: Instant) => {
    const stamp = await database.write((transaction) =>
      saveStamp(transaction, leg, nextKey, instant),
    );
    services.playHapticTap();
    showToast({
      message: `${LEG_TIME_LABELS[nextKey]} at ${formatUtcTime(instant)}Z`,
      action: { label: 'Undo', onPress: () => undo.run(stamp) },
    });
  }, "Couldn't log that time.");

  return (activeLeg) => {
    if (guard.acceptTap()) save.run(activeLeg, services.getNow());
  };
}
