import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { isAirportCode, type LegFormValues, normalizeAirportCode } from '@/domain/leg-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';

/** Aligns the swap button with the inputs, under their labels. */
const SWAP_BUTTON_OFFSET = 26;

type FormProps = { form: AutosavedForm<LegFormValues> };
type FieldProps = FormProps & { name: 'fromAirport' | 'toAirport'; label: string };

function AirportField({ form, name, label }: FieldProps): ReactNode {
  const { isStacked } = useWindowLayout();

  function normalizeText(): void {
    const text = form.getValues()[name];
    const code = normalizeAirportCode(text);
    if (code !== text) form.setValues({ [name]: code });
  }

  return (
    <View style={!isStacked && styles.column}>
      <FormTextField
        form={form}
        name={name}
        label={label}
        variant="code"
        placeholder="––––"
        autoCapitalize="characters"
        autoComplete="off"
        selectTextOnFocus
        onBlur={normalizeText}
      />
    </View>
  );
}

export function LegAirportsCard(props: FormProps & { recentAirports: string[] }): ReactNode {
  const { form } = props;
  const { isStacked, isNarrow } = useWindowLayout();
  // As many as fit on one line.
  const recentAirports = props.recentAirports.slice(0, isNarrow ? 3 : 4);

  function swapAirports(): void {
    const { fromAirport, toAirport } = form.getValues();
    form.commitValues({ fromAirport: toAirport, toAirport: fromAirport });
  }

  function fillAirport(code: string): void {
    const name = isAirportCode(form.getValues().fromAirport) ? 'toAirport' : 'fromAirport';
    form.commitValues({ [name]: code });
  }

  return (
    <Card>
      <View style={isStacked ? styles.stack : styles.row}>
        <AirportField form={form} name="fromAirport" label="From" />
        <View style={isStacked ? styles.stackedSwap : styles.swap}>
          <IconButton
            icon={isStacked ? 'swap-vertical' : 'swap-horizontal'}
            label="Swap airports"
            isTinted
            onPress={swapAirports}
          />
        </View>
        <AirportField form={form} name="toAirport" label="To" />
      </View>
      {recentAirports.length > 0 && (
        <ChipRow label="Recent">
          {recentAirports.map((code) => (
            <Chip
              key={code}
              label={code}
              accessibilityLabel={`Use ${code}`}
              onPress={() => fillAirport(code)}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stack: { gap: spacing.sm },
  column: { flex: 1, minWidth: 0 },
  swap: { marginTop: SWAP_BUTTON_OFFSET },
  stackedSwap: { alignSelf: 'center' },
});
