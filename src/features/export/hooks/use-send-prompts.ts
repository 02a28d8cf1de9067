import { useDialogs } from '@/components/overlay/use-dialogs';
import { describeError } from '@/domain/rule-error';
import type { SendPrompts } from '@/operations/send-outgoing';
import { getAttachmentName } from '@/services/messaging';
import { formatFileSize } from '../file-size';
import { describeFiles } from '../send-result';

const UNAVAILABLE_CHANNEL_TEXTS = {
  Email: {
    title: 'No mail account',
    message: 'Mail is not set up on this device. You can share with Gmail, Outlook or another app.',
  },
  Text: {
    title: "Can't send texts",
    message: 'This device has no text messaging. You can share with another app.',
  },
};

export function useSendPrompts(): SendPrompts {
  const { requestConfirmation } = useDialogs();
  return {
    confirmShareInstead: (channel) =>
      requestConfirmation({ ...UNAVAILABLE_CHANNEL_TEXTS[channel], confirmLabel: 'Share instead' }),
    confirmLargeText: (byteCount) =>
      requestConfirmation({
        title: 'Large for a text',
        message:
          `This is ${formatFileSize(byteCount)}. Carriers may drop a text above 1\u00a0MB ` +
          'without telling you. E-mail is safer.',
        confirmLabel: 'Send anyway',
      }),
    confirmSent: (files, remainingFiles) =>
      requestConfirmation({
        title: 'Did you send it?',
        message:
          `Tailsheet can't tell whether you sent ${files.map(getAttachmentName).join(' and ')}.` +
          (remainingFiles.length > 0 ? ` If so, ${describeFiles(remainingFiles)} is next.` : ''),
        confirmLabel: 'Yes',
        cancelLabel: 'No',
      }),
    confirmRecordRetry: (error) =>
      requestConfirmation({
        title: 'Sent, but not saved',
        message: describeError(error, "It went out, but the trip's send history wasn't updated."),
        confirmLabel: 'Try again',
        cancelLabel: 'Later',
      }),
  };
}
