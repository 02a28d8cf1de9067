import type { ReactNode } from 'react';
import type { FormDraft } from '@/domain/form-draft';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';

export function UnfinishedChip(): ReactNode {
  return <Chip label="Unfinished" tone="warning" />;
}

/** Stands where the draft's record would be listed. */
export function UnfinishedRow({
  draft,
  onPress,
}: {
  draft: FormDraft;
  onPress(): void;
}): ReactNode {
  return (
    <ListRow
      icon="create-outline"
      tone="warning"
      title={draft.title}
      aria-label={`${draft.title}, unfinished`}
      trailing={<UnfinishedChip />}
      onPress={onPress}
    />
  );
}
