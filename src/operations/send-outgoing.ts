import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import { deleteAppState, getAppState, saveAppState } from '@/database/app-state';
import { recordSend } from '@/database/share-events';
import { RuleError } from '@/domain/rule-error';
import type { ShareChannel } from '@/domain/share-event';
import {
  getAttachmentName,
  type Message,
  type MessagingService,
  type SendOutcome,
} from '@/services/messaging';
import type { Services } from '@/services/services';
import type { AppContext } from './app-context';
import type { Outgoing, OutgoingFile } from './outgoing';

const PENDING_SEND_KEY = 'pendingSend';

/** Carriers may drop a text message above this size. */
const TEXT_WARNING_BYTE_COUNT = 1_000_000;

/** The questions that a send may ask the pilot. Null is a question that was dismissed. */
export type SendPrompts = {
  confirmShareInstead(channel: 'Email' | 'Text'): Promise<boolean | null>;
  confirmLargeText(byteCount: number): Promise<boolean | null>;
  confirmSent(files: OutgoingFile[], remainingFiles: OutgoingFile[]): Promise<boolean | null>;
  confirmRecordRetry(error: unknown): Promise<boolean | null>;
};

/** A file whose delivery is unknown, and has nothing to record, is in neither list. */
export type SendResult = { sentFiles: OutgoingFile[]; unsentFiles: OutgoingFile[] };

/** One message. It is stored while its composer is open, since the system may end the app then. */
type PendingSend = Outgoing & { channel: ShareChannel; remainingFiles: OutgoingFile[] };

function getMaxFileCount(messaging: MessagingService, channel: ShareChannel): number {
  return { Email: Infinity, Text: messaging.maxTextFileCount, Share: 1 }[channel];
}

async function getTotalByteCount(services: Services, files: OutgoingFile[]): Promise<number> {
  return sum(await Promise.all(files.map(({ path }) => services.files.getByteCount(path))));
}

async function selectChannel(
  messaging: MessagingService,
  channel: ShareChannel,
  prompts: SendPrompts,
): Promise<ShareChannel | null> {
  if (channel === 'Share') return channel;
  const isAvailable = await (channel === 'Email'
    ? messaging.canSendEmail()
    : messaging.canSendText());
  if (isAvailable) return channel;
  return (await prompts.confirmShareInstead(channel)) ? 'Share' : null;
}

async function confirmTextSize(
  services: Services,
  files: OutgoingFile[],
  prompts: SendPrompts,
): Promise<boolean | null> {
  const messages = chunk(files, services.messaging.maxTextFileCount);
  const byteCounts = await Promise.all(messages.map((part) => getTotalByteCount(services, part)));
  const byteCount = Math.max(...byteCounts);
  return byteCount <= TEXT_WARNING_BYTE_COUNT || prompts.confirmLargeText(byteCount);
}

async function openComposer(
  { files, messaging }: Services,
  channel: ShareChannel,
  message: Message,
): Promise<SendOutcome> {
  for (const file of message.files) {
    if ((await files.getByteCount(file.path)) === null) {
      throw new RuleError(`${getAttachmentName(file)} is no longer on this device. Send it again.`);
    }
  }
  if (channel === 'Email') return messaging.composeEmail(message);
  if (channel === 'Text') return messaging.composeText(message);
  for (const file of message.files) await messaging.shareFile(file);
  return 'unconfirmed';
}

function deletePendingSend({ database }: AppContext): Promise<void> {
  return database.write((transaction) => deleteAppState(transaction, PENDING_SEND_KEY), {
    isSilent: true,
  });
}

/** Retries only the write, so that a failure never sends the files twice. */
async function recordMessage(
  context: AppContext,
  send: PendingSend,
  prompts: SendPrompts,
): Promise<void> {
  const { channel, files } = send;
  try {
    await context.database.write(async (transaction) => {
      for (const record of send.records) {
        const formats = record.formats.filter((format) =>
          files.some((file) => (file.format ?? format) === format),
        );
        await recordSend(transaction, { ...record, formats, channel });
      }
      await deleteAppState(transaction, PENDING_SEND_KEY);
    });
  } catch (error) {
    if (await prompts.confirmRecordRetry(error)) await recordMessage(context, send, prompts);
  }
}

/** Records the outcome of one message, then sends the remaining files unless it was not sent. */
async function finishMessage(
  context: AppContext,
  send: PendingSend,
  outcome: SendOutcome,
  prompts: SendPrompts,
): Promise<SendResult> {
  const { files, remainingFiles } = send;
  const nextSend = { ...send, files: remainingFiles };
  if (outcome === 'unconfirmed' && send.records.length === 0) {
    await deletePendingSend(context);
    return sendFiles(context, nextSend, prompts);
  }

  const isSent =
    outcome === 'unconfirmed'
      ? await prompts.confirmSent(files, remainingFiles)
      : outcome === 'sent';
  // A dismissed question stays stored, and the next launch asks it again.
  if (isSent === false) await deletePendingSend(context);
  if (!isSent) return { sentFiles: [], unsentFiles: [...files, ...remainingFiles] };

  await recordMessage(context, send, prompts);
  const { sentFiles, unsentFiles } = await sendFiles(context, nextSend, prompts);
  return { sentFiles: [...files, ...sentFiles], unsentFiles };
}

/** Opens a composer with as many files as the channel takes. The others follow it. */
async function sendFiles(
  context: AppContext,
  outgoing: Outgoing & { channel: ShareChannel },
  prompts: SendPrompts,
): Promise<SendResult> {
  const { channel, files } = outgoing;
  if (files.length === 0) return { sentFiles: [], unsentFiles: [] };
  const fileCount = getMaxFileCount(context.services.messaging, channel);
  const send: PendingSend = {
    ...outgoing,
    files: files.slice(0, fileCount),
    remainingFiles: files.slice(fileCount),
  };
  await context.database.write((transaction) => saveAppState(transaction, PENDING_SEND_KEY, send), {
    isSilent: true,
  });
  const outcome = await openComposer(context.services, channel, send).catch(async (error) => {
    await deletePendingSend(context);
    throw error;
  });
  return finishMessage(context, send, outcome, prompts);
}

/** Resolves with null when the pilot backs out before a composer opens. */
export async function sendOutgoing(
  context: AppContext,
  request: { channel: ShareChannel; createOutgoing(): Promise<Outgoing> },
  prompts: SendPrompts,
): Promise<SendResult | null> {
  const { services } = context;
  const channel = await selectChannel(services.messaging, request.channel, prompts);
  if (channel === null) return null;
  const outgoing = await request.createOutgoing();
  if (channel === 'Text' && !(await confirmTextSize(services, outgoing.files, prompts))) {
    return null;
  }
  return sendFiles(context, { ...outgoing, channel }, prompts);
}

/** Finishes a send that the last run left open. Resolves with null when there is none. */
export async function resumePendingSend(
  context: AppContext,
  prompts: SendPrompts,
): Promise<SendResult | null> {
  const send = await context.database.read((reader) =>
    getAppState<PendingSend>(reader, PENDING_SEND_KEY),
  );
  return send && finishMessage(context, send, 'unconfirmed', prompts);
}
