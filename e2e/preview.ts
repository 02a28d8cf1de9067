import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { Transaction } from '@/database/database';
import type { PreviewControls } from '../dev/browser/preview-controls';
import type { TestRoute } from '../test/render-app';

/** The sample trip is airborne at this instant. Time runs on from it. */
const PREVIEW_NOW = '2027-01-09T00:02:00Z';

const INTER_FONT = readFileSync(
  require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
).toString('base64');

/** Inter takes the place of the system font, so that text has the same size on every machine. */
const FONT_CSS = `@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url(data:font/woff2;base64,${INTER_FONT});
}`;

/** Opens the browser preview on a fresh install of the sample or the empty data set. */
export async function openPreview(page: Page, dataSet: 'sample' | 'empty' = 'sample') {
  await page.clock.setSystemTime(PREVIEW_NOW);
  // Without Metro's sockets, a file that changes cannot reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.addInitScript((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets = [sheet];
  }, FONT_CSS);
  await page.goto(`/?data=${dataSet}`);
  await waitForApp(page);
}

async function waitForApp(page: Page) {
  await page.getByRole('heading').first().waitFor({ timeout: 150_000 });
}

export async function reloadPreview(page: Page) {
  await page.reload();
  await waitForApp(page);
}

/**
 * Runs write in the page, in one transaction; it can use no variable of the test.
 * The app shows the records after openScreen or reloadPreview.
 */
export function writeRecords<Result>(
  page: Page,
  write: (transaction: Transaction, fixtures: PreviewControls['fixtures']) => Promise<Result>,
) {
  return page.evaluate<Result>(`preview.openContext().then(({ database }) =>
    database.write((transaction) => (${write})(transaction, preview.fixtures)))`);
}

/** Reloads the app with routes open above the tabs. */
export async function openScreen(page: Page, routes: TestRoute[]) {
  await page.evaluate(
    async (state) => preview.saveNavigationState(await preview.openContext(), state),
    { routes: [{ name: 'Tabs' }, ...routes] },
  );
  await reloadPreview(page);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function pressRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Replaces a field's text and leaves the field. */
export async function fillField(page: Page, label: string, text: string) {
  await getField(page, label).fill(text);
  await getField(page, label).blur();
}
