import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { deletePayments, insertPayments, setPaymentDate } from '@/database/trip-payments';
import { type CalendarDate, formatDate } from '@/domain/dates';
import { formatMoney, formatMoneyTotals } from '@/domain/money';
import { calculateDueToPilot, subtractPayments } from '@/domain/reimbursement';
import type { TripPayment, TripSheet } from '@/domain/trip';
import { useAction } from '@/hooks/use-action';
import { useDatabase } from '@/providers/app-context';
import { showToast } from '@/providers/toast';
import { spacing } from '@/theme/metrics';
import { useMarkPaid } from '../hooks/use-mark-paid';

function PaymentRow({ tripId, payment }: { tripId: string; payment: TripPayment }): ReactNode {
  const database = useDatabase();
  const { showMenu, pickDate } = useDialogs();
  const amountText = formatMoney(payment);

  const changeDate = useAction(
    (date: CalendarDate) =>
      database.write((transaction) => setPaymentDate(transaction, payment.id, date)),
    "Couldn't change the date.",
  );
  const restorePayment = useAction(
    () => database.write((transaction) => insertPayments(transaction, tripId, [payment])),
    "Couldn't restore the payment.",
  );
  const removePayment = useAction(async () => {
    await database.write((transaction) => deletePayments(transaction, [payment]));
    showToast({
      message: `${amountText} marked unpaid.`,
      action: { label: 'Undo', onPress: restorePayment.run },
    });
  }, "Couldn't mark the payment unpaid.");

  function showPaymentMenu(): void {
    showMenu({
      title: `${amountText} paid`,
      items: [
        {
          label: 'Change date',
          icon: 'calendar-outline',
          onPress: () => pickDate('Paid on', payment.date, changeDate.run),
        },
        {
          label: 'Mark unpaid',
          icon: 'arrow-undo-outline',
          tone: 'danger',
          onPress: removePayment.run,
        },
      ],
    });
  }

  return (
    <ListRow
      icon="checkmark-circle-outline"
      tone="success"
      title="Paid"
      subtitle={formatDate(payment.date)}
      value={amountText}
      aria-label={`Paid ${formatDate(payment.date)}, ${amountText}`}
      onPress={showPaymentMenu}
    />
  );
}

/** What a closed trip owes the pilot and what was paid. Null when there is neither. */
export function TripPaymentSection({ sheet }: { sheet: TripSheet }): ReactNode {
  const { id: tripId, payments } = sheet;
  const markPaid = useMarkPaid();
  const due = calculateDueToPilot(sheet.expenses);
  if (due.length === 0 && payments.length === 0) return null;

  const owed = subtractPayments(due, payments);
  const overpaid = subtractPayments(payments, due);
  return (
    <>
      <SectionHeader title="Payment" />
      <ListGroup>
        {owed.length > 0 && (
          <View style={styles.owed}>
            <View style={styles.owedAmount}>
              <AppText variant="caption" color="muted">
                {payments.length > 0 ? 'Still owed to you' : 'Owed to you'}
              </AppText>
              <AppText variant="metric">{formatMoneyTotals(owed)}</AppText>
            </View>
            <Button
              label="Mark paid"
              variant="secondary"
              size="compact"
              onPress={() => markPaid.run(tripId)}
            />
          </View>
        )}
        {payments.map((payment) => (
          <PaymentRow key={payment.id} tripId={tripId} payment={payment} />
        ))}
        {overpaid.length > 0 && (
          <ListRow
            icon="alert-circle-outline"
            tone="warning"
            title="Paid more than is due"
            subtitle={`${formatMoneyTotals(overpaid)} over, since the expenses changed`}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  owed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
  },
  owedAmount: { flexShrink: 1 },
});
