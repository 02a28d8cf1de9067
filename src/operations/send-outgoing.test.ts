import { getTripSheet } from '@/database/trip-sheet';
import type { ShareChannel } from '@/domain/share-event';
import { isChangedSinceSent } from '@/domain/trip';
import { insertExpenseFixture } from '../../dev/fixtures';
import { insertClosedTripFixture } from '../../test/report-fixtures';
import { createTestServices, openTestContext, type TestPlatform } from '../../test/test-services';
import { resumePendingSend, sendOutgoing, type SendPrompts } from './send-outgoing';
import { createTripOutgoing, writeTripCsv, writeTripPdf } from './trip-export';

/** A closed trip with its PDF and CSV written, and a pilot who answers Yes to every prompt. */
async function prepareSend(platform: TestPlatform) {
  const context = await openTestContext(createTestServices(platform));
  const { database, services } = context;
  const { tripId } = await database.write((transaction) => insertClosedTripFixture(transaction));
  function readSheet() {
    return database.read((reader) => getTripSheet(reader, tripId));
  }
  const sheet = await readSheet();
  const pdf = await writeTripPdf(context, sheet, { includesReceipts: true, includesTrend: true });
  const outgoing = createTripOutgoing(sheet, [pdf.file, await writeTripCsv(services, sheet)]);
  const prompts = {
    confirmShareInstead: jest.fn().mockResolvedValue(true),
    confirmLargeText: jest.fn().mockResolvedValue(true),
    confirmSent: jest.fn().mockResolvedValue(true),
    confirmRecordRetry: jest.fn().mockResolvedValue(true),
  } satisfies SendPrompts;
  return {
    context,
    tripId,
    outgoing,
    prompts,
    pdfPath: pdf.file.path,
    messaging: services.messaging,
    readSheet,
    sendBy: (channel: ShareChannel) =>
      sendOutgoing(context, { channel, createOutgoing: async () => outgoing }, prompts),
    listEvents: async () =>
      (await readSheet()).shareEvents.map(({ format, channel }) => `${format} ${channel}`).sort(),
    listMessageFiles: () =>
      services.messaging.messages.map(({ files }) => files.map(({ name }) => name.slice(-3))),
  };
}

test('attaches both files to one text on iOS', async () => {
  const { sendBy, listMessageFiles } = await prepareSend('ios');
  await sendBy('Text');
  expect(listMessageFiles()).toEqual([['pdf', 'csv']]);
});

test('shares one file after the other', async () => {
  const { sendBy, listMessageFiles } = await prepareSend('ios');
  await sendBy('Share');
  expect(listMessageFiles()).toEqual([['pdf'], ['csv']]);
});

test('asks nothing when the composer reports the outcome', async () => {
  const { sendBy, prompts } = await prepareSend('ios');
  await sendBy('Email');
  expect(prompts.confirmSent).not.toHaveBeenCalled();
});

test('records only the PDF when the second text is not sent', async () => {
  const { sendBy, prompts, listEvents } = await prepareSend('android');
  prompts.confirmSent.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await sendBy('Text');
  expect(await listEvents()).toEqual(['PDF Text']);
});

test('opens no second composer when the first text is not sent', async () => {
  const { sendBy, prompts, listMessageFiles } = await prepareSend('android');
  prompts.confirmSent.mockResolvedValue(false);
  await sendBy('Text');
  expect(listMessageFiles()).toEqual([['pdf']]);
});

test('records the Share channel when there is no mail account', async () => {
  const { sendBy, messaging, listEvents } = await prepareSend('ios');
  messaging.hasMailAccount = false;
  await sendBy('Email');
  expect(await listEvents()).toEqual(['PDF Share', 'Sheet Share']);
});

test('offers the share sheet on a device that cannot text', async () => {
  const { sendBy, messaging, prompts } = await prepareSend('android');
  messaging.hasTextService = false;
  await sendBy('Text');
  expect(prompts.confirmShareInstead).toHaveBeenCalledWith('Text');
});

test.each([
  [1_000_000, 2],
  [1_000_001, 0],
])('a text of %i bytes opens %i composers when a warning is declined', async (byteCount, count) => {
  const { context, sendBy, prompts, messaging, pdfPath } = await prepareSend('android');
  await context.services.files.writeText(pdfPath, 'x'.repeat(byteCount));
  prompts.confirmLargeText.mockResolvedValue(false);
  await sendBy('Text');
  expect(messaging.messages).toHaveLength(count);
});

test('asks nothing about files that have no record', async () => {
  const { sendBy, outgoing, prompts } = await prepareSend('android');
  outgoing.records = [];
  await sendBy('Email');
  expect(prompts.confirmSent).not.toHaveBeenCalled();
});

test('leaves no question for the next launch when the composer fails', async () => {
  const { context, sendBy, messaging, prompts } = await prepareSend('ios');
  messaging.responses = ['fail'];
  await expect(sendBy('Email')).rejects.toThrow('The composer failed');
  expect(await resumePendingSend(context, prompts)).toBeNull();
});

test('resumes a dismissed question, and then sends the remaining file', async () => {
  const { context, sendBy, prompts, listEvents } = await prepareSend('android');
  prompts.confirmSent.mockResolvedValueOnce(null);
  await sendBy('Text');
  await resumePendingSend(context, prompts);
  expect(await listEvents()).toEqual(['PDF Text', 'Sheet Text']);
});

test('retries a failed record without sending again', async () => {
  const { context, sendBy, prompts, messaging, listEvents } = await prepareSend('android');
  prompts.confirmSent.mockImplementation(async () => {
    jest.spyOn(context.database, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
    return true;
  });
  await sendBy('Email');
  expect(messaging.messages).toHaveLength(1);
  expect(await listEvents()).toEqual(['PDF Email', 'Sheet Email']);
});

test('an expense added after the files were made counts as changed since sent', async () => {
  const { context, tripId, sendBy, readSheet } = await prepareSend('ios');
  await context.database.write((transaction) => insertExpenseFixture(transaction, { tripId }));
  await sendBy('Email');
  expect(isChangedSinceSent(await readSheet())).toBe(true);
});
