import type { ShareChannel, ShareEvent, ShareFormat } from '@/domain/share-event';
import type { Reader, Transaction } from './database';

export type SendRecord = {
  tripId: string;
  /** The trip's revision when the files were made. */
  revision: number;
  formats: ShareFormat[];
  channel: ShareChannel;
};

export function listShareEvents(reader: Reader, tripId: string): Promise<ShareEvent[]> {
  return reader.getAll(
    `SELECT id, format, channel, sent_at AS sentAt FROM share_events
     WHERE trip_id = :tripId ORDER BY rowid DESC`,
    { tripId },
  );
}

/** Records one event per format. A trend-only send leaves the status, as the operator got nothing. */
export async function recordSend(transaction: Transaction, send: SendRecord): Promise<void> {
  for (const format of send.formats) {
    await transaction.run(
      `INSERT INTO share_events (id, trip_id, format, channel, sent_at)
       SELECT :id, id, :format, :channel, :now FROM trips WHERE id = :tripId`,
      { ...send, id: transaction.createId(), format, now: transaction.now },
    );
  }
  if (send.formats.some((format) => format !== 'Trend')) {
    await transaction.run(
      `UPDATE trips SET status = 'Sent', sent_revision = :revision
       WHERE id = :tripId AND status <> 'Draft'`,
      send,
    );
  }
}
