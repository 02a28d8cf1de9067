export const LIBRARY_TABLES_SQL = `
CREATE TABLE aircraft (
  id TEXT PRIMARY KEY,
  registration TEXT NOT NULL CHECK (registration <> ''),
  type TEXT,
  serial TEXT,
  operator TEXT,
  engine_count INTEGER NOT NULL CHECK (engine_count BETWEEN 1 AND 4),
  engine_kind TEXT NOT NULL CHECK (engine_kind IN ('Jet', 'Turboprop')),
  torque_unit TEXT NOT NULL CHECK (torque_unit IN ('ft-lb', 'psi', '%')),
  engine_serials_json TEXT NOT NULL,
  is_archived INTEGER NOT NULL DEFAULT 0,
  search_text TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX aircraft_by_name ON aircraft (is_archived, search_text, id);

CREATE TABLE aircraft_counters (
  aircraft_id TEXT NOT NULL REFERENCES aircraft ON DELETE CASCADE,
  component TEXT NOT NULL
    CHECK (component IN ('airframe', 'engine1', 'engine2', 'engine3', 'engine4', 'apu')),
  hour_tenths INTEGER NOT NULL CHECK (hour_tenths >= 0),
  cycles INTEGER NOT NULL CHECK (cycles >= 0),
  PRIMARY KEY (aircraft_id, component)
) STRICT;

CREATE TABLE counter_events (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  aircraft_id TEXT NOT NULL REFERENCES aircraft ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('Created', 'ManualEdit', 'Close', 'Reopen')),
  trip_number TEXT,
  counters_json TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX counter_events_by_aircraft ON counter_events (aircraft_id, sequence);

CREATE TABLE checklist_items (
  id TEXT PRIMARY KEY,
  aircraft_id TEXT NOT NULL REFERENCES aircraft ON DELETE CASCADE,
  text TEXT NOT NULL CHECK (text <> ''),
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX checklist_items_by_aircraft ON checklist_items (aircraft_id, position);

CREATE TABLE pilots (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  certificate_number TEXT,
  role TEXT NOT NULL CHECK (role IN ('PIC', 'SIC', 'Both')),
  is_archived INTEGER NOT NULL DEFAULT 0,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX pilots_by_name ON pilots (is_archived, search_text, id);

CREATE TABLE passengers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  company TEXT,
  notes TEXT,
  is_archived INTEGER NOT NULL DEFAULT 0,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX passengers_by_name ON passengers (is_archived, search_text, id);

CREATE TABLE expense_types (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  category TEXT NOT NULL CHECK (category IN ('Aircraft', 'Pilot')),
  quantity_unit TEXT CHECK (quantity_unit IN ('day', 'mile')),
  is_preset INTEGER NOT NULL DEFAULT 0,
  is_archived INTEGER NOT NULL DEFAULT 0,
  search_text TEXT NOT NULL
) STRICT;

CREATE TABLE payment_types (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  is_reimbursed INTEGER NOT NULL,
  is_preset INTEGER NOT NULL DEFAULT 0,
  is_archived INTEGER NOT NULL DEFAULT 0,
  search_text TEXT NOT NULL
) STRICT;
`;
