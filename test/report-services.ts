import { createElement } from 'react';
import type { ShareChannel } from '@/domain/share-event';
import type { StoragePath } from '@/services/file-storage';
import {
  type Attachment,
  getAttachmentName,
  type Message,
  type MessagingService,
  type SendOutcome,
} from '@/services/messaging';
import type { PageLayout, Printer } from '@/services/printer';
import type { ReportPreviewProps } from '@/services/report-preview';
import type { FakeFileStorage } from '../dev/fakes/FakeFileStorage';

type TestPlatform = 'ios' | 'android';

/** What the pilot does in a composer. With "stay", it never closes. */
type ComposerResponse = 'send' | 'cancel' | 'stay' | 'fail';

type OpenedMessage = {
  channel: ShareChannel;
  subject: string;
  body: string;
  /** The text of a PDF is the HTML that it was printed from. */
  files: (Attachment & { name: string; text: string })[];
};

class FakeMessaging implements MessagingService {
  /** Every composer and share sheet that was opened, in order. */
  readonly messages: OpenedMessage[] = [];
  /** One entry is consumed per composer or share sheet. The default is "send". */
  responses: ComposerResponse[] = [];
  hasMailAccount = true;
  hasTextService = true;
  readonly maxTextFileCount: number;

  constructor(
    private readonly files: FakeFileStorage,
    private readonly platform: TestPlatform,
  ) {
    this.maxTextFileCount = platform === 'android' ? 1 : Infinity;
  }

  async canSendEmail() {
    return this.hasMailAccount;
  }

  async canSendText() {
    return this.hasTextService;
  }

  async composeEmail(message: Message) {
    if (!this.hasMailAccount) throw new Error('Mail services are not available');
    return this.openComposer('Email', message);
  }

  async composeText(message: Message) {
    if (!this.hasTextService) throw new Error('SMS service is not available');
    const files = message.files.slice(0, this.maxTextFileCount);
    return this.openComposer('Text', { ...message, files });
  }

  async shareFile(file: Attachment) {
    await this.openComposer('Share', { subject: '', body: '', files: [file] });
  }

  private async openComposer(channel: ShareChannel, message: Message): Promise<SendOutcome> {
    const files = await Promise.all(
      message.files.map(async ({ path, mimeType }) => ({
        path,
        mimeType,
        name: getAttachmentName({ path, mimeType }),
        text: Buffer.from(this.files.readBytes(path)).toString(),
      })),
    );
    this.messages.push({ channel, subject: message.subject, body: message.body, files });
    const response = this.responses.shift() ?? 'send';
    if (response === 'stay') return new Promise(() => undefined);
    if (response === 'fail') throw new Error('The composer failed');
    if (this.platform === 'android') return 'unconfirmed';
    return response === 'send' ? 'sent' : 'cancelled';
  }
}

/** Writes the HTML itself as the PDF, so that tests can read what was printed. */
class FakePrinter implements Printer {
  readonly jobs: { html: string; page: PageLayout }[] = [];
  readonly previewedPaths: StoragePath[] = [];
  /** One entry is consumed per job. The default is "print". */
  responses: ('print' | 'hang' | 'fail')[] = [];

  constructor(
    private readonly files: FakeFileStorage,
    readonly needsCssMargins: boolean,
  ) {}

  async printToFile(html: string, page: PageLayout): Promise<string> {
    const path = `cache/Print/${this.jobs.push({ html, page })}.pdf`;
    const response = this.responses.shift() ?? 'print';
    if (response === 'hang') return new Promise(() => undefined);
    if (response === 'fail') throw new Error('The PDF was not rendered');
    await this.files.writeText(path, html);
    return this.files.getUri(path);
  }

  async previewPdf(path: StoragePath) {
    this.previewedPaths.push(path);
  }
}

function TestReportPreview(props: ReportPreviewProps) {
  return createElement('ReportPreview', { ...props, testID: 'report-preview' });
}

export function createTestReportServices(files: FakeFileStorage, platform: TestPlatform) {
  return {
    printer: new FakePrinter(files, platform === 'android'),
    messaging: new FakeMessaging(files, platform),
    ReportPreview: TestReportPreview,
  };
}
