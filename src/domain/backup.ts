import { type InferType, number, object, string } from 'yup';
import type { CalendarDate } from './dates';
import { RuleError } from './rule-error';
import { formatCount } from './text';

/** What a data set holds, as the pilot compares it before a restore. */
export type DataSetSummary = {
  tripCount: number;
  expenseCount: number;
  photoCount: number;
  aircraftCount: number;
  lastFlightDate: CalendarDate | null;
};

export const BACKUP_FORMAT = 'tailsheet-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_FILE_NAME = 'manifest.json';
export const DATABASE_FILE_NAME = 'records.db';

/** Photos are packed in inner archives of this many, so that no list in memory is longer. */
export const PHOTOS_PER_BATCH = 250;

export const BACKUP_LIMITS = {
  photoCount: 250_000,
  photoByteCount: 20e6,
  databaseByteCount: 2e9,
  manifestByteCount: 10_000,
};

/** The fields that every format version has, and that tell whether this app can read the rest. */
const versionSchema = object({
  format: string().oneOf([BACKUP_FORMAT]).required(),
  formatVersion: number().integer().min(1).required(),
  schemaVersion: number().integer().min(1).required(),
}).strict();

const manifestSchema = versionSchema.shape({
  appVersion: string().defined(),
  createdAt: number().integer().min(0).max(Date.UTC(9999, 0)).required(),
  photoCount: number().integer().min(0).required(),
  /** Photos that had a row and no file on the exporting device. */
  missingPhotoCount: number().integer().min(0).required(),
});

export type BackupManifest = InferType<typeof manifestSchema>;

export function formatByteCount(byteCount: number): string {
  const megabyteCount = Math.ceil(byteCount / 1e6);
  return megabyteCount < 1000 ? `${megabyteCount} MB` : `${Math.ceil(byteCount / 1e8) / 10} GB`;
}

const PROBLEM_MESSAGES = {
  truncated:
    'This file is incomplete. Its download or copy may have stopped early. Get the file again, then retry.',
  corrupt: "This backup is damaged and can't be trusted. Try another copy or an earlier backup.",
  foreign:
    "This file isn't a Tailsheet backup. Look for a file named like Tailsheet-backup-2027-01-08.zip.",
  newer: 'This backup was made by a newer version of Tailsheet. Update the app, then retry.',
  unexpectedEntry:
    "This backup holds files that Tailsheet didn't put there. Use the original backup file.",
  tooLarge: `This is more than a backup can hold: ${formatCount(BACKUP_LIMITS.photoCount, 'photo')} of up to ${formatByteCount(BACKUP_LIMITS.photoByteCount)} each, and ${formatByteCount(BACKUP_LIMITS.databaseByteCount)} of records.`,
  noSpace: 'This device is out of storage.',
  unverified: "The new backup didn't pass its check, so it was discarded. Try again.",
};

type BackupProblem = keyof typeof PROBLEM_MESSAGES;

/** A backup or restore that was refused. No record has changed. */
export class BackupError extends RuleError {
  override name = 'BackupError';

  constructor(
    readonly problem: BackupProblem,
    advice?: string,
  ) {
    super([PROBLEM_MESSAGES[problem], advice].filter(Boolean).join(' '));
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Throws BackupError unless text is a manifest that an app with schemaVersion can restore. */
export function parseManifest(text: string, schemaVersion: number): BackupManifest {
  const manifest = parseJson(text);
  if (!versionSchema.isValidSync(manifest)) {
    throw new BackupError(text.includes(BACKUP_FORMAT) ? 'corrupt' : 'foreign');
  }
  if (manifest.formatVersion > BACKUP_FORMAT_VERSION || manifest.schemaVersion > schemaVersion) {
    throw new BackupError('newer');
  }
  if (!manifestSchema.isValidSync(manifest)) throw new BackupError('corrupt');
  if (manifest.photoCount > BACKUP_LIMITS.photoCount) throw new BackupError('tooLarge');
  return manifest;
}

/** Gives "photos-0001.zip" for batchIndex 0. */
export function getBatchFileName(batchIndex: number): string {
  return `photos-${String(batchIndex + 1).padStart(4, '0')}.zip`;
}

export function isBatchFileName(name: string): boolean {
  return /^photos-\d{4}\.zip$/.test(name);
}

export function isPhotoFileName(name: string): boolean {
  return /^[a-z0-9-]{1,64}(\.thumbnail)?\.jpg$/i.test(name);
}
