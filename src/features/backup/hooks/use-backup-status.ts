import type { UseQueryResult } from '@tanstack/react-query';
import { getDataSetSummary, getLastBackupAt } from '@/database/backup';
import type { DataSetSummary } from '@/domain/backup';
import type { Instant } from '@/domain/dates';
import { useDatabaseQuery } from '@/hooks/use-database-query';

export type BackupStatus = { lastBackupAt: Instant | null; summary: DataSetSummary };

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useDatabaseQuery(['backupStatus'], async (reader) => ({
    lastBackupAt: await getLastBackupAt(reader),
    summary: await getDataSetSummary(reader),
  }));
}
