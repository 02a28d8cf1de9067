import { useEffect, useEffectEvent } from 'react';
import { useDialogs } from '@/components/overlay/use-dialogs';
import { findAircraft } from '@/database/aircraft';
import { getTripContents } from '@/database/trip-contents';
import { assertAircraftFitsTrip } from '@/database/trips';
import { describeAircraftChange } from '@/domain/trip-changes';
import type { TripFormValues } from '@/domain/trip-form';
import { useLibraryPicker } from '@/features/library/hooks/use-library-picker';
import { useAppNavigation } from '@/features/routes';
import type { AutosavedForm } from '@/hooks/autosaved-form';
import { useAction } from '@/hooks/use-action';
import { useAppContext } from '@/providers/app-context';

/**
 * A picked aircraft, or the addedAircraftId with which quick-add returns,
 * is applied once the trip's rules and the pilot allow it.
 */
export function useAircraftChoice(
  form: AutosavedForm<TripFormValues>,
  tripId: string,
  addedAircraftId: string | undefined,
): { pickAircraft(): void; addAircraft(): void } {
  const { database, services } = useAppContext();
  const navigation = useAppNavigation();
  const openPicker = useLibraryPicker();
  const { requestConfirmation } = useDialogs();

  const changeAircraft = useAction(async (aircraftId: string) => {
    const aircraft = await database.read((reader) => findAircraft(reader, aircraftId));
    if (!aircraft) return;
    if (aircraftId !== form.getValues().aircraftId) {
      await database.read((reader) => assertAircraftFitsTrip(reader, tripId, aircraftId));
      const contents = await database.read((reader) => getTripContents(reader, tripId));
      const message = describeAircraftChange(contents, aircraft.registration);
      const title = `Change to ${aircraft.registration}?`;
      const confirmLabel = 'Change aircraft';
      if (message && !(await requestConfirmation({ title, message, confirmLabel }))) return;
    }
    form.setValues({ aircraftId });
    // Picking the offered aircraft changes no value, and is still the pilot's first edit.
    await form.markEdited();
    form.commitValues({});
  }, "Couldn't change the aircraft.");

  const applyAddedAircraft = useEffectEvent((aircraftId: string) => {
    navigation.setParams({ addedAircraftId: undefined });
    changeAircraft.run(aircraftId);
  });
  useEffect(() => {
    if (addedAircraftId) applyAddedAircraft(addedAircraftId);
  }, [addedAircraftId]);

  function addAircraft(registration?: string): void {
    const aircraftId = services.createId();
    navigation.navigate('AircraftEditor', { aircraftId, registration, tripId });
  }

  function pickAircraft(): void {
    const { aircraftId } = form.getValues();
    openPicker({
      kind: 'aircraft',
      title: 'Aircraft',
      selectedIds: aircraftId ? [aircraftId] : [],
      onChange: ([pickedId]) => pickedId && changeAircraft.run(pickedId),
      onAdd: addAircraft,
    });
  }

  return { pickAircraft, addAircraft };
}
