import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/form/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { FieldRow } from '@/components/ui/FieldRow';
import { SelectField } from '@/components/ui/SelectField';
import { savePilot } from '@/database/people';
import { isTripNumberUsed } from '@/database/trip-numbers';
import { assignSeat, type TripFormValues } from '@/domain/trip-form';
import { useLibraryEntry } from '@/features/library/hooks/use-library-entry';
import { useLibraryPicker } from '@/features/library/hooks/use-library-picker';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { spacing } from '@/theme/metrics';

type FormProps = { form: AutosavedForm<TripFormValues> };

function AircraftField({ form, onPress }: FormProps & { onPress(): void }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'aircraftId' });
  const aircraft = useLibraryEntry('aircraft', field.value);
  return (
    <SelectField
      label="Aircraft"
      value={aircraft?.title}
      error={fieldState.error?.message}
      onPress={onPress}
    />
  );
}

function PilotField({ form, seat }: FormProps & { seat: 'picId' | 'sicId' }): ReactNode {
  const pilotId = useWatch({ control: form.control, name: seat });
  const pilot = useLibraryEntry('pilot', pilotId);
  const openPicker = useLibraryPicker();
  const label = seat === 'picId' ? 'PIC' : 'SIC';

  function pickPilot(): void {
    openPicker({
      kind: 'pilot',
      title: label,
      selectedIds: pilotId ? [pilotId] : [],
      clearLabel: `No ${label}`,
      insertEntry: (transaction, id, name) =>
        savePilot(transaction, { id, name, certificateNumber: null, role: 'Both' }),
      onChange: ([pickedId]) =>
        form.commitValues(assignSeat(form.getValues(), seat, pickedId ?? null)),
    });
  }

  return <SelectField label={label} value={pilot?.title} onPress={pickPilot} />;
}

function DuplicateNumberWarning({ form, tripId }: FormProps & { tripId: string }): ReactNode {
  const tripNumber = useWatch({ control: form.control, name: 'tripNumber' }).trim();
  const query = useDatabaseQuery(['isTripNumberUsed', tripNumber, tripId], (reader) =>
    isTripNumberUsed(reader, tripNumber, tripId),
  );
  if (!query.data) return null;
  return <Banner tone="warning" message={`Another trip is also numbered ${tripNumber}.`} />;
}

type Props = FormProps & { tripId: string; onPickAircraft(): void };

export function TripHeaderFields({ form, tripId, onPickAircraft }: Props): ReactNode {
  return (
    <View style={styles.fields}>
      <FieldRow>
        <AircraftField form={form} onPress={onPickAircraft} />
        <FormTextField
          form={form}
          name="tripNumber"
          label="Trip number"
          autoCapitalize="characters"
        />
      </FieldRow>
      <DuplicateNumberWarning form={form} tripId={tripId} />
      <FieldRow stacksWhenNarrow>
        <PilotField form={form} seat="picId" />
        <PilotField form={form} seat="sicId" />
      </FieldRow>
      <FormTextField
        form={form}
        name="client"
        label="Client"
        placeholder="Optional"
        autoCapitalize="words"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.lg },
});
