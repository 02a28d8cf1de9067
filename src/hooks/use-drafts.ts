import { listDraftsByKind, listDraftsByParent } from '@/database/form-drafts';
import type { FormDraft, FormKind } from '@/domain/form-draft';
import { useDatabaseQuery } from './use-database-query';

export function useDraftsByKind(kind: FormKind): FormDraft[] {
  const query = useDatabaseQuery(['draftsByKind', kind], (reader) =>
    listDraftsByKind(reader, kind),
  );
  return query.data ?? [];
}

/** Lists the unfinished entries of a trip or an aircraft, optionally of one kind. */
export function useDraftsByParent(parentId: string, kind?: FormKind): FormDraft[] {
  const query = useDatabaseQuery(['draftsByParent', parentId], (reader) =>
    listDraftsByParent(reader, parentId),
  );
  return (query.data ?? []).filter((draft) => kind === undefined || draft.kind === kind);
}
