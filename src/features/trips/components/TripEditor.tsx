import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormLoader } from '@/components/form/FormLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getNewTripOffer } from '@/database/trip-offer';
import { findTrip, saveTripHeader } from '@/database/trips';
import { joinDetails } from '@/domain/text';
import type { TripSheet } from '@/domain/trip';
import {
  getTripFormValues,
  omitGeneratedNumber,
  type TripFormValues,
  tripSchema,
} from '@/domain/trip-form';
import { ActiveLegCard } from '@/features/legs/components/ActiveLegCard';
import { DraftTripLegs } from '@/features/legs/components/DraftTripLegs';
import { useDoubleTapGuard } from '@/features/legs/hooks/use-double-tap-guard';
import { type RootStackParams, useAppNavigation } from '@/features/routes';
import { GroundingBanner } from '@/features/squawks/components/GroundingBanner';
import { useAction } from '@/hooks/use-action';
import { useAutosavedForm } from '@/hooks/use-autosaved-form';
import { useDraftsByParent } from '@/hooks/use-drafts';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { FormSource } from '@/operations/form-autosave';
import { useServices } from '@/providers/app-context';
import { useAircraftChoice } from '../hooks/use-aircraft-choice';
import { useDeleteTrip } from '../hooks/use-delete-trip';
import { AircraftButton } from './AircraftButton';
import { NewTripSectionRows } from './NewTripSectionRows';
import { TripHeaderCard } from './TripHeaderCard';
import { TripMenuButton } from './TripMenuButton';
import { TripSectionRows } from './TripSectionRows';

/** sheet is null until the trip is stored. */
type Props = RootStackParams['Trip'] & { sheet: TripSheet | null };

function TripForm(props: Props & { source: FormSource<TripFormValues> }): ReactNode {
  const { tripId, sheet, source, opensDetails } = props;
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { hasTwoColumns } = useWindowLayout();
  const form = useAutosavedForm(source, {
    createSchema: () => tripSchema,
    describeDraft: (values) => ({
      title: joinDetails(sheet ? 'Trip details' : 'New trip', values.client.trim()),
      parentId: tripId,
    }),
    write: (transaction, header) => saveTripHeader(transaction, { ...header, id: tripId }),
  });
  const hasAircraft = useWatch({ control: form.control, name: 'aircraftId' }) !== null;
  const { pickAircraft, addAircraft } = useAircraftChoice(form, tripId, props.addedAircraftId);
  const deleteTrip = useDeleteTrip({ runTransaction: form.discard, onDeleted: navigation.goBack });
  const hasUnfinishedLegs = useDraftsByParent(tripId, 'leg').length > 0;
  const hasLegs = sheet !== null && (sheet.legs.length > 0 || hasUnfinishedLegs);
  // Shared, since "Return leg" puts the new leg's "Out now" in its own position.
  const tapGuard = useDoubleTapGuard();

  // Null leaves the header to the layout, which has room for it with two columns.
  const [expansionOverride, setExpansionOverride] = useState<boolean | null>(
    !source.isStored || source.draftValues !== null ? true : null,
  );
  const isExpanded = expansionOverride ?? hasTwoColumns;
  if (opensDetails && !isExpanded) setExpansionOverride(true);
  useEffect(() => {
    if (opensDetails) navigation.setParams({ opensDetails: undefined });
  }, [navigation, opensDetails]);

  /** Writes the header, which accepts a new trip's offer as it is, and then calls onStored. */
  const storeTrip = useAction(async (onStored?: () => void) => {
    if (!navigation.isFocused()) return;
    if (!sheet) await form.markEdited();
    if (await form.submit()) onStored?.();
  }, "Couldn't save the trip.");

  /** A trip cannot be stored without an aircraft, so that is asked for first. */
  function openSection(navigate: () => void): void {
    if (hasAircraft) storeTrip.run(navigate);
    else pickAircraft();
  }

  function openFirstLeg(): void {
    navigation.navigate('LegEditor', { tripId, legId: createId() });
    setExpansionOverride(null);
  }

  function renderFooter(): ReactNode {
    if (!hasAircraft) {
      return <AircraftButton onPick={pickAircraft} onAdd={addAircraft} />;
    }
    if (!hasLegs) {
      return <Button label="Add leg" icon="add" onPress={() => storeTrip.run(openFirstLeg)} />;
    }
    return (
      <Button
        label="Close trip"
        icon="checkmark-done"
        variant="secondary"
        onPress={() => storeTrip.run(() => navigation.navigate('CloseTrip', { tripId }))}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title={sheet ? `Trip ${sheet.tripNumber}` : 'New trip'}
      isWide
      action={
        sheet ? (
          <TripMenuButton sheet={sheet} onDelete={() => deleteTrip.run(tripId)} />
        ) : (
          hasAircraft && <Button label="Save" variant="text" onPress={storeTrip.run} />
        )
      }
      footer={renderFooter()}
    >
      {sheet && <GroundingBanner squawks={sheet.squawks} parentId={tripId} />}
      {!hasAircraft && (
        <Banner message="Start with the aircraft. Its hours and cycles become the begin values." />
      )}
      <Columns
        first={
          <>
            <TripHeaderCard
              form={form}
              tripId={tripId}
              sheet={sheet}
              isExpanded={isExpanded}
              onExpandedChange={setExpansionOverride}
              onPickAircraft={pickAircraft}
              onEditBeginValues={() =>
                storeTrip.run(() => navigation.navigate('BeginValues', { tripId }))
              }
            />
            {sheet && <ActiveLegCard legs={sheet.legs} tapGuard={tapGuard} />}
          </>
        }
        second={
          <>
            {hasLegs ? (
              <DraftTripLegs sheet={sheet} tapGuard={tapGuard} />
            ) : (
              <ListGroup>
                <ListRow
                  icon="navigate-outline"
                  title="Legs"
                  subtitle="Route, times, fuel and pax"
                  onPress={() => openSection(openFirstLeg)}
                />
              </ListGroup>
            )}
            {sheet ? (
              <TripSectionRows sheet={sheet} />
            ) : (
              <NewTripSectionRows
                onOpen={(route) => openSection(() => navigation.navigate(route, { tripId }))}
              />
            )}
          </>
        }
      />
    </FormScreen>
  );
}

/** The editor of a new or Draft trip. */
export function TripEditor(props: Props): ReactNode {
  const { tripId, sheet } = props;
  const { getNow } = useServices();
  return (
    <FormLoader
      title={sheet ? `Trip ${sheet.tripNumber}` : 'New trip'}
      kind="trip"
      recordId={tripId}
      load={async (reader) => {
        const trip = await findTrip(reader, tripId);
        const header = trip ?? (await getNewTripOffer(reader, getNow()));
        return { values: getTripFormValues(header), isStored: trip !== null };
      }}
    >
      {({ draftValues, ...source }) => (
        <TripForm
          {...props}
          source={{ ...source, draftValues: draftValues && omitGeneratedNumber(draftValues) }}
        />
      )}
    </FormLoader>
  );
}
