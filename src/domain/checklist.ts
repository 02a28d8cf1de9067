import type { Instant } from './dates';

export type ChecklistItem = { id: string; text: string };

/** An item with its result on one trip. doneAt is null while the item is open. */
export type ChecklistEntry = ChecklistItem & { doneAt: Instant | null };

export function listOpenEntries(entries: ChecklistEntry[]): ChecklistEntry[] {
  return entries.filter((entry) => entry.doneAt === null);
}
