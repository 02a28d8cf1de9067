import type { Instant } from '@/domain/dates';
import type { Leg, LegTimeKey } from '@/domain/leg';
import { applyStamp, revertStamp, type Stamp } from '@/domain/leg-stamp';
import type { Transaction } from './database';
import { getLeg, saveLeg } from './legs';

/** instant is the time of the tap, which a retry keeps. */
export async function saveStamp(
  transaction: Transaction,
  leg: Pick<Leg, 'id' | 'tripId'>,
  key: LegTimeKey,
  instant: Instant,
): Promise<Stamp> {
  const previousLeg = await getLeg(transaction, leg);
  const stampedLeg = applyStamp(previousLeg, key, instant);
  await saveLeg(transaction, stampedLeg);
  return { key, previousLeg, stampedLeg };
}

export async function undoStamp(transaction: Transaction, stamp: Stamp): Promise<void> {
  const leg = await getLeg(transaction, stamp.stampedLeg);
  await saveLeg(transaction, revertStamp(leg, stamp));
}
