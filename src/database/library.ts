import type { ExpenseCategory } from '@/domain/expense';
import { RuleError } from '@/domain/rule-error';
import { normalizeSearchText } from '@/domain/text';
import type { Reader, Transaction } from './database';
import { createPage, type Page, PAGE_SIZE } from './page';

export type LibraryKind = 'aircraft' | 'pilot' | 'passenger' | 'expenseType' | 'paymentType';

/** A Library record as lists and pickers show it. */
export type LibraryEntry = { id: string; title: string; detail: string | null; searchText: string };

export type LibraryFilter = {
  kind: LibraryKind;
  search: string;
  isArchived: boolean;
  /** Applies to expense types only. */
  category?: ExpenseCategory;
};

type LibraryTable = { name: string; title: string; detail: string; usage: string };

/** title and detail are SQL expressions. usage selects the rows that refer to :id. */
const TABLES: Record<LibraryKind, LibraryTable> = {
  aircraft: {
    name: 'aircraft',
    title: 'registration',
    detail: "coalesce(type || ' · ' || operator, type, operator)",
    usage: `SELECT 1 FROM trips WHERE aircraft_id = :id
      UNION ALL SELECT 1 FROM squawks WHERE aircraft_id = :id
      UNION ALL SELECT 1 FROM form_drafts WHERE parent_id = :id AND kind = 'squawk'`,
  },
  pilot: {
    name: 'pilots',
    title: 'name',
    detail: `iif(id = (SELECT own_pilot_id FROM settings), 'Me · ', '')
      || iif(role = 'Both', 'PIC or SIC', role)`,
    usage: 'SELECT 1 FROM trips WHERE pic_id = :id OR sic_id = :id',
  },
  passenger: {
    name: 'passengers',
    title: 'name',
    detail: 'company',
    usage: 'SELECT 1 FROM leg_passengers WHERE passenger_id = :id',
  },
  expenseType: {
    name: 'expense_types',
    title: 'name',
    detail: "category || coalesce(' · Rate per ' || quantity_unit, '')",
    usage: 'SELECT 1 FROM expenses WHERE type_id = :id',
  },
  paymentType: {
    name: 'payment_types',
    title: 'name',
    detail: "iif(is_reimbursed, 'Owed to you', 'Paid by the operator')",
    usage: 'SELECT 1 FROM expenses WHERE payment_type_id = :id',
  },
};

/** Lists entries in alphabetical order. cursor is the last entry of the previous page. */
export async function listLibraryEntries(
  reader: Reader,
  filter: LibraryFilter,
  cursor: LibraryEntry | null,
): Promise<Page<LibraryEntry, LibraryEntry>> {
  const table = TABLES[filter.kind];
  const entries = await reader.getAll<LibraryEntry>(
    `SELECT id, ${table.title} AS title, ${table.detail} AS detail, search_text AS searchText
     FROM ${table.name}
     WHERE is_archived = :isArchived AND instr(search_text, :search) > 0
       AND (search_text, id) > (:cursorText, :cursorId)
       ${filter.category ? 'AND category = :category' : ''}
     ORDER BY search_text, id LIMIT ${PAGE_SIZE}`,
    {
      ...filter,
      search: normalizeSearchText(filter.search),
      cursorText: cursor?.searchText ?? '',
      cursorId: cursor?.id ?? '',
    },
  );
  return createPage(entries, (entry) => entry);
}

export async function countLibraryEntries(reader: Reader, kind: LibraryKind): Promise<number> {
  const { entryCount } = await reader.getOne<{ entryCount: number }>(
    `SELECT count(*) AS entryCount FROM ${TABLES[kind].name} WHERE is_archived = 0`,
  );
  return entryCount;
}

export type LibraryEntryState = { title: string; isArchived: boolean; isUsed: boolean };

/** An entry is used when a record, or an unfinished form other than its own, refers to it. */
export async function findLibraryEntryState(
  reader: Reader,
  kind: LibraryKind,
  id: string,
): Promise<LibraryEntryState | null> {
  const table = TABLES[kind];
  const row = await reader.getFirst<{ title: string; isArchived: number; isUsed: number }>(
    `SELECT ${table.title} AS title, is_archived AS isArchived,
       EXISTS (${table.usage} UNION ALL SELECT 1 FROM form_drafts
         WHERE record_id <> :id AND instr(values_json, json_quote(:id)) > 0) AS isUsed
     FROM ${table.name} WHERE id = :id`,
    { id },
  );
  return row && { title: row.title, isArchived: row.isArchived === 1, isUsed: row.isUsed === 1 };
}

export function setLibraryEntryArchived(
  transaction: Transaction,
  kind: LibraryKind,
  id: string,
  isArchived: boolean,
): Promise<void> {
  return transaction.run(
    `UPDATE ${TABLES[kind].name} SET is_archived = :isArchived WHERE id = :id`,
    { id, isArchived },
  );
}

export async function deleteLibraryEntry(
  transaction: Transaction,
  kind: LibraryKind,
  id: string,
): Promise<void> {
  const state = await findLibraryEntryState(transaction, kind, id);
  if (state?.isUsed) throw new RuleError(`${state.title} is in use, so it can only be archived.`);
  await transaction.run(`DELETE FROM ${TABLES[kind].name} WHERE id = :id`, { id });
  await transaction.run('DELETE FROM form_drafts WHERE record_id = :id OR parent_id = :id', { id });
}
