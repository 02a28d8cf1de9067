import type { Transaction } from './database';

export function recordFirstLaunch(transaction: Transaction): Promise<void> {
  return transaction.run(
    'INSERT INTO entitlement (id, first_launch_at) VALUES (1, :now) ON CONFLICT DO NOTHING',
    { now: transaction.now },
  );
}

export function incrementTripsCreated(transaction: Transaction): Promise<void> {
  return transaction.run('UPDATE entitlement SET trips_created = trips_created + 1');
}
