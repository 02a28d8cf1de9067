import type { StoragePath } from './file-storage';

/** Only the iOS composers report whether a message was sent. The others end as unconfirmed. */
export type SendOutcome = 'sent' | 'cancelled' | 'unconfirmed';

export type Attachment = { path: StoragePath; mimeType: string };

export type Message = { subject: string; body: string; files: Attachment[] };

/** Each method that opens a system screen resolves when the pilot is back in the app. */
export type MessagingService = {
  /** False on an iPhone without an Apple Mail account, and on Android without a mail app. */
  canSendEmail(): Promise<boolean>;
  canSendText(): Promise<boolean>;
  /** The number of files that composeText attaches. It drops any further ones. */
  maxTextFileCount: number;
  composeEmail(message: Message): Promise<SendOutcome>;
  /** Uses the subject as the text. */
  composeText(message: Message): Promise<SendOutcome>;
  /** Opens the share sheet. A cancel resolves in the same way as a completed share. */
  shareFile(file: Attachment): Promise<void>;
};

export function getAttachmentName({ path }: Attachment): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
