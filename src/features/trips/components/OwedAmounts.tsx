import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { formatMoney, formatMoneyTotals, type Money } from '@/domain/money';
import { useSettings } from '@/hooks/use-settings';
import { useWindowLayout } from '@/hooks/use-window-layout';

/** The default currency's total in display size, and the other currencies under it. */
export function OwedAmounts({ totals }: { totals: Money[] }): ReactNode {
  const { isStacked } = useWindowLayout();
  const { defaultCurrency } = useSettings();
  const firstTotal = totals.find(({ currency }) => currency === defaultCurrency) ?? totals[0];
  const otherTotals = totals.filter((total) => total !== firstTotal);
  if (!firstTotal) return null;
  return (
    <View>
      <AppText variant={isStacked ? 'metric' : 'display'}>{formatMoney(firstTotal)}</AppText>
      {otherTotals.length > 0 && (
        <AppText variant="heading">+ {formatMoneyTotals(otherTotals)}</AppText>
      )}
    </View>
  );
}
