import type { DataSetSummary } from '@/domain/backup';
import type { Instant } from '@/domain/dates';
import type { Entitlement } from '@/domain/entitlement';
import { deleteAppState, getAppState, saveAppState } from './app-state';
import type { Reader, Transaction } from './database';

const LAST_BACKUP_KEY = 'lastBackupAt';
const SWITCH_NOTICE_KEY = 'dataSetSwitch';

export type SwitchKind = 'restore' | 'undo';

export function getDataSetSummary(reader: Reader): Promise<DataSetSummary> {
  return reader.getOne(
    `SELECT (SELECT count(*) FROM trips) AS tripCount,
       (SELECT count(*) FROM expenses) AS expenseCount,
       (SELECT count(*) FROM photos) AS photoCount,
       (SELECT count(*) FROM aircraft) AS aircraftCount,
       (SELECT max(date) FROM legs) AS lastFlightDate`,
  );
}

export async function listPhotoIdsAfter(
  reader: Reader,
  afterId: string,
  limit: number,
): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>(
    'SELECT id FROM photos WHERE id > :afterId ORDER BY id LIMIT :limit',
    { afterId, limit },
  );
  return rows.map((row) => row.id);
}

/** Checks the pages, the constraints, the references and the rows that every data set has. */
export async function isDataSetIntact(reader: Reader): Promise<boolean> {
  const integrity = await reader.getOne<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (integrity.integrity_check !== 'ok') return false;
  const violation = await reader.getFirst('SELECT 1 FROM pragma_foreign_key_check LIMIT 1');
  return !violation && (await reader.getFirst('SELECT 1 FROM settings, entitlement')) !== null;
}

/** Keeps the more used trial of the two, and only the subscription of deviceEntitlement. */
export function mergeEntitlement(
  transaction: Transaction,
  deviceEntitlement: Entitlement,
): Promise<void> {
  return transaction.run(
    `UPDATE entitlement SET first_launch_at = min(first_launch_at, :firstLaunchAt),
       trips_created = max(trips_created, :tripsCreated),
       is_active = :isActive, plan = :plan, expires_at = :expiresAt, checked_at = :checkedAt`,
    deviceEntitlement,
  );
}

export function getLastBackupAt(reader: Reader): Promise<Instant | null> {
  return getAppState(reader, LAST_BACKUP_KEY);
}

export function saveLastBackupAt(transaction: Transaction, createdAt: Instant): Promise<void> {
  return saveAppState(transaction, LAST_BACKUP_KEY, createdAt);
}

/** Drops the open screens and any pending send or capture, and leaves a notice of kind. */
export async function resetAppState(transaction: Transaction, kind: SwitchKind): Promise<void> {
  await transaction.run('DELETE FROM app_state WHERE key <> :key', { key: LAST_BACKUP_KEY });
  await saveAppState(transaction, SWITCH_NOTICE_KEY, kind);
}

export function getSwitchNotice(reader: Reader): Promise<SwitchKind | null> {
  return getAppState(reader, SWITCH_NOTICE_KEY);
}

export function deleteSwitchNotice(transaction: Transaction): Promise<void> {
  return deleteAppState(transaction, SWITCH_NOTICE_KEY);
}
