import { fireEvent, screen } from '@testing-library/react-native';
import { saveDraft } from '@/database/form-drafts';
import { answerOnAndroid, renderExportScreen } from '../../../../test/export-actions';
import { settleApp } from '../../../../test/render-app';
import { listReportImages } from '../../../../test/report-fixtures';
import { pressButton, setSwitch } from '../../../../test/user-actions';

test.each(['Send by e-mail', 'Send by text'])('cancelling %s records nothing', async (label) => {
  const { services, messages, readSheet } = await renderExportScreen();
  services.messaging.responses = ['cancel'];

  await pressButton(label);
  await answerOnAndroid('No');

  expect(messages).toHaveLength(1);
  expect(await readSheet()).toMatchObject({ status: 'Closed', shareEvents: [] });
});

test('Both by text delivers both files', async () => {
  const { messages } = await renderExportScreen();

  await pressButton('Send by text');
  await answerOnAndroid('Yes');
  await answerOnAndroid('Yes');
  await screen.findByText('Sent the PDF and the spreadsheet.');

  expect(messages.flatMap(({ files }) => files.map(({ name }) => name))).toEqual([
    'N482TS-2027-001-trip-sheet.pdf',
    'N482TS-2027-001-trip-sheet.csv',
  ]);
});

test('says which file was left out when only the first is shared', async () => {
  await renderExportScreen();

  await pressButton('Share');
  await pressButton('Yes');
  await pressButton('No');

  expect(await screen.findByText('Sent the PDF, but not the spreadsheet.')).toBeOnTheScreen();
});

test('a double tap opens one composer', async () => {
  const { messages } = await renderExportScreen();
  const button = screen.getByRole('button', { name: 'Send by e-mail' });

  fireEvent.press(button);
  fireEvent.press(button);
  await answerOnAndroid('Yes');
  await screen.findByText('Sent the PDF and the spreadsheet.');

  expect(messages).toHaveLength(1);
});

test('offers the share sheet when there is no mail account', async () => {
  const { services, messages } = await renderExportScreen();
  services.messaging.hasMailAccount = false;

  await pressButton('Send by e-mail');
  await pressButton('Share instead');

  expect(messages).toMatchObject([{ channel: 'Share' }]);
});

test('asks "Did you send it?" after a restart during the composer', async () => {
  const { services, restart, readSheet } = await renderExportScreen();
  services.messaging.responses = ['stay'];
  await pressButton('Send by e-mail');

  await restart();
  await pressButton('Yes');

  expect((await readSheet()).status).toBe('Sent');
});

test('the PDF that is sent follows the switches', async () => {
  const { messages } = await renderExportScreen();

  await setSwitch('Receipt images', false);
  await setSwitch('Trend section', true);
  await pressButton('Send by e-mail');

  expect(listReportImages(messages[0]?.files[0]?.text)).toEqual([]);
  expect(messages[0]?.files[0]?.text).toContain('Engine trend');
});

test('Preview PDF opens the file without printing it again', async () => {
  const { printer } = (await renderExportScreen()).services;

  await pressButton('Preview PDF');

  expect(printer.previewedPaths).toEqual([expect.stringMatching(/trip-sheet\.pdf$/)]);
  expect(printer.jobs).toHaveLength(1);
});

test('makes the PDF again when the system has emptied the cache', async () => {
  const { services, messages } = await renderExportScreen();
  await services.files.deleteDirectory('cache');

  await pressButton('Send by e-mail');

  expect(messages[0]?.files).toHaveLength(2);
});

test('a failed PDF can be retried', async () => {
  await renderExportScreen({ configure: ({ printer }) => printer.responses.push('fail') });
  await screen.findByText("Couldn't make the PDF");

  await pressButton('Try again');

  expect(await screen.findByText(/^\d+ KB/)).toBeOnTheScreen();
});

test('a failed composer can be retried', async () => {
  const { services, messages } = await renderExportScreen();
  services.messaging.responses = ['fail'];

  await pressButton('Send by e-mail');
  await pressButton('Retry');
  await settleApp();

  expect(messages).toHaveLength(2);
});

test("names the trip's unfinished entries", async () => {
  await renderExportScreen({
    prepare: ({ database }, parentId) =>
      database.write((transaction) =>
        saveDraft(transaction, { kind: 'expense', recordId: 'taxi', parentId, title: 'Taxi' }, {}),
      ),
  });

  expect(await screen.findByRole('button', { name: 'Taxi, unfinished' })).toBeOnTheScreen();
});
