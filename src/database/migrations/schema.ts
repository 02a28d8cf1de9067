import { EXPENSE_TABLES_SQL } from './expense-tables';
import { LIBRARY_TABLES_SQL } from './library-tables';
import { STATE_TABLES_SQL } from './state-tables';
import { TRIP_TABLES_SQL } from './trip-tables';

/**
 * Hours are integer tenths, money is integer minor units, an "_at" column is milliseconds since
 * the Unix epoch, and a date is YYYY-MM-DD. A search_text column holds normalizeSearchText output.
 */
export const SCHEMA_SQL =
  LIBRARY_TABLES_SQL + TRIP_TABLES_SQL + EXPENSE_TABLES_SQL + STATE_TABLES_SQL;
