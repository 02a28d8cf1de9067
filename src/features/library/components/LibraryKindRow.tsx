import type { ReactNode } from 'react';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { ListRow } from '@/components/ui/ListRow';
import { countLibraryEntries, type LibraryKind } from '@/database/library';
import { formatCount } from '@/domain/text';
import { useAppNavigation } from '@/features/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useDraftsByKind } from '@/hooks/use-drafts';
import { LIBRARY_LABELS } from '../library-labels';

export function LibraryKindRow({ kind }: { kind: LibraryKind }): ReactNode {
  const navigation = useAppNavigation();
  const { title, singular, icon } = LIBRARY_LABELS[kind];
  const drafts = useDraftsByKind(kind);
  const { data: entryCount = 0 } = useDatabaseQuery(['libraryCount', kind], (reader) =>
    countLibraryEntries(reader, kind),
  );
  const summary =
    entryCount === 0 ? 'None yet' : formatCount(entryCount, singular, title.toLowerCase());

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={summary}
      aria-label={`${title}, ${summary}`}
      trailing={drafts.length > 0 && <UnfinishedChip />}
      onPress={() => navigation.navigate('LibraryList', { kind })}
    />
  );
}
