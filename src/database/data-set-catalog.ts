import type { DataSetSummary } from '@/domain/backup';
import type { Instant } from '@/domain/dates';
import type { Reader, Transaction } from './database';

/**
 * The catalog is a database of its own, so that one commit switches data sets.
 * An 'unused' set is being staged or deleted, and holds nothing that the pilot can see.
 */
export const CATALOG_MIGRATIONS = [
  `CREATE TABLE data_sets (
     id TEXT PRIMARY KEY,
     status TEXT NOT NULL CHECK (status IN ('active', 'replaced', 'unused')),
     -- Orders the replaced sets, whatever the device clock said.
     replace_sequence INTEGER,
     replaced_at INTEGER,
     summary_json TEXT
   ) STRICT;
   CREATE UNIQUE INDEX one_active_data_set ON data_sets (status) WHERE status = 'active';
   INSERT INTO data_sets (id, status) VALUES ('initial', 'active')`,
];

export type ReplacedDataSet = { id: string; replacedAt: Instant; summary: DataSetSummary };

export async function getActiveDataSetId(reader: Reader): Promise<string> {
  const row = await reader.getOne<{ id: string }>(
    "SELECT id FROM data_sets WHERE status = 'active'",
  );
  return row.id;
}

/** The most recently replaced set is first. */
export async function listReplacedDataSets(reader: Reader): Promise<ReplacedDataSet[]> {
  const rows = await reader.getAll<{ id: string; replacedAt: Instant; summaryJson: string }>(
    `SELECT id, replaced_at AS replacedAt, summary_json AS summaryJson FROM data_sets
     WHERE status = 'replaced' ORDER BY replace_sequence DESC`,
  );
  return rows.map(({ summaryJson, ...row }) => ({
    ...row,
    summary: JSON.parse(summaryJson) as DataSetSummary,
  }));
}

export async function listUnusedDataSetIds(reader: Reader): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>(
    "SELECT id FROM data_sets WHERE status = 'unused'",
  );
  return rows.map((row) => row.id);
}

export async function insertUnusedDataSet(transaction: Transaction): Promise<string> {
  const id = transaction.createId();
  await transaction.run("INSERT INTO data_sets (id, status) VALUES (:id, 'unused')", { id });
  return id;
}

export function markDataSetUnused(transaction: Transaction, id: string): Promise<void> {
  return transaction.run(
    "UPDATE data_sets SET status = 'unused' WHERE id = :id AND status = 'replaced'",
    { id },
  );
}

export function deleteDataSetRow(transaction: Transaction, id: string): Promise<void> {
  return transaction.run('DELETE FROM data_sets WHERE id = :id', { id });
}

/** Makes the set id active. The set that was active is kept, with replacedSummary. */
export async function setActiveDataSet(
  transaction: Transaction,
  id: string,
  replacedSummary: DataSetSummary,
): Promise<void> {
  await transaction.run(
    `UPDATE data_sets SET status = 'replaced', replaced_at = :now, summary_json = :summaryJson,
       replace_sequence = 1 + coalesce((SELECT max(replace_sequence) FROM data_sets), 0)
     WHERE status = 'active'`,
    { now: transaction.now, summaryJson: JSON.stringify(replacedSummary) },
  );
  // getOne throws for an unknown id, which rolls the switch back.
  await transaction.getOne("UPDATE data_sets SET status = 'active' WHERE id = :id RETURNING id", {
    id,
  });
}
