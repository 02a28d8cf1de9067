import type { FormDraft, FormKind } from '@/domain/form-draft';
import type { Reader, Transaction } from './database';

type DraftKey = Pick<FormDraft, 'kind' | 'recordId'>;

const SELECT_DRAFTS =
  'SELECT kind, record_id AS recordId, parent_id AS parentId, title FROM form_drafts';

export function listDraftsByKind(reader: Reader, kind: FormKind): Promise<FormDraft[]> {
  return reader.getAll(`${SELECT_DRAFTS} WHERE kind = :kind ORDER BY rowid`, { kind });
}

export function listDraftsByParent(reader: Reader, parentId: string): Promise<FormDraft[]> {
  return reader.getAll(`${SELECT_DRAFTS} WHERE parent_id = :parentId ORDER BY rowid`, { parentId });
}

export async function getDraftValues<Values>(
  reader: Reader,
  key: DraftKey,
): Promise<Partial<Values> | null> {
  const row = await reader.getFirst<{ valuesJson: string }>(
    'SELECT values_json AS valuesJson FROM form_drafts WHERE kind = :kind AND record_id = :recordId',
    key,
  );
  return row && (JSON.parse(row.valuesJson) as Partial<Values>);
}

export function saveDraft(
  transaction: Transaction,
  draft: FormDraft,
  values: object,
): Promise<void> {
  return transaction.run(
    `INSERT INTO form_drafts (kind, record_id, parent_id, title, values_json)
     VALUES (:kind, :recordId, :parentId, :title, :valuesJson)
     ON CONFLICT DO UPDATE SET parent_id = :parentId, title = :title, values_json = :valuesJson`,
    { ...draft, valuesJson: JSON.stringify(values) },
  );
}

export function deleteDraft(transaction: Transaction, key: DraftKey): Promise<void> {
  return transaction.run(
    'DELETE FROM form_drafts WHERE kind = :kind AND record_id = :recordId',
    key,
  );
}
