import { readFile } from 'node:fs/promises';
import { type Page, test } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { pressButton } from './preview';

/** Opens the mail composer and reads its PDF, which stays in the test's output directory. */
export async function readSentPdf(page: Page) {
  await pressButton(page, 'Send by e-mail');
  const saveLink = page.getByRole('link', { name: /^Save .*\.pdf$/ });
  await saveLink.waitFor({ timeout: 180_000 });
  const [download] = await Promise.all([page.waitForEvent('download'), saveLink.click()]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);

  const bytes = await readFile(path);
  // Chromium stores each distinct JPEG once, under this filter name.
  const imageCount = bytes.toString('latin1').split('/DCTDecode').length - 1;
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  const size = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  return { pageTexts, text: pageTexts.join(' '), imageCount, size };
}
