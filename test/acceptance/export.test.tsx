import { screen } from '@testing-library/react-native';
import { answerOnAndroid, renderExportScreen } from '../export-actions';
import { getReportText, listReportImages } from '../report-fixtures';
import { pressButton, pressRadio } from '../user-actions';

async function sendPdfByEmail() {
  const app = await renderExportScreen();
  await pressRadio('PDF');
  await pressButton('Send by e-mail');
  await answerOnAndroid('Yes');
  await screen.findByText('Sent the PDF.');
  return app;
}

test('AC-7 the mail composer opens with a PDF of the legs and totals', async () => {
  const { messages } = await sendPdfByEmail();

  expect(messages).toMatchObject([
    { channel: 'Email', files: [{ name: 'N482TS-2027-001-trip-sheet.pdf' }] },
  ]);
  expect(getReportText(messages[0]?.files[0]?.text)).toMatch(
    /1 Jan 8 KTEB KASE .* 2 Jan 9 KASE KVNY .* Total 3\.0 3\.6 .* Total 1,731\.20 USD/,
  );
});

test('AC-7 the PDF has both receipt images', async () => {
  const { messages } = await sendPdfByEmail();

  expect(listReportImages(messages[0]?.files[0]?.text)).toEqual(['fuel receipt', 'hotel receipt']);
});

test('AC-7 a ShareEvent is saved and the status becomes Sent', async () => {
  const { readSheet } = await sendPdfByEmail();

  expect(await readSheet()).toMatchObject({
    status: 'Sent',
    shareEvents: [{ format: 'PDF', channel: 'Email' }],
  });
});

test('AC-8 the share target gets a CSV with one row per leg and per expense', async () => {
  const { messages } = await renderExportScreen();
  await pressRadio('Spreadsheet');
  await pressButton('Share');
  await screen.findByText('Did you send it?');

  expect(messages).toMatchObject([
    { channel: 'Share', files: [{ name: 'N482TS-2027-001-trip-sheet.csv', mimeType: 'text/csv' }] },
  ]);
  const rows = messages[0]?.files[0]?.text.trim().split('\r\n');
  expect(rows?.map((row) => row.split(',')[0])).toEqual([
    'Record type',
    'Leg',
    'Leg',
    'Expense',
    'Expense',
  ]);
});
