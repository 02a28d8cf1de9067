import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import {
  createOptions,
  SegmentedControl,
  type SegmentOption,
} from '@/components/ui/SegmentedControl';
import { FUEL_UNITS } from '@/domain/fuel';
import type { Appearance } from '@/domain/settings';
import { useCurrencyPicker } from '@/features/expenses/hooks/use-currency-picker';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/theme/metrics';
import { useUpdateSettings } from '../hooks/use-update-settings';

const APPEARANCE_OPTIONS: SegmentOption<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesSection(): ReactNode {
  const { defaultCurrency, fuelUnit, appearance } = useSettings();
  const updateSettings = useUpdateSettings();
  const pickCurrency = useCurrencyPicker();
  return (
    <>
      <SectionHeader title="Preferences" />
      <ListGroup>
        <ListRow
          icon="cash-outline"
          title="Default currency"
          subtitle="For new expenses"
          value={defaultCurrency}
          onPress={() =>
            pickCurrency(defaultCurrency, (code) => updateSettings({ defaultCurrency: code }))
          }
        />
        <View>
          <ListRow icon="water-outline" title="Fuel unit" subtitle="Saved legs keep their unit" />
          <View style={styles.control}>
            <SegmentedControl
              label="Fuel unit"
              options={createOptions(FUEL_UNITS)}
              value={fuelUnit}
              onChange={(value) => updateSettings({ fuelUnit: value })}
            />
          </View>
        </View>
        <View>
          <ListRow icon="contrast-outline" title="Appearance" />
          <View style={styles.control}>
            <SegmentedControl
              label="Appearance"
              options={APPEARANCE_OPTIONS}
              value={appearance}
              onChange={(value) => updateSettings({ appearance: value })}
            />
          </View>
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
