import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import * as SMS from 'expo-sms';
import { Platform } from 'react-native';
import { RuleError } from '@/domain/rule-error';
import {
  type Attachment,
  getAttachmentName,
  type Message,
  type MessagingService,
  type SendOutcome,
} from '../messaging';
import { getDeviceFile } from './file-storage';

async function composeEmail({ subject, body, files }: Message): Promise<SendOutcome> {
  const attachments = files.map(({ path }) => getDeviceFile(path).uri);
  const { status } = await MailComposer.composeAsync({ subject, body, attachments });
  // Android resolves with "sent" even when the composer is dismissed.
  if (Platform.OS === 'android') return 'unconfirmed';
  return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'cancelled';
}

function createTextAttachment(attachment: Attachment): SMS.SMSAttachment {
  const file = getDeviceFile(attachment.path);
  return {
    // Another Android app can read a content URI, but not a file URI.
    uri: Platform.OS === 'android' ? file.contentUri : file.uri,
    mimeType: attachment.mimeType,
    filename: getAttachmentName(attachment),
  };
}

async function composeText({ subject, files }: Message): Promise<SendOutcome> {
  try {
    const attachments = files.map(createTextAttachment);
    const { result } = await SMS.sendSMSAsync([], subject, { attachments });
    return result === 'unknown' ? 'unconfirmed' : result;
  } catch (error) {
    // Android's isAvailableAsync checks for telephony only, not for a messaging app.
    if (!String(error).includes('No messaging application')) throw error;
    throw new RuleError('This device has no messaging app. Use e-mail or Share.');
  }
}

export function createDeviceMessaging(): MessagingService {
  return {
    canSendEmail: () => MailComposer.isAvailableAsync(),
    canSendText: () => SMS.isAvailableAsync(),
    maxTextFileCount: Platform.OS === 'android' ? 1 : Infinity,
    composeEmail,
    composeText,
    shareFile: ({ path, mimeType }) => shareAsync(getDeviceFile(path).uri, { mimeType }),
  };
}
