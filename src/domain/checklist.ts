import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import * as yup from 'yup';
import type { Instant } from './dates';
import { createRequiredTextSchema, TEXT_LIMITS } from './field-schemas';
import { normalizeSearchText } from './text';

export type ChecklistItem = { id: string; text: string };

/** An item with its result on one trip. doneAt is null while the item is open. */
export type ChecklistEntry = ChecklistItem & { doneAt: Instant | null };

export function listOpenEntries(entries: ChecklistEntry[]): ChecklistEntry[] {
  return entries.filter((entry) => entry.doneAt === null);
}

export const STARTER_CHECKLIST = [
  'Chocks in',
  'Gear pins installed',
  'Pitot covers on',
  'Engine covers on',
  'Oil levels checked',
  'Walk-around complete',
  'Cabin cleaned and restocked',
  'Lavatory serviced',
  'Battery disconnected',
  'Doors locked',
];

export const checklistItemSchema = yup.object({
  text: createRequiredTextSchema('Item', TEXT_LIMITS.sentence),
});

/** Returns the texts that items lacks, each once. Case, accents and spacing are ignored. */
export function listMissingTexts(items: ChecklistItem[], texts: string[]): string[] {
  const existingTexts = items.map((item) => item.text);
  const uniqueTexts = uniqBy(texts, (text) => normalizeSearchText(text));
  return differenceBy(uniqueTexts, existingTexts, (text) => normalizeSearchText(text));
}

/** Returns the time of the last item once every item is done, and otherwise null. */
export function getCompletionTime(entries: ChecklistEntry[]): Instant | null {
  if (entries.length === 0 || listOpenEntries(entries).length > 0) return null;
  return Math.max(...entries.flatMap((entry) => entry.doneAt ?? []));
}
