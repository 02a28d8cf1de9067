import { format } from 'date-fns/format';
import type { BackupManifest, DataSetSummary } from '@/domain/backup';
import type { Instant } from '@/domain/dates';
import { formatCount, joinDetails } from '@/domain/text';

/** Gives "Jan 8, 2027 at 14:05 local". */
export function formatLocalDateTime(instant: Instant): string {
  return format(instant, "MMM d, yyyy 'at' HH:mm 'local'");
}

/** Gives "3 trips · 12 expenses · 5 photos". */
export function describeDataSet(summary: DataSetSummary): string {
  return joinDetails(
    formatCount(summary.tripCount, 'trip'),
    formatCount(summary.expenseCount, 'expense'),
    formatCount(summary.photoCount, 'photo'),
  );
}

export function describeMissingPhotos({ missingPhotoCount }: BackupManifest): string | undefined {
  if (missingPhotoCount === 0) return undefined;
  return `${formatCount(missingPhotoCount, 'photo was', 'photos were')} already missing when this backup was made.`;
}
