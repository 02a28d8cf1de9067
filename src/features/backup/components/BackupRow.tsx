// NOT_BUILT
import type { ReactNode } from 'react';

/** The Settings ListRow that says when the last backup was made and opens Backup. */
export function BackupRow(): ReactNode {
  return null;
}
