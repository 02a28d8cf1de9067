import type { ReactNode } from 'react';
import { FormLoader } from '@/components/form/FormLoader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { listDraftsByParent } from '@/database/form-drafts';
import { findTripSheet } from '@/database/trip-sheet';
import { getEndValuesFormValues, rebaseEndValuesDraft } from '@/domain/end-values-form';
import { calculateFlownCounters } from '@/domain/trip';
import type { ScreenProps } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServices } from '@/providers/app-context';
import { CloseTripForm } from '../components/CloseTripForm';
import { DeletedTripState } from '../components/DeletedTripState';

export function CloseTripScreen({ route, navigation }: ScreenProps<'CloseTrip'>): ReactNode {
  const { tripId } = route.params;
  const { decimalSeparator } = useServices().locale;
  // The route's key keeps out the cached sheet of an earlier visit.
  const query = useDatabaseQuery(['closeTrip', route.key], async (reader) => ({
    sheet: await findTripSheet(reader, tripId),
    drafts: await listDraftsByParent(reader, tripId),
  }));

  if (!query.data || query.isError) {
    return (
      <Screen title="Close trip">
        <LoadState query={query} />
      </Screen>
    );
  }
  const { sheet, drafts } = query.data;
  if (!sheet) {
    return (
      <Screen title="Close trip">
        <DeletedTripState />
      </Screen>
    );
  }
  if (sheet.status !== 'Draft') {
    return (
      <Screen title="Close trip">
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Trip closed"
          message={`The next trip in ${sheet.aircraft.registration} begins with its ending values.`}
        >
          <Button label="Open trip sheet" onPress={() => navigation.popTo('Trip', { tripId })} />
        </EmptyState>
      </Screen>
    );
  }

  // A fix to a leg or to the begin values changes the key, which reloads the fields.
  const countersKey = JSON.stringify([sheet.beginCounters, calculateFlownCounters(sheet)]);
  return (
    <FormLoader
      key={countersKey}
      title="Close trip"
      kind="endValues"
      recordId={tripId}
      // With isStored false a draft holds every value, which rebaseEndValuesDraft needs.
      load={async () => ({
        values: getEndValuesFormValues(sheet, decimalSeparator),
        isStored: false,
      })}
    >
      {({ draftValues, ...source }) => (
        <CloseTripForm
          sheet={sheet}
          drafts={drafts}
          source={{
            ...source,
            draftValues: draftValues && rebaseEndValuesDraft(draftValues, sheet, decimalSeparator),
          }}
        />
      )}
    </FormLoader>
  );
}
