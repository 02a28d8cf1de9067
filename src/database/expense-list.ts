import uniq from 'lodash/uniq';
import type { ExpenseCategory, ExpenseSummary } from '@/domain/expense';
import { type Money, sumByCurrency } from '@/domain/money';
import { normalizeSearchText } from '@/domain/text';
import type { Reader, SqlRow } from './database';
import { createPage, type Page, PAGE_SIZE } from './page';

export type ExpenseFilter = {
  search: string;
  category: ExpenseCategory | null;
  /** Limits the list to one trip. */
  tripId: string | null;
};

/** The sort key of an expense. tripSequence is null while it is Unassigned. */
export type ExpenseCursor = { tripSequence: number | null; date: string; sequence: number };

type ExpenseRow = SqlRow<ExpenseSummary> & ExpenseCursor & { tripTitle: string | null };

export type ListedExpense = ExpenseSummary &
  ExpenseCursor & {
    tripTitle: string | null;
    /** The totals of every matching expense of the same trip, on whichever page. */
    groupTotals: Money[];
  };

/** SQL expressions over the trips row t. */
export const TRIP_REGISTRATION = `coalesce(t.closed_registration,
  (SELECT registration FROM aircraft WHERE id = t.aircraft_id))`;
const TRIP_TITLE = `t.trip_number || ' · ' || ${TRIP_REGISTRATION}`;
export const TRIP_MATCHES_SEARCH = `(instr(t.search_text, :search) > 0
  OR instr(lower(t.closed_registration), :search) > 0
  OR t.aircraft_id IN (SELECT id FROM aircraft WHERE instr(lower(registration), :search) > 0))`;

const COLUMNS = `e.id, e.sequence, e.trip_id AS tripId, e.type_id AS typeId,
  e.type_name AS typeName, e.category, e.quantity_unit AS quantityUnit,
  e.payment_type_name AS paymentTypeName, e.vendor, e.date, e.currency,
  e.amount_minor_units AS amountMinorUnits, e.quantity_hundredths AS quantityHundredths,
  e.rate_thousandths AS rateThousandths, t.sequence AS tripSequence, ${TRIP_TITLE} AS tripTitle,
  (SELECT id FROM photos WHERE owner_id = e.id ORDER BY position LIMIT 1) AS firstPhotoId,
  EXISTS (SELECT 1 FROM form_drafts WHERE kind = 'expense' AND record_id = e.id) AS hasDraft`;

/** Sorts before every expense, since the list is in descending order. */
const START_CURSOR = { tripSequence: Number.MAX_SAFE_INTEGER, date: '9999-99-99', sequence: 0 };

/** Returns the conditions of filter on the expenses row e and its trips row t. */
function createConditions({ search, category }: ExpenseFilter): string {
  return [
    category ? 'AND e.category = :category' : '',
    search ? `AND (instr(e.search_text, :search) > 0 OR ${TRIP_MATCHES_SEARCH})` : '',
  ].join(' ');
}

function selectUnassignedRows(
  reader: Reader,
  filter: ExpenseFilter,
  cursor: ExpenseCursor,
): Promise<ExpenseRow[]> {
  return reader.getAll(
    `SELECT ${COLUMNS} FROM expenses e LEFT JOIN trips t ON t.id = e.trip_id
     WHERE e.trip_id IS NULL AND (e.date, e.sequence) < (:date, :sequence)
       ${createConditions(filter)}
     ORDER BY e.date DESC, e.sequence DESC LIMIT ${PAGE_SIZE}`,
    { ...cursor, ...filter },
  );
}

// CROSS JOIN keeps trips as the outer loop, so both indexes supply the order and nothing is sorted.
function selectTripRows(
  reader: Reader,
  filter: ExpenseFilter,
  cursor: ExpenseCursor,
  rowCount: number,
): Promise<ExpenseRow[]> {
  return reader.getAll(
    `SELECT ${COLUMNS} FROM trips t CROSS JOIN expenses e ON e.trip_id = t.id
     WHERE t.sequence <= :tripSequence
       AND (t.sequence < :tripSequence OR (e.date, e.sequence) < (:date, :sequence))
       ${filter.tripId ? 'AND t.id = :tripId' : ''} ${createConditions(filter)}
     ORDER BY t.sequence DESC, e.date DESC, e.sequence DESC LIMIT :rowCount`,
    { ...cursor, ...filter, rowCount },
  );
}

async function getGroupTotals(
  reader: Reader,
  filter: ExpenseFilter,
  tripIds: (string | null)[],
): Promise<Map<string | null, Money[]>> {
  const rows = await reader.getAll<Money & { tripId: string | null }>(
    `SELECT e.trip_id AS tripId, e.currency, sum(e.amount_minor_units) AS amountMinorUnits
     FROM json_each(:tripIdsJson) listed CROSS JOIN expenses e ON e.trip_id IS listed.value
       LEFT JOIN trips t ON t.id = listed.value
     WHERE TRUE ${createConditions(filter)}
     GROUP BY e.trip_id, e.currency`,
    { ...filter, tripIdsJson: JSON.stringify(tripIds) },
  );
  return new Map(tripIds.map((id) => [id, sumByCurrency(rows.filter((row) => row.tripId === id))]));
}

/** Lists Unassigned expenses, then each trip's from the newest trip. A group is newest first. */
export async function listExpensePage(
  reader: Reader,
  typedFilter: ExpenseFilter,
  cursor: ExpenseCursor | null,
): Promise<Page<ListedExpense, ExpenseCursor>> {
  const filter = { ...typedFilter, search: normalizeSearchText(typedFilter.search) };
  const tripCursor = cursor?.tripSequence ? cursor : null;
  const rows =
    tripCursor || filter.tripId
      ? []
      : await selectUnassignedRows(reader, filter, cursor ?? START_CURSOR);
  if (rows.length < PAGE_SIZE) {
    const rowCount = PAGE_SIZE - rows.length;
    rows.push(...(await selectTripRows(reader, filter, tripCursor ?? START_CURSOR, rowCount)));
  }
  const totalsByTrip = await getGroupTotals(reader, filter, uniq(rows.map((row) => row.tripId)));
  const items = rows.map((row) => ({
    ...row,
    hasDraft: row.hasDraft === 1,
    groupTotals: totalsByTrip.get(row.tripId) ?? [],
  }));
  return createPage(items, ({ tripSequence, date, sequence }) => ({
    tripSequence,
    date,
    sequence,
  }));
}

/** A new expense that exists only as a form draft, possibly with a receipt. */
type UnfinishedExpense = {
  id: string;
  title: string;
  tripId: string | null;
  tripTitle: string | null;
  firstPhotoId: string | null;
};

/** Lists those of tripId, or all of them when tripId is null. */
export function listUnfinishedExpenses(
  reader: Reader,
  tripId: string | null,
): Promise<UnfinishedExpense[]> {
  return reader.getAll(
    `SELECT d.record_id AS id, d.title, d.parent_id AS tripId, ${TRIP_TITLE} AS tripTitle,
       (SELECT id FROM photos WHERE owner_id = d.record_id ORDER BY position LIMIT 1)
         AS firstPhotoId
     FROM form_drafts d LEFT JOIN trips t ON t.id = d.parent_id
     WHERE d.kind = 'expense' AND (:tripId IS NULL OR d.parent_id = :tripId)
       AND NOT EXISTS (SELECT 1 FROM expenses WHERE id = d.record_id)
     ORDER BY d.rowid DESC`,
    { tripId },
  );
}
