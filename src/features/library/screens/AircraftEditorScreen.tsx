import type { ReactNode } from 'react';
import { FormLoader, type LoadedForm } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { Columns } from '@/components/ui/Columns';
import { SectionHeader } from '@/components/ui/SectionHeader';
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
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import { useServices } from '@/providers/app-context';
import { AircraftDetailsCard } from '../components/AircraftDetailsCard';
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

  // A draft from before the first trip may hold another count, which the pilot must be able to undo.
  const isEngineCountFixed = source.hasTrips && source.draftValues?.engineCount === undefined;

  async function submitAircraft(): Promise<boolean> {
    // The registration from quick-add is the pilot's input, although this form has not changed.
    if (!isStored && source.values.registration !== '') await form.markEdited();
    return form.submit();
  }

  function leaveEditor(): void {
    const isAdded = form.getValues().registration.trim() !== '';
    if (tripId && isAdded) navigation.popTo('Trip', { tripId, addedAircraftId: recordId });
    else navigation.goBack();
  }

  return (
    <FormScreen
      form={{ ...form, submit: submitAircraft }}
      title={isStored ? 'Edit aircraft' : 'New aircraft'}
      isWide
      onDone={leaveEditor}
    >
      <Columns
        first={
          <>
            <SectionHeader title="Details" />
            <AircraftDetailsCard
              form={form}
              aircraftId={recordId}
              fixedEngineCount={isEngineCountFixed ? source.values.engineCount : null}
            />
          </>
        }
        second={
          <>
            <AircraftTotalsCards form={form} storedValues={isStored ? source.values : null} />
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
