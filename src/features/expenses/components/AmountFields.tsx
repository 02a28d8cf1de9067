import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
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
import type { ExpenseFormProps } from '../expense-form-props';
import { useCurrencyPicker } from '../hooks/use-currency-picker';

/** The characters that fit beside the currency at display size. A longer amount is set smaller. */
const DISPLAY_LENGTHS = { narrow: 8, regular: 11 };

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

type Props = ExpenseFormProps & { hasAutoFocus: boolean };

function AmountField({ form, hasAutoFocus }: Props): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const { isStacked, isNarrow } = useWindowLayout();
  const [amount, currency] = useWatch({ control: form.control, name: ['amount', 'currency'] });
  const symbol = getCurrencySymbol(currency) ?? '';
  const fractionDigits = getCurrencyFractionDigits(currency);
  const maximumLength = isNarrow ? DISPLAY_LENGTHS.narrow : DISPLAY_LENGTHS.regular;
  const isDisplaySize = !isStacked && symbol.length + amount.length <= maximumLength;
  return (
    <>
      <FormTextField
        form={form}
        name="amount"
        label="Amount"
        isLabelHidden={!isStacked}
        variant={isDisplaySize ? 'amount' : 'text'}
        inputMode="decimal"
        autoFocus={hasAutoFocus}
        placeholder={formatPlainDecimal(0, { fractionDigits, decimalSeparator })}
        leading={
          symbol !== '' && (
            <AppText
              aria-hidden
              variant={isDisplaySize ? 'title' : 'control'}
              color="muted"
              style={styles.symbol}
            >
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

/** The amount, or quantity × rate with their total for a type that has a unit. */
export function AmountFields({ form, hasAutoFocus }: Props): ReactNode {
  const [currency, quantityUnit] = useWatch({
    control: form.control,
    name: ['currency', 'quantityUnit'],
  });
  if (!quantityUnit) return <AmountField form={form} hasAutoFocus={hasAutoFocus} />;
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
