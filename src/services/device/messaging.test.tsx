import * as MailComposer from 'expo-mail-composer';
import * as SMS from 'expo-sms';
import { Platform } from 'react-native';
import { createDeviceMessaging } from './messaging';

jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: { SENT: 'sent' },
  composeAsync: jest.fn(),
}));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({}));
jest.mock('./file-storage', () => ({
  getDeviceFile: (path: string) => ({ uri: `file:///${path}`, contentUri: `content://${path}` }),
}));

const MESSAGE = {
  subject: 'Trip sheet',
  body: 'Attached.',
  files: [{ path: 'cache/trip.pdf', mimeType: 'application/pdf' }],
};

test('trusts the mail status "sent" only on iOS', async () => {
  (MailComposer.composeAsync as jest.Mock).mockResolvedValue({ status: 'sent' });

  expect(await createDeviceMessaging().composeEmail(MESSAGE)).toBe(
    Platform.select({ ios: 'sent', android: 'unconfirmed' }),
  );
});

test('does not count a saved mail draft as sent', async () => {
  (MailComposer.composeAsync as jest.Mock).mockResolvedValue({ status: 'saved' });

  expect(await createDeviceMessaging().composeEmail(MESSAGE)).not.toBe('sent');
});

test('attaches a content URI to a text on Android, and a file URI on iOS', async () => {
  jest.mocked(SMS.sendSMSAsync).mockResolvedValue({ result: 'unknown' });

  await createDeviceMessaging().composeText(MESSAGE);

  const uri = Platform.select({
    ios: 'file:///cache/trip.pdf',
    android: 'content://cache/trip.pdf',
  });
  expect(SMS.sendSMSAsync).toHaveBeenLastCalledWith([], 'Trip sheet', {
    attachments: [{ uri, mimeType: 'application/pdf', filename: 'trip.pdf' }],
  });
});

test('explains a missing messaging app', async () => {
  jest.mocked(SMS.sendSMSAsync).mockRejectedValue(new Error('No messaging application available'));

  await expect(createDeviceMessaging().composeText(MESSAGE)).rejects.toThrow(
    'This device has no messaging app. Use e-mail or Share.',
  );
});
