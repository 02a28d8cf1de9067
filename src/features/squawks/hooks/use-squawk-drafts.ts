import type { FormDraft } from '@/domain/form-draft';
import type { Squawk } from '@/domain/squawk';
import { useDraftsByKind } from '@/hooks/use-drafts';

type SquawkDrafts = {
  /** The drafts of parentId that have no record in squawks. */
  unlistedDrafts: FormDraft[];
  isUnfinished(squawk: Squawk): boolean;
};

/** A squawk is listed under several parents, so an edit to it may be a draft of any of them. */
export function useSquawkDrafts(parentId: string, squawks: Squawk[]): SquawkDrafts {
  const drafts = useDraftsByKind('squawk');
  return {
    unlistedDrafts: drafts.filter(
      (draft) => draft.parentId === parentId && !squawks.some(({ id }) => id === draft.recordId),
    ),
    isUnfinished: (squawk) => drafts.some((draft) => draft.recordId === squawk.id),
  };
}
