// NOT_BUILT
import type { AppContext } from './app-context';

/** Appends error to the local log if crash reports are on. Never rejects. */
export async function recordError(_context: AppContext, _error: unknown): Promise<void> {}
