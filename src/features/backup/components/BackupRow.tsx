import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { getLastBackupAt } from '@/database/backup';
import { formatDate, getLocalDate } from '@/domain/dates';
import { useAppNavigation } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';

/** The Settings ListRow that says when the last backup was made and opens Backup. */
export function BackupRow(): ReactNode {
  const navigation = useAppNavigation();
  const { data: lastBackupAt } = useDatabaseQuery(['lastBackupAt'], getLastBackupAt);
  const subtitle = lastBackupAt
    ? `Last made ${formatDate(getLocalDate(lastBackupAt))}`
    : 'No backup made yet';
  return (
    <ListRow
      icon="archive-outline"
      title="Backup and restore"
      subtitle={lastBackupAt === undefined ? 'Export or restore one file' : subtitle}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
