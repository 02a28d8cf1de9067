import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './preview';

/** Exports from the Backup screen, and saves the file from the preview's share sheet. */
export async function downloadBackup(page: Page) {
  await pressButton(page, 'Export backup');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: /^Save Tailsheet-backup/ }).click();
  const bytes = await readFile(await (await download).path());
  await pressButton(page, 'Send');
  await page.getByText(/Backup made ·/).waitFor();
  return bytes;
}

/** Picks bytes as the file to restore on the Backup screen. */
export async function chooseBackupFile(page: Page, bytes: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose backup file|See what the file holds/);
  await (
    await chooser
  ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: bytes });
}
