import type { Reader, Transaction } from './database';

export async function getAppState<Value>(reader: Reader, key: string): Promise<Value | null> {
  const row = await reader.getFirst<{ valueJson: string }>(
    'SELECT value_json AS valueJson FROM app_state WHERE key = :key',
    { key },
  );
  return row && (JSON.parse(row.valueJson) as Value);
}

export function saveAppState(transaction: Transaction, key: string, value: unknown): Promise<void> {
  return transaction.run('REPLACE INTO app_state (key, value_json) VALUES (:key, :valueJson)', {
    key,
    valueJson: JSON.stringify(value),
  });
}

export function deleteAppState(transaction: Transaction, key: string): Promise<void> {
  return transaction.run('DELETE FROM app_state WHERE key = :key', { key });
}
