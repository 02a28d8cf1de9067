import { deleteLeg, saveLeg } from '@/database/legs';
import { createReturnLeg, formatLegRoute, type Leg } from '@/domain/leg';
import { useAction } from '@/hooks/use-action';
import { useAppContext } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import type { DoubleTapGuard } from './use-double-tap-guard';

/** Returns a function that stores the reverse of a leg, and offers Undo. */
export function useAddReturnLeg(guard: DoubleTapGuard): (previousLeg: Leg) => void {
  const { database, services } = useAppContext();

  const undo = useAction(async (leg: Leg) => {
    await database.write((transaction) => deleteLeg(transaction, leg));
    guard.reset();
  }, "Couldn't remove the leg.");

  const save = useAction(async (leg: Leg) => {
    await database.write((transaction) => saveLeg(transaction, leg));
    showToast({
      message: `Added ${formatLegRoute(leg)}`,
      action: { label: 'Undo', onPress: () => undo.run(leg) },
    });
  }, "Couldn't add the return leg.");

  return (previousLeg) => {
    if (guard.acceptTap()) save.run(createReturnLeg(services.createId(), previousLeg));
  };
}
