import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, fontScale: 1 },
  { name: 'small', colorScheme: 'light', width: 320, height: 568, fontScale: 1 },
  { name: 'tablet', colorScheme: 'light', width: 1180, height: 820, fontScale: 1 },
  { name: 'large', colorScheme: 'light', width: 390, height: 844, fontScale: 2 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844, fontScale: 1 },
] as const;

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These two are about the Tab key in a browser. A phone's screen reader honours aria-hidden.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .exclude('iframe')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Unlike scrollIntoView, it leaves the page itself, and so the header, in place. */
function scrollToElement(element: Element) {
  let container = element.parentElement;
  while (container && getComputedStyle(container).overflowY !== 'auto') {
    container = container.parentElement;
  }
  if (!container) return;
  const offset = element.getBoundingClientRect().top - container.getBoundingClientRect().top;
  container.scrollTop += offset - 24;
}

type CaptureOptions = {
  /** The state shows the spinner, which is otherwise waited out. */
  isLoading?: boolean;
  /** Brought to the top in each variant, for the lower part of a long screen. */
  scrollTo?: Locator;
};

/** Writes screenshots/<name>.<variant>.png in every variant, and checks the accessibility. */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  const { isLoading, scrollTo } = options;
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  for (const { name: variant, colorScheme, width, height, fontScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.evaluate((scale) => preview.setFontScale(scale), fontScale);
    // Lists measure their rows again after a resize.
    await page.waitForTimeout(250);
    await scrollTo?.evaluate(scrollToElement);
    await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
  }
  expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
}
