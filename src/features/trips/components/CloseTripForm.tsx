import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { closeTrip } from '@/database/trip-lifecycle';
import { listOpenEntries } from '@/domain/checklist';
import { listCloseChecks } from '@/domain/close-checks';
import { describeOverride } from '@/domain/counter-differences';
import { createCounterSchema, getParsedCounters } from '@/domain/counter-form';
import { findCounter } from '@/domain/counters';
import type { EndValuesFormValues } from '@/domain/end-values-form';
import type { FormDraft } from '@/domain/form-draft';
import { RuleError } from '@/domain/rule-error';
import { calculateFlownCounters, doesCloseDiscardHours, type TripSheet } from '@/domain/trip';
import { useAppNavigation } from '@/features/routes';
import { useAction } from '@/hooks/use-action';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import type { FormSource } from '@/operations/form-autosave';
import { useServices } from '@/providers/app-context';
import { useRefetchTripSheet } from '../hooks/use-optional-trip-sheet';
import { CloseCheckList } from './CloseCheckList';
import { CloseTripButton } from './CloseTripButton';
import { CounterCard } from './CounterCard';
import { EndingValueCard } from './EndingValueCard';
import { TripMetrics } from './TripMetrics';

type Props = { sheet: TripSheet; drafts: FormDraft[]; source: FormSource<EndValuesFormValues> };

/** Writing this form closes the trip. It must be remounted when the sheet's counters change. */
export function CloseTripForm({ sheet, drafts, source }: Props): ReactNode {
  const { id: tripId, beginCounters } = sheet;
  const { registration } = sheet.aircraft;
  const navigation = useAppNavigation();
  const { locale, playHapticTap } = useServices();
  const { requestConfirmation } = useDialogs();
  const refetchTripSheet = useRefetchTripSheet(tripId);

  const components = beginCounters.map(({ component }) => component);
  const flownCounters = calculateFlownCounters(sheet);
  const checks = listCloseChecks(sheet, drafts);
  const hasOpenChecklist = listOpenEntries(sheet.checklist).length > 0;
  const discardsHours = doesCloseDiscardHours(sheet);
  const overrideNote = describeOverride(sheet);

  const form = useAutosavedForm(source, {
    createSchema: () => createCounterSchema(components, locale.decimalSeparator, beginCounters),
    describeDraft: () => ({ title: 'Ending values', parentId: tripId }),
    requiresDone: () => true,
    // Only the close action submits the form, after the confirmations.
    write: (transaction, parsed) =>
      closeTrip(transaction, {
        tripId,
        endCounters: getParsedCounters(components, parsed),
        expectedFlownCounters: flownCounters,
        isOpenChecklistConfirmed: hasOpenChecklist,
        isDiscardConfirmed: discardsHours,
      }),
  });

  function confirmDiscard(): Promise<boolean | null> {
    return requestConfirmation({
      title: "Replace the aircraft's totals?",
      message:
        "This trip's begin values were overridden and differ from what is now on record. Closing discards the totals on record.",
      details: (
        <>
          <CounterCard title={`${registration} now`} counters={sheet.aircraftCounters} />
          <CounterCard title="This trip begins at" counters={beginCounters} />
        </>
      ),
      confirmLabel: 'Replace and close',
      isDestructive: true,
    });
  }

  const close = useAction(async () => {
    if (!navigation.isFocused()) return;
    const blocker = checks.find((check) => check.isBlocking);
    if (blocker) throw new RuleError(`Can't close yet. ${blocker.message}`);
    if (discardsHours && !(await confirmDiscard())) return;
    await form.markEdited();
    if (!(await form.submit())) return;
    playHapticTap();
    await refetchTripSheet();
    navigation.popTo('Trip', { tripId });
  }, "Couldn't close the trip.");

  return (
    <FormScreen
      form={form}
      title="Close trip"
      action={null}
      isWide
      footer={<CloseTripButton hasOpenChecklist={hasOpenChecklist} onPress={close.run} />}
    >
      <Columns
        first={
          <>
            <Card isTinted>
              <TripMetrics legs={sheet.legs} />
            </Card>
            <CloseCheckList sheet={sheet} checks={checks} />
            {overrideNote && (
              <Banner
                tone={discardsHours ? 'warning' : 'accent'}
                title="Begin values"
                message={overrideNote}
                action={{
                  label: 'Review',
                  accessibilityLabel: 'Review the begin values',
                  onPress: () => navigation.navigate('BeginValues', { tripId }),
                }}
              />
            )}
          </>
        }
        second={
          <>
            <SectionHeader title="Ending values" />
            {beginCounters.map((begin) => (
              <EndingValueCard
                key={begin.component}
                form={form}
                begin={begin}
                flown={findCounter(flownCounters, begin.component) ?? begin}
              />
            ))}
            <AppText variant="caption" color="muted" align="center">
              The next trip in {registration} begins with these values.
            </AppText>
          </>
        }
      />
    </FormScreen>
  );
}
