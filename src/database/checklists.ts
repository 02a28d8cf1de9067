import { type ChecklistEntry, type ChecklistItem, listMissingTexts } from '@/domain/checklist';
import type { Trip } from '@/domain/trip';
import type { Reader, Transaction } from './database';
import { deleteDraft } from './form-drafts';
import { type LibraryEntry, listLibraryEntries } from './library';
import type { Page } from './page';
import { getDraftTrip } from './trips';

/** An aircraft as the list of checklists shows it. */
export type ChecklistSummary = LibraryEntry & { itemCount: number };

/** Another aircraft's checklist, which can be copied. */
type ChecklistSource = { aircraftId: string; registration: string; texts: string[] };

export async function listChecklistSummaries(
  reader: Reader,
  search: string,
  cursor: LibraryEntry | null,
): Promise<Page<ChecklistSummary, LibraryEntry>> {
  const filter = { kind: 'aircraft', search, isArchived: false } as const;
  const page = await listLibraryEntries(reader, filter, cursor);
  const counts = await reader.getAll<{ id: string; itemCount: number }>(
    `SELECT aircraft_id AS id, count(*) AS itemCount FROM checklist_items
     WHERE aircraft_id IN (SELECT value FROM json_each(:idsJson)) GROUP BY aircraft_id`,
    { idsJson: JSON.stringify(page.items.map((entry) => entry.id)) },
  );
  const items = page.items.map((entry) => ({
    ...entry,
    itemCount: counts.find(({ id }) => id === entry.id)?.itemCount ?? 0,
  }));
  return { ...page, items };
}

/** Lists other aircraft that have a checklist, those of the same type as aircraftId first. */
export async function listChecklistSources(
  reader: Reader,
  aircraftId: string,
  limit: number,
): Promise<ChecklistSource[]> {
  const rows = await reader.getAll<Omit<ChecklistSource, 'texts'>>(
    `SELECT id AS aircraftId, registration FROM aircraft
     WHERE id <> :aircraftId
       AND EXISTS (SELECT 1 FROM checklist_items WHERE aircraft_id = aircraft.id)
     ORDER BY type IS (SELECT type FROM aircraft WHERE id = :aircraftId) DESC,
       is_archived, search_text
     LIMIT :limit`,
    { aircraftId, limit },
  );
  const sources: ChecklistSource[] = [];
  for (const row of rows) {
    const items = await listChecklistItems(reader, row.aircraftId);
    sources.push({ ...row, texts: items.map((item) => item.text) });
  }
  return sources;
}

export function listChecklistItems(reader: Reader, aircraftId: string): Promise<ChecklistItem[]> {
  return reader.getAll(
    'SELECT id, text FROM checklist_items WHERE aircraft_id = :aircraftId ORDER BY position',
    { aircraftId },
  );
}

export function findChecklistItem(reader: Reader, id: string): Promise<ChecklistItem | null> {
  return reader.getFirst('SELECT id, text FROM checklist_items WHERE id = :id', { id });
}

/** Updates the item's text, or appends the item to the aircraft's checklist. */
export function saveChecklistItem(
  transaction: Transaction,
  aircraftId: string,
  item: ChecklistItem,
): Promise<void> {
  return transaction.run(
    `INSERT INTO checklist_items (id, aircraft_id, text, position)
     VALUES (:id, :aircraftId, :text,
       (SELECT coalesce(max(position), 0) + 1 FROM checklist_items WHERE aircraft_id = :aircraftId))
     ON CONFLICT DO UPDATE SET text = :text`,
    { ...item, aircraftId },
  );
}

/** Appends the texts that the checklist lacks. Returns the ids of the new items. */
export async function appendChecklistItems(
  transaction: Transaction,
  aircraftId: string,
  texts: string[],
): Promise<string[]> {
  const missingTexts = listMissingTexts(await listChecklistItems(transaction, aircraftId), texts);
  const items = missingTexts.map((text) => ({ id: transaction.createId(), text }));
  for (const item of items) await saveChecklistItem(transaction, aircraftId, item);
  return items.map((item) => item.id);
}

/** Swaps the item with its neighbour at offset. At either end of the checklist nothing changes. */
export async function moveChecklistItem(
  transaction: Transaction,
  aircraftId: string,
  itemId: string,
  offset: -1 | 1,
): Promise<void> {
  const rows = await transaction.getAll<{ id: string; position: number }>(
    'SELECT id, position FROM checklist_items WHERE aircraft_id = :aircraftId ORDER BY position',
    { aircraftId },
  );
  const index = rows.findIndex((row) => row.id === itemId);
  const [item, neighbor] = [rows[index], rows[index + offset]];
  if (!item || !neighbor) return;
  const statement = 'UPDATE checklist_items SET position = :position WHERE id = :id';
  await transaction.run(statement, { id: item.id, position: neighbor.position });
  await transaction.run(statement, { id: neighbor.id, position: item.position });
}

/** Closed trips keep the items in their snapshots. */
export async function deleteChecklistItems(
  transaction: Transaction,
  itemIds: string[],
): Promise<void> {
  for (const id of itemIds) {
    await transaction.run('DELETE FROM checklist_items WHERE id = :id', { id });
    await deleteDraft(transaction, { kind: 'checklistItem', recordId: id });
  }
}

export function listChecklistEntries(reader: Reader, trip: Trip): Promise<ChecklistEntry[]> {
  return reader.getAll(
    `SELECT item.id, item.text, result.done_at AS doneAt
     FROM checklist_items AS item
     LEFT JOIN checklist_results AS result ON result.item_id = item.id AND result.trip_id = :id
     WHERE item.aircraft_id = :aircraftId ORDER BY item.position`,
    trip,
  );
}

/** An item that is already done keeps its completion time. */
export async function markItemsDone(
  transaction: Transaction,
  tripId: string,
  itemIds: string[],
): Promise<void> {
  await getDraftTrip(transaction, tripId);
  await transaction.run(
    `INSERT OR IGNORE INTO checklist_results (trip_id, item_id, done_at)
     SELECT :tripId, value, :now FROM json_each(:itemIdsJson)`,
    { tripId, itemIdsJson: JSON.stringify(itemIds), now: transaction.now },
  );
}

export async function markItemOpen(
  transaction: Transaction,
  tripId: string,
  itemId: string,
): Promise<void> {
  await getDraftTrip(transaction, tripId);
  await transaction.run(
    'DELETE FROM checklist_results WHERE trip_id = :tripId AND item_id = :itemId',
    { tripId, itemId },
  );
}
