import { type Attachment, getAttachmentName, type MessagingService } from '@/services/messaging';
import type { Printer } from '@/services/printer';
import type { Services } from '@/services/services';
import type { ReactNode } from 'react';
import type { FakeFileStorage } from '../fakes/FakeFileStorage';
import { BrowserComposer, type ComposerContent, presentComposer } from './BrowserComposer';
import { BrowserReportPreview } from './BrowserReportPreview';

/** Reports results as an iPhone does: the composers know, and the share sheet does not. */
function createBrowserMessaging(storage: FakeFileStorage): MessagingService {
  async function composeMessage(
    content: Omit<ComposerContent, 'attachments'>,
    files: Attachment[],
  ) {
    const attachments = files.map((file) => ({
      name: getAttachmentName(file),
      uri: storage.getUri(file.path),
    }));
    return (await presentComposer({ ...content, attachments })) ? 'sent' : 'cancelled';
  }
  return {
    canSendEmail: async () => true,
    canSendText: async () => true,
    maxTextFileCount: Infinity,
    composeEmail: ({ subject, body, files }) =>
      composeMessage({ title: 'New e-mail', subject, body }, files),
    composeText: ({ subject, files }) =>
      composeMessage({ title: 'New text', body: subject }, files),
    shareFile: async (file) => {
      await composeMessage({ title: 'Share sheet' }, [file]);
    },
  };
}

/** Prints through the dev server, since a page cannot write a PDF. See print-middleware.js. */
function createBrowserPrinter(storage: FakeFileStorage): Printer {
  return {
    needsCssMargins: true,
    printToFile: async (html, { width, height }) => {
      const response = await fetch(`/print-pdf?width=${width}&height=${height}`, {
        method: 'POST',
        body: html,
      });
      if (response.headers.get('Content-Type') !== 'application/pdf') {
        throw new Error(`/print-pdf returned ${response.status}: ${await response.text()}`);
      }
      return URL.createObjectURL(await response.blob());
    },
    previewPdf: async (path) => {
      window.open(storage.getUri(path));
    },
  };
}

export function createBrowserReportServices(
  files: FakeFileStorage,
): Pick<Services, 'printer' | 'messaging' | 'ReportPreview'> & { systemScreens: ReactNode } {
  return {
    printer: createBrowserPrinter(files),
    messaging: createBrowserMessaging(files),
    ReportPreview: BrowserReportPreview,
    systemScreens: <BrowserComposer />,
  };
}
