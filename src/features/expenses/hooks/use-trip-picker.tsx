import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { type TripChoice, TripPickerSheet } from '../components/TripPickerSheet';

type PickTrip = (
  title: string,
  selectedId: string | null,
  onPick: (trip: TripChoice['trip']) => void,
) => void;

/** Returns a function that opens a searchable sheet of trips. onPick gets only a changed trip. */
export function useTripPicker(): PickTrip {
  const presentOverlay = usePresentOverlay();
  return (title, selectedId, onPick) => {
    void presentOverlay<TripChoice>((close) => (
      <TripPickerSheet title={title} selectedId={selectedId} onClose={close} />
    )).then((choice) => {
      if (choice && choice.trip?.id !== selectedId) onPick(choice.trip);
    });
  };
}
