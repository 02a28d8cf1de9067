import type { SendRecord } from '@/database/share-events';
import type { StoragePath } from '@/services/file-storage';

export type OutgoingFile = { path: StoragePath; mimeType: string };

/** Files that are ready to send. */
export type Outgoing = {
  subject: string;
  body: string;
  files: OutgoingFile[];
  /** What is recorded once the files are sent. Empty for a file that belongs to no trip. */
  records: Omit<SendRecord, 'channel'>[];
};
