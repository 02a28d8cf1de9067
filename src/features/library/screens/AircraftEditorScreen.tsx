import type { ReactNode } from 'react';
import { FormLoader, type LoadedForm } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSegmentedField } from '@/components/form/FormSegmentedField';
import { FormTextField } from '@/components/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { FieldRow } from '@/components/ui/FieldRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { createOptions } from '@/components/ui/SegmentedControl';
import {
  findAircraft,
  hasTrips,
  saveAircraftDetails,
  saveTypedCounters,
} from '@/database/aircraft';
import {
  type AircraftFormValues,
  createAircraftSchema,
  getAircraftFormValues,
  getParsedAircraft,
  isCounterField,
} from '@/domain/aircraft-form';
import { formatCount } from '@/domain/text';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import { useServices } from '@/providers/app-context';
import { AircraftTotalsCards } from '../components/AircraftTotalsCards';
import { LibraryEntryActions } from '../components/LibraryEntryActions';

type FormProps = {
  source: LoadedForm<{ values: AircraftFormValues; isStored: boolean; hasTrips: boolean }>;
  tripId: string | undefined;
};

function AircraftForm({ source, tripId }: FormProps): ReactNode {
  const { recordId, isStored } = source;
  const navigation = useAppNavigation();
  const { decimalSeparator } = useServices().locale;
  const form = useAutosavedForm(source, {
    createSchema: (values) => createAircraftSchema(values, decimalSeparator),
    describeDraft: (values) => ({
      title: values.registration.trim().toUpperCase() || 'New aircraft',
      parentId: null,
    }),
    requiresDone: (changedFields, isWritten) => isWritten && changedFields.some(isCounterField),
    write: async (transaction, parsed, changedFields) => {
      const { counters, ...details } = getParsedAircraft(parsed);
      const isNew = (await findAircraft(transaction, recordId)) === null;
      await saveAircraftDetails(transaction, recordId, details);
      if (isNew || changedFields.some(isCounterField)) {
        await saveTypedCounters(transaction, recordId, counters);
      }
    },
  });

  function leaveEditor(): void {
    const isAdded = form.getValues().registration.trim() !== '';
    if (tripId && isAdded) navigation.popTo('Trip', { tripId, addedAircraftId: recordId });
    else navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={isStored ? 'Edit aircraft' : 'New aircraft'}
      isWide
      onDone={leaveEditor}
    >
      <Columns
        first={
          <>
            <SectionHeader title="Details" />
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
                  autoCapitalize="characters"
                />
              </FieldRow>
              <FormTextField
                form={form}
                name="type"
                label="Type"
                placeholder="Make and model"
                autoCapitalize="words"
              />
              <FormTextField form={form} name="operator" label="Operator" autoCapitalize="words" />
              <FormSegmentedField
                form={form}
                name="engineKind"
                label="Engine kind"
                options={createOptions(['Jet', 'Turboprop'] as const)}
              />
              {source.hasTrips ? (
                <AppText variant="caption" color="muted">
                  {formatCount(source.values.engineCount, 'engine')}. The count is fixed once the
                  aircraft has a trip.
                </AppText>
              ) : (
                <FormSegmentedField
                  form={form}
                  name="engineCount"
                  label="Engines"
                  options={createOptions([1, 2, 3, 4])}
                />
              )}
            </Card>
          </>
        }
        second={
          <>
            <AircraftTotalsCards form={form} isNew={!isStored} />
            {isStored && <LibraryEntryActions form={form} kind="aircraft" id={recordId} />}
          </>
        }
      />
    </FormScreen>
  );
}

export function AircraftEditorScreen({ route }: ScreenProps<'AircraftEditor'>): ReactNode {
  const { aircraftId, registration = '', tripId } = route.params;
  const { decimalSeparator } = useServices().locale;
  return (
    <FormLoader
      title="Aircraft"
      kind="aircraft"
      recordId={aircraftId}
      load={async (reader) => {
        const aircraft = await findAircraft(reader, aircraftId);
        const values = getAircraftFormValues(aircraft, decimalSeparator);
        return {
          values: aircraft ? values : { ...values, registration: registration.toUpperCase() },
          isStored: aircraft !== null,
          hasTrips: await hasTrips(reader, aircraftId),
        };
      }}
    >
      {(source) => <AircraftForm source={source} tripId={tripId} />}
    </FormLoader>
  );
}
