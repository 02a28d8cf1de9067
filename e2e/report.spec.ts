import { expect, type Page, test } from '@playwright/test';
import { openPreview, openScreen } from './preview';
import { closeSampleTrip, insertLongTrip, insertShortTrip } from './report-trips';
import { readSentPdf } from './sent-pdf';

const LETTER_SIZE = [612, 792];
const A4_SIZE = [595, 842];

function openExport(page: Page, tripId: string) {
  return openScreen(page, [{ name: 'Export', params: { tripId } }]);
}

test('a 1-leg trip prints as one Letter page and one page with its receipt', async ({ page }) => {
  await openPreview(page);
  await openExport(page, await insertShortTrip(page));

  const { pageTexts, imageCount, size } = await readSentPdf(page);

  expect(size).toEqual(LETTER_SIZE);
  expect(pageTexts).toHaveLength(2);
  expect(pageTexts[0]).toContain('1 Jan 8 KTEB KASE 13:50 14:00 15:30 15:38 1.5 1.8');
  expect(pageTexts[0]).toContain('Inés Carreño');
  expect(pageTexts[0]).toContain('<b>Jet & Co</b>');
  expect(pageTexts[1]).toContain('R1 · Fuel 1,486.20 USD');
  expect(imageCount).toBe(1);
});

test('a 30-leg trip with 100 receipts prints in full from under 16 MB of HTML', async ({
  page,
}) => {
  test.slow();
  await openPreview(page);
  await openExport(page, await insertLongTrip(page));
  await page.evaluate(() => {
    const { printer } = preview.services;
    const { printToFile } = printer;
    printer.printToFile = (html, layout) => {
      document.body.dataset.printedByteCount = String(new Blob([html]).size);
      return printToFile(html, layout);
    };
  });
  await page.getByRole('switch', { name: 'Trend section' }).click();

  const { pageTexts, text, imageCount } = await readSentPdf(page);

  const byteCount = Number(await page.getAttribute('body', 'data-printed-byte-count'));
  expect(byteCount).toBeGreaterThan(10_000_000);
  expect(byteCount).toBeLessThan(16_000_000);
  expect(imageCount).toBe(101);
  expect(text).toContain('30 Dec 30 PANC KMMU');
  expect(text).toContain('End of remarks.');
  // Text extraction may return a Kangxi radical for a kanji with the same glyph.
  expect(text.normalize('NFKC')).toContain('羽田');
  expect(text).toContain('Chez Inés');
  expect(text).toContain('4,197,530.52 USD 4,950,000 JPY 2,838.00 EUR');
  expect(text).toContain('R100 · Handling');
  const blankPageTexts = pageTexts.filter((pageText) => !/Dec|Leg|Totals|Squawk/.test(pageText));
  expect(blankPageTexts).toEqual([]);
});

test('a 3-leg trip with a squawk, a checklist and 4 expenses fits on one page', async ({
  page,
}) => {
  await openPreview(page);
  await openExport(page, await closeSampleTrip(page));

  const { pageTexts } = await readSentPdf(page);

  expect(pageTexts[0]).toContain('Trip 2027-003 · Receipts follow');
});

test.describe('in the United Kingdom', () => {
  test.use({ locale: 'en-GB' });

  test('the report prints on A4', async ({ page }) => {
    await openPreview(page);
    await openExport(page, await closeSampleTrip(page));

    expect((await readSentPdf(page)).size).toEqual(A4_SIZE);
  });
});
