/** A request that breaks a product rule. Its message is written for the pilot and is shown as is. */
export class RuleError extends Error {
  override name = 'RuleError';
}

/** Returns the pilot-facing cause of error, or fallback when error has only a technical message. */
export function describeError(error: unknown, fallback: string): string {
  if (error instanceof RuleError) return error.message;
  const isStorageFull = /disk is full|SQLITE_FULL|ENOSPC|enough space/i.test(String(error));
  return isStorageFull ? 'This device is out of storage. Free some space and try again.' : fallback;
}
