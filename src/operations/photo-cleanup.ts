// NOT_BUILT
import type { AppContext } from './app-context';

/** Deletes the photo files that no row refers to. Call it after a delete that removes photo rows. Never rejects. */
export async function deleteUnusedPhotoFiles(_context: AppContext): Promise<void> {}
