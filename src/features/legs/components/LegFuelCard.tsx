import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldRow } from '@/components/ui/FieldRow';
import { FUEL_UNITS, type FuelUnit } from '@/domain/fuel';
import type { LegFormValues } from '@/domain/leg-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';

const UNIT_LABELS: Record<FuelUnit, string> = {
  lb: 'Pounds (lb)',
  gal: 'US gallons (gal)',
  kg: 'Kilograms (kg)',
  L: 'Litres (L)',
};

type FormProps = { form: AutosavedForm<LegFormValues> };
type FieldProps = FormProps & { name: 'fuelUplift' | 'fuelRemaining'; label: string };

function FuelField({ form, name, label }: FieldProps): ReactNode {
  const { showMenu } = useDialogs();
  const unitName = `${name}Unit` as const;
  const selectedUnit = useWatch({ control: form.control, name: unitName });

  function pickUnit(): void {
    showMenu({
      title: `${label} unit`,
      message: 'The number stays as typed. Nothing is converted.',
      items: FUEL_UNITS.map((unit) => ({
        label: UNIT_LABELS[unit],
        isSelected: unit === selectedUnit,
        onPress: () => form.commitValues({ [unitName]: unit }),
      })),
    });
  }

  return (
    <FormTextField
      form={form}
      name={name}
      label={label}
      keyboardType="decimal-pad"
      trailing={
        <View style={styles.unit}>
          <Chip
            label={selectedUnit}
            icon="chevron-down"
            accessibilityLabel={`${label} unit: ${selectedUnit}`}
            onPress={pickUnit}
          />
        </View>
      }
    />
  );
}

export function LegFuelCard({ form }: FormProps): ReactNode {
  return (
    <Card>
      <FieldRow stacksWhenNarrow>
        <FuelField form={form} name="fuelUplift" label="Fuel uplift" />
        <FuelField form={form} name="fuelRemaining" label="Fuel remaining" />
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  unit: { marginRight: -4 },
});
