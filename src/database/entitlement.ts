import type { Instant } from '@/domain/dates';
import type { Entitlement, SubscriptionStatus } from '@/domain/entitlement';
import type { Reader, SqlRow, Transaction } from './database';

export function recordFirstLaunch(transaction: Transaction): Promise<void> {
  return transaction.run(
    'INSERT INTO entitlement (id, first_launch_at) VALUES (1, :now) ON CONFLICT DO NOTHING',
    { now: transaction.now },
  );
}

export function incrementTripsCreated(transaction: Transaction): Promise<void> {
  return transaction.run('UPDATE entitlement SET trips_created = trips_created + 1');
}

export async function getEntitlement(reader: Reader): Promise<Entitlement> {
  const row = await reader.getOne<SqlRow<Entitlement>>(
    `SELECT first_launch_at AS firstLaunchAt, trips_created AS tripsCreated, is_active AS isActive,
       plan, expires_at AS expiresAt, checked_at AS checkedAt
     FROM entitlement`,
  );
  return { ...row, isActive: row.isActive === 1 };
}

/**
 * Does nothing when the cache is newer than checkedAt, so a slow status check cannot undo a
 * purchase. A cache dated in the future comes from a wrong clock, and is replaced.
 */
export function saveSubscriptionStatus(
  transaction: Transaction,
  status: SubscriptionStatus,
  checkedAt: Instant,
): Promise<void> {
  return transaction.run(
    `UPDATE entitlement SET is_active = :active, plan = coalesce(:plan, plan),
       expires_at = :expiresAt, checked_at = :checkedAt
     WHERE checked_at IS NULL OR checked_at <= :checkedAt OR checked_at > :now`,
    { ...status, checkedAt, now: transaction.now },
  );
}
