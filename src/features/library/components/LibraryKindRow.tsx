import type { ReactNode } from 'react';
import { UnfinishedChip } from '@/components/form/UnfinishedRow';
import { ListRow } from '@/components/ui/ListRow';
import type { LibraryKind } from '@/database/library';
import { formatCount } from '@/domain/text';
import { useAppNavigation } from '@/features/routes';
import { useDraftsByKind } from '@/hooks/use-drafts';
import { useLibraryCount } from '../hooks/use-library-count';
import { LIBRARY_LABELS } from '../library-labels';

export function LibraryKindRow({ kind }: { kind: LibraryKind }): ReactNode {
  const navigation = useAppNavigation();
  const { title, singular, icon } = LIBRARY_LABELS[kind];
  const drafts = useDraftsByKind(kind);
  const entryCount = useLibraryCount(kind) ?? 0;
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
