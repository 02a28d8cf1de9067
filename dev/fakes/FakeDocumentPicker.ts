import type { DocumentPickerService, PickedDocument } from '@/services/document-picker';
import type { FakeFileStorage, FileBytes } from './FakeFileStorage';

export function createPickedDocument(files: FakeFileStorage, bytes: FileBytes): PickedDocument {
  return { byteCount: bytes.length, copyTo: (path) => files.writeBytes(path, bytes) };
}

export class FakeDocumentPicker implements DocumentPickerService {
  /** The contents of the file that the pilot picks. Null cancels the picker. */
  documentBytes: FileBytes | null = null;

  constructor(private readonly files: FakeFileStorage) {}

  async pickDocument(): Promise<PickedDocument | null> {
    return this.documentBytes && createPickedDocument(this.files, this.documentBytes);
  }
}
