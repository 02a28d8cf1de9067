export const STATE_TABLES_SQL = `
CREATE TABLE form_drafts (
  kind TEXT NOT NULL,
  record_id TEXT NOT NULL,
  parent_id TEXT,
  title TEXT NOT NULL,
  values_json TEXT NOT NULL,
  PRIMARY KEY (kind, record_id)
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  default_currency TEXT NOT NULL CHECK (length(default_currency) = 3),
  fuel_unit TEXT NOT NULL DEFAULT 'lb' CHECK (fuel_unit IN ('lb', 'gal', 'kg', 'L')),
  appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
  is_crash_log_enabled INTEGER NOT NULL DEFAULT 0,
  is_welcome_seen INTEGER NOT NULL DEFAULT 0,
  own_pilot_id TEXT REFERENCES pilots ON DELETE SET NULL
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  first_launch_at INTEGER NOT NULL,
  trips_created INTEGER NOT NULL DEFAULT 0,
  is_active INTEGER NOT NULL DEFAULT 0,
  plan TEXT CHECK (plan IN ('monthly', 'annual')),
  expires_at INTEGER,
  checked_at INTEGER
) STRICT;

-- State that survives a restart and is not a record, such as the open screen.
CREATE TABLE app_state (
  key TEXT PRIMARY KEY,
  value_json TEXT NOT NULL
) STRICT;
`;
