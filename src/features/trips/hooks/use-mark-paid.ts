import { deletePayments, markTripPaid } from '@/database/trip-payments';
import { formatMoneyTotals } from '@/domain/money';
import type { TripPayment } from '@/domain/trip';
import { type Action, useAction } from '@/hooks/use-action';
import { useDatabase } from '@/providers/app-context';
import { showToast } from '@/providers/toast';

/** Records what a trip owes as paid today, and offers Undo. */
export function useMarkPaid(): Action<[tripId: string]> {
  const database = useDatabase();
  const undo = useAction(
    (payments: TripPayment[]) =>
      database.write((transaction) => deletePayments(transaction, payments)),
    "Couldn't undo the payment.",
  );

  return useAction(async (tripId: string) => {
    const payments = await database.write((transaction) => markTripPaid(transaction, tripId));
    if (payments.length === 0) return;
    showToast({
      message: `${formatMoneyTotals(payments)} marked paid.`,
      action: { label: 'Undo', onPress: () => undo.run(payments) },
    });
  }, "Couldn't mark the trip paid.");
}
