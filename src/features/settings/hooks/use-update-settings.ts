import { updateSettings } from '@/database/settings';
import type { Settings } from '@/domain/settings';
import { useAction } from '@/hooks/use-action';
import { useDatabase } from '@/providers/app-context';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const database = useDatabase();
  return useAction(
    (changes: Partial<Settings>) =>
      database.write((transaction) => updateSettings(transaction, changes)),
    "Couldn't save that.",
  ).run;
}
