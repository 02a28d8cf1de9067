import type { ReactNode } from 'react';
import { FormLoader, type LoadedForm } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { getAircraft } from '@/database/aircraft';
import { getTripCounters, resetBeginCounters, saveBeginCounters } from '@/database/trip-counters';
import { getDraftTrip } from '@/database/trips';
import {
  addDifferenceToEngines,
  formatCounterDifference,
  pickCounterFormValues,
} from '@/domain/counter-differences';
import {
  type CounterFormValues,
  createCounterSchema,
  getCounterFormValues,
  getParsedCounters,
} from '@/domain/counter-form';
import type { Counter } from '@/domain/counters';
import { formatDecimal } from '@/domain/decimal';
import { formatHours } from '@/domain/duration';
import { type ScreenProps, useAppNavigation } from '@/features/routes';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useAction } from '@/hooks/use-action';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import { useServices } from '@/providers/app-context';
import { CounterCard } from '../components/CounterCard';
import { CounterEntryCard } from '../components/CounterEntryCard';
import { useTypedDifference } from '../hooks/use-typed-difference';

type NoteProps = {
  form: AutosavedForm<CounterFormValues>;
  baseline: Counter;
  /** Given for the airframe, whose difference is offered for each engine. */
  onApplyToEngines?(difference: Counter): void;
};

function OverrideNote({ form, baseline, onApplyToEngines }: NoteProps): ReactNode {
  const difference = useTypedDifference(form, baseline);
  const differenceText = formatCounterDifference(difference);
  if (!differenceText) return null;
  return (
    <>
      <Banner tone="warning" message={`Overridden: ${differenceText}`} />
      {onApplyToEngines && (
        <Button
          label="Same difference for each engine"
          variant="secondary"
          size="compact"
          onPress={() => onApplyToEngines(difference)}
        />
      )}
    </>
  );
}

type Source = LoadedForm<{
  values: CounterFormValues;
  isStored: boolean;
  registration: string;
  aircraftCounters: Counter[];
  isOverridden: boolean;
}>;

function BeginValuesForm({ source }: { source: Source }): ReactNode {
  const { recordId: tripId, registration, aircraftCounters } = source;
  const navigation = useAppNavigation();
  const { decimalSeparator } = useServices().locale;
  const { requestConfirmation } = useDialogs();
  const components = aircraftCounters.map(({ component }) => component);
  const form = useAutosavedForm(source, {
    createSchema: () => createCounterSchema(components, decimalSeparator),
    describeDraft: () => ({ title: 'Begin values', parentId: tripId }),
    // The values are only right as a set: a blur after the airframe would store it without the engines.
    requiresDone: () => true,
    write: (transaction, parsed) =>
      saveBeginCounters(transaction, tripId, getParsedCounters(components, parsed)),
  });

  function applyToEngines(difference: Counter): void {
    const engineCounters = addDifferenceToEngines(aircraftCounters, difference);
    form.commitValues(pickCounterFormValues(engineCounters, decimalSeparator));
  }

  const reset = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Reset begin values?',
      message: `The trip will begin at ${registration}'s totals, and follow them when they change.`,
      details: <CounterCard title={`${registration} now`} counters={aircraftCounters} />,
      confirmLabel: 'Reset',
    });
    if (!isConfirmed) return;
    await form.discard((transaction) => resetBeginCounters(transaction, tripId));
    navigation.goBack();
  }, "Couldn't reset the begin values.");

  return (
    <FormScreen form={form} title="Begin values">
      <AppText color="muted">
        Has another crew flown {registration}? Type the totals from its log, then tap Done.
      </AppText>
      {aircraftCounters.map((counter) => (
        <CounterEntryCard
          key={counter.component}
          form={form}
          component={counter.component}
          hoursCaption={`Now ${formatHours(counter.hourTenths)}`}
          cyclesCaption={`Now ${formatDecimal(counter.cycles, 0)}`}
        >
          <OverrideNote
            form={form}
            baseline={counter}
            onApplyToEngines={counter.component === 'airframe' ? applyToEngines : undefined}
          />
        </CounterEntryCard>
      ))}
      {source.isOverridden && (
        <Button
          label="Reset to the aircraft's totals"
          icon="refresh-outline"
          variant="secondary"
          onPress={reset.run}
        />
      )}
      <AppText variant="caption" color="muted" align="center">
        The totals of {registration} change only when you close the trip.
      </AppText>
    </FormScreen>
  );
}

export function BeginValuesScreen({ route }: ScreenProps<'BeginValues'>): ReactNode {
  const { tripId } = route.params;
  const { decimalSeparator } = useServices().locale;
  return (
    <FormLoader
      title="Begin values"
      kind="beginValues"
      recordId={tripId}
      load={async (reader) => {
        const trip = await getDraftTrip(reader, tripId);
        const counters = await getTripCounters(reader, trip);
        return {
          values: getCounterFormValues(counters.beginCounters, decimalSeparator),
          isStored: true,
          registration: (await getAircraft(reader, trip.aircraftId)).registration,
          aircraftCounters: counters.aircraftCounters,
          isOverridden: counters.overrideBaseline !== null,
        };
      }}
    >
      {(source) => <BeginValuesForm source={source} />}
    </FormLoader>
  );
}
