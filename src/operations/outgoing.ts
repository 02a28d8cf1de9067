import type { SendRecord } from '@/database/share-events';
import type { ShareFormat } from '@/domain/share-event';
import type { Attachment } from '@/services/messaging';

export type OutgoingFile = Attachment & {
  /** Set when files has several formats, so that each is recorded only once its file is sent. */
  format?: ShareFormat;
};

/** Files that are ready to send. */
export type Outgoing = {
  subject: string;
  body: string;
  files: OutgoingFile[];
  /** What is recorded once the files are sent. Empty for a file that belongs to no trip. */
  records: Omit<SendRecord, 'channel'>[];
};
