import type { Settings } from '@/domain/settings';
import type { Reader, SqlRow, Transaction } from './database';

export function insertDefaultSettings(transaction: Transaction, currency: string): Promise<void> {
  return transaction.run(
    'INSERT INTO settings (id, default_currency) VALUES (1, :currency) ON CONFLICT DO NOTHING',
    { currency },
  );
}

export async function getSettings(reader: Reader): Promise<Settings> {
  const row = await reader.getOne<SqlRow<Settings>>(
    `SELECT default_currency AS defaultCurrency, fuel_unit AS fuelUnit, appearance,
       is_crash_log_enabled AS isCrashLogEnabled, is_welcome_seen AS isWelcomeSeen,
       own_pilot_id AS ownPilotId
     FROM settings`,
  );
  return {
    ...row,
    isCrashLogEnabled: row.isCrashLogEnabled === 1,
    isWelcomeSeen: row.isWelcomeSeen === 1,
  };
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  await transaction.run(
    `UPDATE settings SET default_currency = :defaultCurrency, fuel_unit = :fuelUnit,
       appearance = :appearance, is_crash_log_enabled = :isCrashLogEnabled,
       is_welcome_seen = :isWelcomeSeen, own_pilot_id = :ownPilotId`,
    { ...(await getSettings(transaction)), ...changes },
  );
}
