import { usePresentOverlay } from '@/components/overlay/OverlayProvider';
import { type LibraryPickerOptions, LibraryPickerSheet } from '../components/LibraryPickerSheet';

/** Returns a function that opens a searchable sheet of unarchived records, with quick-add. */
export function useLibraryPicker(): (options: LibraryPickerOptions) => void {
  const presentOverlay = usePresentOverlay();
  return (options) => {
    void presentOverlay((close) => <LibraryPickerSheet {...options} onClose={() => close(null)} />);
  };
}
