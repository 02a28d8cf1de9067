import { expect, type Page, test } from '@playwright/test';
import {
  addExpense,
  addLeg,
  closeTrip,
  fillFields,
  searchPicker,
  startFirstTrip,
} from './pilot-actions';
import { pressButton } from './preview';
import { readSentPdf } from './sent-pdf';

const FIRST_LEG = { From: 'kteb', To: 'KASE', Out: '1305', Off: '1318', On: '17:42', In: '1749Z' };

async function sendReport(page: Page) {
  await pressButton(page, 'Send report');
  const pdf = await readSentPdf(page);
  await pressButton(page, 'Send');
  return pdf;
}

test('a two-leg jet trip goes from first launch to a sent report', async ({ page, baseURL }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await startFirstTrip(page, { registration: 'n482ts', hours: '4,210.6', cycles: '2874' });
  await pressButton(page, /^PIC: /);
  await searchPicker(page, 'Sam Okafor');
  await pressButton(page, /Add “Sam Okafor”/);
  await addLeg(page, FIRST_LEG);
  await addLeg(page, { To: 'KVNY', Out: '1910', Off: '1921', On: '2103', In: '2108' });
  await addExpense(page, { amount: '1,486.20', type: 'Fuel', receipt: 'fuel' });
  await addExpense(page, { amount: '245', type: 'Handling', receipt: 'handling' });
  await closeTrip(page);
  const pdf = await sendReport(page);

  await test.step('the PDF has the legs, the totals and both receipts', () => {
    expect(pdf.text).toContain('KTEB KASE 13:05 13:18 17:42 17:49 4.4 4.7');
    expect(pdf.text).toContain('KASE KVNY 19:10 19:21 21:03 21:08 1.7 2.0');
    expect(pdf.text).toContain('Airframe 4,210.6 6.1 4,216.7 2,874 2 2,876');
    expect(pdf.text).toContain('1,731.20 USD');
    expect(pdf.imageCount).toBe(2);
  });

  await test.step('the trip is Sent', async () => {
    await expect(
      page.getByText('Sent', { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
  });

  await test.step('the next trip begins where this one ended', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'New trip');
    await expect(page.getByText('4,216.7').filter({ visible: true }).first()).toBeVisible();
  });

  await test.step('no request left the preview server', () => {
    const networkUrls = requestedUrls.filter((url) => /^https?:/.test(url));
    expect(networkUrls.filter((url) => !url.startsWith(`${baseURL}/`))).toEqual([]);
  });
});

test('a five-day trip reports three currencies, a squawk and a late receipt', async ({ page }) => {
  await startFirstTrip(page, { registration: 'N482TS', hours: '1200', cycles: '900' });
  await addLeg(
    page,
    { From: 'KTEB', To: 'LFPB', Out: '0200', Off: '0212', On: '0900', In: '0910' },
    '2027-01-03',
  );
  await addLeg(
    page,
    { To: 'RJTT', Out: '0800', Off: '0815', On: '2015', In: '2030' },
    '2027-01-07',
  );
  await addExpense(page, { amount: '612.10', type: 'Hotel', paidWith: 'Personal card' });
  await addExpense(page, { amount: '86,00', type: 'Catering', currency: 'EUR' });
  await pressButton(page, /Squawks/);
  await pressButton(page, 'Add squawk');
  await fillFields(page, { System: 'Lights', Description: 'Left taxi light inoperative.' });
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await closeTrip(page);
  await sendReport(page);
  await addExpense(page, { amount: '1500', type: 'Meals', currency: 'JPY', receipt: 'taxi' });
  await expect(page.getByText(/Changed since sent/).filter({ visible: true })).toBeVisible();
  const pdf = await sendReport(page);

  expect(pdf.text).toContain('Jan 3 – 7, 2027');
  expect(pdf.text).toContain('Left taxi light inoperative.');
  for (const total of ['612.10 USD', '86.00 EUR', '1,500 JPY']) expect(pdf.text).toContain(total);
});

test('a turboprop trip begins at the totals that another crew left', async ({ page }) => {
  await startFirstTrip(page, {
    registration: 'N19KA',
    hours: '2871.4',
    cycles: '2410',
    isTurboprop: true,
  });
  await pressButton(page, /Begin values/);
  await fillFields(page, { 'Airframe hours': '2883.7', 'Airframe cycles': '2418' });
  await pressButton(page, 'Same difference for each engine');
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: /Overridden: \+12\.3 h/ })).toBeVisible();
  await addLeg(page, FIRST_LEG);
  await closeTrip(page);
  const pdf = await sendReport(page);

  expect(pdf.text).toContain('Engine 2 2,883.7 4.4 2,888.1 2,418 1 2,419');
});
