import { savePilot } from '@/database/people';
import { updateSettings } from '@/database/settings';
import { useLibraryPicker } from '@/features/library/hooks/use-library-picker';
import { useAction } from '@/hooks/use-action';
import { useSettings } from '@/hooks/use-settings';
import { useDatabase } from '@/providers/app-context';

/** Returns a function that asks which pilot is "me", and stores the answer in the settings. */
export function useOwnPilotPicker(): () => void {
  const database = useDatabase();
  const openPicker = useLibraryPicker();
  const { ownPilotId } = useSettings();
  const setOwnPilot = useAction(
    (id: string | null) =>
      database.write((transaction) => updateSettings(transaction, { ownPilotId: id })),
    "Couldn't save that choice.",
  );

  return () =>
    openPicker({
      kind: 'pilot',
      title: 'Which pilot are you?',
      selectedIds: ownPilotId ? [ownPilotId] : [],
      onChange: ([id = null]) => setOwnPilot.run(id),
      insertEntry: (transaction, id, name) =>
        savePilot(transaction, { id, name, certificateNumber: null, role: 'Both' }),
    });
}
