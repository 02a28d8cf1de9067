import type { PaymentValues, VendorUse } from '@/domain/expense-form';
import type { Reader } from './database';
import { getSettings } from './settings';

/** Suggestions come from this many of the latest expenses, so that their cost does not grow. */
const RECENT_EXPENSE_COUNT = 1000;
const RECENT_CURRENCY_COUNT = 6;

const RECENT_EXPENSES = `(SELECT sequence, type_id, vendor, currency FROM expenses
  ORDER BY sequence DESC LIMIT ${RECENT_EXPENSE_COUNT})`;

/** Newest first. */
export function listRecentVendors(reader: Reader): Promise<VendorUse[]> {
  return reader.getAll(
    `SELECT vendor, type_id AS typeId FROM ${RECENT_EXPENSES} WHERE vendor IS NOT NULL
     GROUP BY vendor, type_id ORDER BY max(sequence) DESC`,
  );
}

/** Newest first. */
export async function listRecentCurrencies(reader: Reader): Promise<string[]> {
  const rows = await reader.getAll<{ currency: string }>(
    `SELECT currency FROM ${RECENT_EXPENSES}
     GROUP BY currency ORDER BY max(sequence) DESC LIMIT ${RECENT_CURRENCY_COUNT}`,
  );
  return rows.map((row) => row.currency);
}

/** Returns the first of ids that is a payment type and not archived, or no payment type. */
async function choosePaymentType(
  reader: Reader,
  ids: (string | undefined)[],
): Promise<PaymentValues> {
  const row = await reader.getFirst<PaymentValues>(
    `SELECT p.id AS paymentTypeId, p.name AS paymentTypeName
     FROM json_each(:idsJson) candidate JOIN payment_types p ON p.id = candidate.value
     WHERE NOT p.is_archived ORDER BY candidate.key LIMIT 1`,
    { idsJson: JSON.stringify(ids) },
  );
  return row ?? { paymentTypeId: null, paymentTypeName: null };
}

/**
 * Returns the currency and payment type of the trip's last expense, or else the default currency
 * and the payment type of the last expense on any trip. Quantity × rate expenses are skipped, or
 * fuel that follows a day rate would be billed to the client.
 */
export async function getExpenseDefaults(
  reader: Reader,
  tripId: string | null,
): Promise<PaymentValues & { currency: string }> {
  const lastOfTrip = await reader.getFirst<{ currency: string; paymentTypeId: string }>(
    `SELECT currency, payment_type_id AS paymentTypeId FROM expenses
     WHERE sequence = (SELECT max(sequence) FROM expenses
       WHERE trip_id IS :tripId AND quantity_hundredths IS NULL)`,
    { tripId },
  );
  const lastOfAll = await reader.getFirst<{ paymentTypeId: string }>(
    `SELECT payment_type_id AS paymentTypeId FROM expenses
     WHERE quantity_hundredths IS NULL ORDER BY sequence DESC LIMIT 1`,
  );
  const paymentTypeIds = [lastOfTrip?.paymentTypeId, lastOfAll?.paymentTypeId, 'company-card'];
  return {
    currency: lastOfTrip?.currency ?? (await getSettings(reader)).defaultCurrency,
    ...(await choosePaymentType(reader, paymentTypeIds)),
  };
}

export type LastRate = { rateThousandths: number; currency: string };

/** Returns the last rate of typeId for the client of tripId, and how it was billed. */
export async function getRateDefaults(
  reader: Reader,
  typeId: string,
  tripId: string | null,
): Promise<{ lastRate: LastRate | null; payment: PaymentValues }> {
  const lastRate = await reader.getFirst<LastRate & { paymentTypeId: string }>(
    `SELECT rate_thousandths AS rateThousandths, currency, payment_type_id AS paymentTypeId
     FROM (SELECT sequence, trip_id, rate_thousandths, currency, payment_type_id FROM expenses
         WHERE type_id = :typeId ORDER BY sequence DESC LIMIT ${RECENT_EXPENSE_COUNT}) e
       LEFT JOIN trips t ON t.id = e.trip_id
     WHERE rate_thousandths IS NOT NULL
       AND lower(t.client) IS (SELECT lower(client) FROM trips WHERE id = :tripId)
     ORDER BY e.sequence DESC LIMIT 1`,
    { typeId, tripId },
  );
  const payment = await choosePaymentType(reader, [lastRate?.paymentTypeId, 'bill-to-client']);
  return { lastRate, payment };
}
