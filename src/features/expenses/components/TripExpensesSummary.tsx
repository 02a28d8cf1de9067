import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { formatMoney, formatMoneyTotals, type Money, sumByCurrency } from '@/domain/money';
import { calculateDueToPilot, subtractPayments } from '@/domain/reimbursement';
import { formatCount, joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import { spacing } from '@/theme/metrics';

function BalanceRow({ label, totals }: { label: string; totals: Money[] }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText color="muted">{label}</AppText>
      <AppText variant="bodyStrong" isTabular>
        {formatMoneyTotals(totals) || 'Nothing'}
      </AppText>
    </View>
  );
}

/** The trip's total per currency, the part that the pilot is reimbursed for, and what is unpaid. */
export function TripExpensesSummary({ sheet }: { sheet: TripSheet }): ReactNode {
  const totals = sumByCurrency(sheet.expenses);
  const dueTotals = calculateDueToPilot(sheet.expenses);
  return (
    <Card isTinted>
      <View style={styles.totals}>
        <View style={styles.row}>
          <AppText variant="captionStrong">
            {joinDetails(sheet.tripNumber, sheet.aircraft.registration)}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatCount(sheet.expenses.length, 'expense')}
          </AppText>
        </View>
        {totals.map((total) => (
          <AppText
            key={total.currency}
            variant={totals.length === 1 ? 'title' : 'metric'}
            isTabular
          >
            {formatMoney(total)}
          </AppText>
        ))}
      </View>
      <Divider isOnTint />
      <BalanceRow label="Due to pilot" totals={dueTotals} />
      {sheet.payments.length > 0 && (
        <BalanceRow label="Still owed" totals={subtractPayments(dueTotals, sheet.payments)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
