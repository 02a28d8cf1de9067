import { formatUtcDateTime, type Instant } from './dates';

export const CRASH_ENTRY_LIMIT = 50;
const FRAME_LIMIT = 15;

/** An error without its message, which can quote a name, an amount or any other typed text. */
export type CrashEntry = {
  occurredAt: Instant;
  appVersion: string;
  /** The error's class, and its code if a native module set one. */
  errorType: string;
  /** Each is "function@line:column", which metro-symbolicate accepts. */
  frames: string[];
};

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,40}(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^E(RR)?_[A-Z_]{1,60}$/;
const FRAME_PATTERN = /^\s+at (?:async |new )?([\w$.<>?]{1,80}) \(.*:(\d+:\d+)\)$/;

function getErrorType(error: Error): string {
  const name = ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  const code = 'code' in error ? String(error.code) : '';
  return ERROR_CODE_PATTERN.test(code) ? `${name} ${code}` : name;
}

function parseFrames({ stack = '', message }: Error): string[] {
  // The stack begins with message, whose own lines could match FRAME_PATTERN.
  const lines = stack.split('\n').slice(message.split('\n').length);
  const matches = lines.map((line) => FRAME_PATTERN.exec(line)).filter((match) => match !== null);
  return matches.slice(0, FRAME_LIMIT).map(([, name, position]) => `${name}@${position}`);
}

export function createCrashEntry(
  error: unknown,
  occurredAt: Instant,
  appVersion: string,
): CrashEntry {
  if (!(error instanceof Error)) return { occurredAt, appVersion, errorType: 'Error', frames: [] };
  return { occurredAt, appVersion, errorType: getErrorType(error), frames: parseFrames(error) };
}

export function formatCrashLog(entries: CrashEntry[]): string {
  return entries
    .map(({ occurredAt, appVersion, errorType, frames }) => {
      const heading = `${formatUtcDateTime(occurredAt)}, Tailsheet ${appVersion}`;
      return `${[heading, errorType, ...frames].join('\n')}\n`;
    })
    .join('\n');
}
