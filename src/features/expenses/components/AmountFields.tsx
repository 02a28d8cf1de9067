import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ExpenseFormProps } from '../expense-form-props';
import { useCurrencyPicker } from '../hooks/use-currency-picker';
import { FormTextField } from '@/components/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { FieldRow } from '@/components/ui/FieldRow';
import { formatPlainDecimal } from '@/domain/decimal';
import { calculateFormAmount, QUANTITY_LABELS } from '@/domain/expense-form';
import { formatMoney, getCurrencyFractionDigits, getCurrencySymbol } from '@/domain/money';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useServices } from '@/providers/app-context';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';

function CurrencyChip({ form }: ExpenseFormProps): ReactNode {
  const currency = useWatch({ control: form.control, name: 'currency' });
  const pickCurrency = useCurrencyPicker();
  return (
    <Chip
      label={currency}
      icon="chevron-down"
      accessibilityLabel={`Currency: ${currency}`}
      onPress={() => pickCurrency(currency, (code) => form.commitValues({ currency: code }))}
    />
  );
}

function RatedTotal({ form }: ExpenseFormProps): ReactNode {
  const colors = useColors();
  const { decimalSeparator } = useServices().locale;
  const [quantity, rate, currency, quantityUnit] = useWatch({
    control: form.control,
    name: ['quantity', 'rate', 'currency', 'quantityUnit'],
  });
  const values = { amount: '', quantity, rate, currency, quantityUnit };
  const amountMinorUnits = calculateFormAmount(values, decimalSeparator) ?? 0;
  const total = formatMoney({ amountMinorUnits, currency });
  return (
    <View style={[styles.total, { backgroundColor: colors.inset }]}>
      <AppText variant="title" color={amountMinorUnits === 0 ? 'muted' : 'text'}>
        {total}
      </AppText>
      <CurrencyChip form={form} />
    </View>
  );
}

/** The amount, or quantity × rate with their total for a type that has a unit. */
export function AmountFields(props: ExpenseFormProps & { hasAutoFocus: boolean }): ReactNode {
  const { form, hasAutoFocus } = props;
  const { decimalSeparator } = useServices().locale;
  const { isStacked } = useWindowLayout();
  const [currency, quantityUnit] = useWatch({
    control: form.control,
    name: ['currency', 'quantityUnit'],
  });

  if (quantityUnit) {
    return (
      <>
        <RatedTotal form={form} />
        <FieldRow>
          <FormTextField
            form={form}
            name="quantity"
            label={QUANTITY_LABELS[quantityUnit]}
            inputMode="decimal"
            selectTextOnFocus
          />
          <FormTextField
            form={form}
            name="rate"
            label={`Rate per ${quantityUnit}`}
            unit={currency}
            inputMode="decimal"
          />
        </FieldRow>
      </>
    );
  }

  const symbol = getCurrencySymbol(currency);
  const fractionDigits = getCurrencyFractionDigits(currency);
  return (
    <>
      <FormTextField
        form={form}
        name="amount"
        label="Amount"
        isLabelHidden
        variant="amount"
        inputMode="decimal"
        autoFocus={hasAutoFocus}
        placeholder={formatPlainDecimal(0, { fractionDigits, decimalSeparator })}
        leading={
          symbol !== null &&
          !isStacked && (
            <AppText aria-hidden variant="title" color="muted" style={styles.symbol}>
              {symbol}
            </AppText>
          )
        }
        trailing={!isStacked && <CurrencyChip form={form} />}
      />
      {isStacked && <CurrencyChip form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  symbol: { flexShrink: 0 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
});
