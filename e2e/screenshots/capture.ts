import { expect, type Page } from '@playwright/test';

const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'small', colorScheme: 'light', width: 320, height: 568 },
  { name: 'tablet', colorScheme: 'light', width: 1180, height: 820 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
] as const;

/** Writes screenshots/<name>.<variant>.png of the current state, in every variant. */
export async function captureScreen(page: Page, name: string) {
  for (const { name: variant, colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    // Lists measure their rows again after a resize.
    await page.waitForTimeout(250);
    await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
  }
  await expect(page.getByText('Something went wrong')).toBeHidden();
}
