import type { TrendReading } from '@/domain/trend';
import type { TypedReading } from '@/domain/trend-form';
import { getReadingTime } from '@/domain/trend-time';
import type { Transaction } from './database';
import { listLegs } from './legs';
import { listTripReadings, saveTrendEntry } from './trend-readings';

/** Stores typed readings as one entry. An edit keeps the entry's time unless it picks another leg. */
export async function saveTypedReadings(
  transaction: Transaction,
  entry: Pick<TrendReading, 'entryId' | 'tripId' | 'legId'>,
  readings: TypedReading[],
): Promise<void> {
  const { entryId, tripId, legId } = entry;
  const leg = (await listLegs(transaction, tripId)).find(({ id }) => id === legId);
  const tripReadings = await listTripReadings(transaction, tripId);
  const stored = tripReadings.find((reading) => reading.entryId === entryId);
  const takenAt =
    stored && (!leg || stored.legId === legId)
      ? stored.takenAt
      : getReadingTime(leg, transaction.now, tripReadings.length);
  await saveTrendEntry(
    transaction,
    { entryId, tripId },
    readings.map((reading) => ({ ...reading, legId, takenAt })),
  );
}
