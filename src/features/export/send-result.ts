import type { OutgoingFile } from '@/operations/outgoing';
import type { SendResult } from '@/operations/send-outgoing';
import { showToast } from '@/providers/toast';

const FILE_DESCRIPTIONS: Record<string, string> = {
  'application/pdf': 'the PDF',
  'text/csv': 'the spreadsheet',
};

/** Gives "the PDF and the spreadsheet". */
export function describeFiles(files: OutgoingFile[]): string {
  return files.map(({ mimeType }) => FILE_DESCRIPTIONS[mimeType] ?? 'the file').join(' and ');
}

/** Says what was sent, and what was left out. A send that was cancelled outright shows nothing. */
export function showSendResult(result: SendResult | null): void {
  if (!result || result.sentFiles.length === 0) return;
  const sentText = `Sent ${describeFiles(result.sentFiles)}`;
  if (result.unsentFiles.length === 0) {
    showToast({ message: `${sentText}.`, tone: 'success' });
  } else {
    const message = `${sentText}, but not ${describeFiles(result.unsentFiles)}.`;
    showToast({ message, tone: 'danger' });
  }
}
