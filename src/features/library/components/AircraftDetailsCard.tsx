import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSegmentedField } from '@/components/form/FormSegmentedField';
import { FormTextField } from '@/components/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { createOptions } from '@/components/ui/SegmentedControl';
import { findDuplicateAircraft } from '@/database/aircraft';
import { TORQUE_UNITS } from '@/domain/aircraft';
import type { AircraftFormValues } from '@/domain/aircraft-form';
import { formatCount } from '@/domain/text';
import { useAppNavigation } from '@/features/routes';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useDatabaseQuery } from '@/hooks/use-database-query';

type FieldProps = { form: AutosavedForm<AircraftFormValues> };

/** A warning and not an error, since a registration can pass to another airframe. */
function DuplicateWarning({ form, aircraftId }: FieldProps & { aircraftId: string }): ReactNode {
  const navigation = useAppNavigation();
  const registration = useWatch({ control: form.control, name: 'registration' });
  const duplicate = useDatabaseQuery(['duplicateAircraft', aircraftId, registration], (reader) =>
    findDuplicateAircraft(reader, aircraftId, registration),
  ).data;
  if (!duplicate) return null;
  const listName = duplicate.isArchived ? 'archived aircraft' : 'Library';
  return (
    <Banner
      tone="warning"
      message={`${duplicate.registration} is already in your ${listName}. A second entry splits its totals.`}
      action={{
        label: 'View',
        accessibilityLabel: `View the other ${duplicate.registration}`,
        onPress: () => navigation.navigate('Aircraft', { aircraftId: duplicate.id }),
      }}
    />
  );
}

function TorqueUnitField({ form }: FieldProps): ReactNode {
  const engineKind = useWatch({ control: form.control, name: 'engineKind' });
  if (engineKind !== 'Turboprop') return null;
  return (
    <FormSegmentedField
      form={form}
      name="torqueUnit"
      label="Torque unit"
      hint="As on the gauge. Readings you already logged keep their unit."
      options={createOptions(TORQUE_UNITS)}
    />
  );
}

type Props = FieldProps & {
  aircraftId: string;
  /** Null while the engine count can be changed. */
  fixedEngineCount: number | null;
};

export function AircraftDetailsCard({ form, aircraftId, fixedEngineCount }: Props): ReactNode {
  return (
    <Card>
      <FieldRow>
        <FormTextField
          form={form}
          name="registration"
          label="Registration"
          autoCapitalize="characters"
        />
        <FormTextField
          form={form}
          name="serial"
          label="Serial number"
          placeholder="Optional"
          autoCapitalize="characters"
        />
      </FieldRow>
      <DuplicateWarning form={form} aircraftId={aircraftId} />
      <FormTextField
        form={form}
        name="type"
        label="Type"
        placeholder="Make and model"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="operator"
        label="Operator"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormSegmentedField
        form={form}
        name="engineKind"
        label="Engine kind"
        options={createOptions(['Jet', 'Turboprop'] as const)}
      />
      <TorqueUnitField form={form} />
      {fixedEngineCount === null ? (
        <FormSegmentedField
          form={form}
          name="engineCount"
          label="Engines"
          options={createOptions([1, 2, 3, 4])}
        />
      ) : (
        <AppText variant="caption" color="muted">
          {formatCount(fixedEngineCount, 'engine')}. The count is fixed once the aircraft has a
          trip.
        </AppText>
      )}
    </Card>
  );
}
