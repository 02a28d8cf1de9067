import type { StoragePath } from './file-storage';

export type PickedDocument = {
  /** Null when the provider of the document does not report a size. */
  byteCount: number | null;
  /** True when the picker has already made the copy, so that copyTo needs no space. */
  isCachedCopy?: boolean;
  /** Stores a copy at path and leaves the pilot's own file as it is. Call it at most once. */
  copyTo(path: StoragePath): Promise<void>;
};

export type DocumentPickerService = {
  /** Resolves null when the pilot cancels. */
  pickDocument(): Promise<PickedDocument | null>;
};
