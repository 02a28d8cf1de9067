import { readFile } from 'node:fs/promises';
import { type Page, test } from '@playwright/test';
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { pressButton } from './preview';

/** Opens the mail composer and reads its PDF, which stays in the test's output directory. */
export async function readSentPdf(page: Page) {
  await pressButton(page, 'Send by e-mail');
  const saveLink = page.getByRole('link', { name: /^Save .*\.pdf$/ });
  await saveLink.waitFor({ timeout: 180_000 });
  const [download] = await Promise.all([page.waitForEvent('download'), saveLink.click()]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);

  const pdf = await getDocumentProxy(new Uint8Array(await readFile(path)));
  const { OPS } = await getResolvedPDFJS();
  let imageCount = 0;
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { fnArray } = await (await pdf.getPage(number)).getOperatorList();
    imageCount += fnArray.filter((operator) => operator === OPS.paintImageXObject).length;
  }
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  const size = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  return { pageTexts, text: pageTexts.join(' '), imageCount, size };
}
