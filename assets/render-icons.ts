// Renders the PNG files of this directory from mark.svg: npx tsx assets/render-icons.ts
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';

const SIZE = 1024;
const GRADIENT = 'linear-gradient(160deg, #4678F5, #2146B8)';

const IMAGES = [
  { name: 'icon', style: `background: ${GRADIENT}`, markScale: 1 },
  // Android masks the layers, and guarantees only a central circle of 61 % of their width.
  { name: 'adaptive-icon', style: '', markScale: 0.66 },
  { name: 'adaptive-icon-background', style: `background: ${GRADIENT}`, markScale: 0 },
  // Android 12 and later clip the splash icon to a circle.
  { name: 'splash-icon', style: `background: ${GRADIENT}; border-radius: 50%`, markScale: 0.84 },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync(join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { name, style, markScale } of IMAGES) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block; scale: ${markScale} }</style>
      <div style="${style}">${mark}</div>`);
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({
      path: join(__dirname, `${name}.png`),
      omitBackground: name !== 'icon',
    });
  }
  await browser.close();
}

void renderIcons();
