export const EXPENSE_TABLES_SQL = `
CREATE TABLE expenses (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  trip_id TEXT REFERENCES trips (id) ON DELETE SET NULL,
  type_id TEXT NOT NULL REFERENCES expense_types,
  type_name TEXT NOT NULL,
  category TEXT NOT NULL CHECK (category IN ('Aircraft', 'Pilot')),
  quantity_unit TEXT CHECK (quantity_unit IN ('day', 'mile')),
  payment_type_id TEXT NOT NULL REFERENCES payment_types,
  payment_type_name TEXT NOT NULL,
  is_reimbursed INTEGER NOT NULL,
  vendor TEXT,
  date TEXT NOT NULL CHECK (date IS date(date)),
  amount_minor_units INTEGER NOT NULL CHECK (amount_minor_units > 0),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  quantity_hundredths INTEGER CHECK (quantity_hundredths > 0),
  rate_thousandths INTEGER CHECK (rate_thousandths > 0),
  is_paper_kept INTEGER,
  note TEXT,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX expenses_by_trip ON expenses (trip_id, date, sequence);
CREATE INDEX expenses_for_totals
  ON expenses (trip_id, currency, is_reimbursed, amount_minor_units);
CREATE INDEX expenses_by_type ON expenses (type_id, sequence);
CREATE INDEX expenses_by_payment_type ON expenses (payment_type_id);

CREATE TABLE trip_payments (
  id TEXT PRIMARY KEY,
  trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  amount_minor_units INTEGER NOT NULL CHECK (amount_minor_units > 0)
) STRICT;
CREATE INDEX trip_payments_by_trip ON trip_payments (trip_id, currency, amount_minor_units);

-- owner_id has no foreign key: a photo is stored while its owner is still only a form draft.
CREATE TABLE photos (
  id TEXT PRIMARY KEY CHECK (id NOT GLOB '*[^a-zA-Z0-9-]*'),
  owner_kind TEXT NOT NULL CHECK (owner_kind IN ('expense', 'squawk')),
  owner_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL
) STRICT;
CREATE INDEX photos_by_owner ON photos (owner_id, position);

-- Photos whose files may exist without a photos row: deleted ones, and saves that did not commit.
CREATE TABLE unused_photos (
  id TEXT PRIMARY KEY CHECK (id NOT GLOB '*[^a-zA-Z0-9-]*')
) STRICT;

CREATE TRIGGER expense_inserted AFTER INSERT ON expenses BEGIN
  UPDATE trips SET revision = revision + 1 WHERE id = NEW.trip_id;
END;
CREATE TRIGGER expense_updated AFTER UPDATE ON expenses BEGIN
  UPDATE trips SET revision = revision + 1 WHERE id IN (OLD.trip_id, NEW.trip_id);
END;
CREATE TRIGGER expense_deleted AFTER DELETE ON expenses BEGIN
  UPDATE trips SET revision = revision + 1 WHERE id = OLD.trip_id;
  DELETE FROM photos WHERE owner_id = OLD.id;
  DELETE FROM form_drafts WHERE kind = 'expense' AND record_id = OLD.id;
END;
CREATE TRIGGER squawk_deleted AFTER DELETE ON squawks BEGIN
  DELETE FROM photos WHERE owner_id = OLD.id;
  DELETE FROM form_drafts WHERE kind = 'squawk' AND record_id = OLD.id;
END;
CREATE TRIGGER photo_inserted AFTER INSERT ON photos BEGIN
  DELETE FROM unused_photos WHERE id = NEW.id;
  UPDATE trips SET revision = revision + 1
  WHERE id = (SELECT trip_id FROM expenses WHERE id = NEW.owner_id);
END;
CREATE TRIGGER photo_deleted AFTER DELETE ON photos BEGIN
  INSERT OR IGNORE INTO unused_photos (id) VALUES (OLD.id);
  UPDATE trips SET revision = revision + 1
  WHERE id = (SELECT trip_id FROM expenses WHERE id = OLD.owner_id);
END;
`;
