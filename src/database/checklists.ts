import type { Reader, Transaction } from './database';
import { getDraftTrip } from './trips';
import type { ChecklistEntry, ChecklistItem } from '@/domain/checklist';
import type { Trip } from '@/domain/trip';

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
