import { getSettings } from '@/database/settings';
import {
  CRASH_ENTRY_LIMIT,
  type CrashEntry,
  createCrashEntry,
  formatCrashLog,
} from '@/domain/crash-entry';
import { RuleError } from '@/domain/rule-error';
import type { Services } from '@/services/services';
import type { AppContext } from './app-context';
import { createExportPath } from './export-files';
import type { Outgoing } from './outgoing';

/** A file, not a table, so that a failed database write can be logged. */
const CRASH_LOG_PATH = 'documents/crash-log.json';

/** Serializes the appends, each of which reads and rewrites the file. */
let appendQueue = Promise.resolve();

/** Returns the newest entry first. */
export async function readCrashLog({ files }: Services): Promise<CrashEntry[]> {
  if ((await files.getByteCount(CRASH_LOG_PATH)) === null) return [];
  const text = await files.readText(CRASH_LOG_PATH);
  try {
    return JSON.parse(text) as CrashEntry[];
  } catch {
    // A crash during a write truncates the file.
    return [];
  }
}

async function appendError(services: Services, error: unknown): Promise<void> {
  const entry = createCrashEntry(error, services.getNow(), services.appVersion);
  const entries = [entry, ...(await readCrashLog(services))].slice(0, CRASH_ENTRY_LIMIT);
  await services.files.writeText(CRASH_LOG_PATH, JSON.stringify(entries));
}

/** Appends error to the local log if crash reports are on. Never rejects. */
export async function recordError(context: AppContext, error: unknown): Promise<void> {
  if (error instanceof RuleError) return;
  const settings = await context.database.read(getSettings).catch(() => null);
  if (!settings?.isCrashLogEnabled) return;
  appendQueue = appendQueue.then(() => appendError(context.services, error)).catch(() => undefined);
  await appendQueue;
}

export function clearCrashLog({ files }: Services): Promise<void> {
  return files.deleteFile(CRASH_LOG_PATH);
}

export async function createCrashLogOutgoing(services: Services): Promise<Outgoing> {
  const path = createExportPath(services, ['Tailsheet crash log'], 'txt');
  await services.files.writeText(path, formatCrashLog(await readCrashLog(services)));
  return {
    subject: 'Tailsheet crash log',
    body: `Crash log from Tailsheet ${services.appVersion}. It holds no trip data.`,
    files: [{ path, mimeType: 'text/plain' }],
    records: [],
  };
}
