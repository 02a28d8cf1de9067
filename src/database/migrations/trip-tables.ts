export const TRIP_TABLES_SQL = `
CREATE TABLE trips (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  trip_number TEXT NOT NULL CHECK (trip_number <> ''),
  aircraft_id TEXT NOT NULL REFERENCES aircraft,
  pic_id TEXT REFERENCES pilots,
  sic_id TEXT REFERENCES pilots,
  client TEXT,
  status TEXT NOT NULL DEFAULT 'Draft' CHECK (status IN ('Draft', 'Closed', 'Sent')),
  closed_registration TEXT,
  closed_at INTEGER,
  -- Orders an aircraft's closes, whatever the device clock said.
  close_sequence INTEGER,
  revision INTEGER NOT NULL DEFAULT 0,
  sent_revision INTEGER,
  search_text TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  CHECK ((status = 'Draft') = (close_sequence IS NULL))
) STRICT;
CREATE INDEX trips_by_status ON trips (status, sequence);
CREATE INDEX trips_by_number ON trips (trip_number);
CREATE INDEX trips_by_aircraft ON trips (aircraft_id, sequence);
CREATE INDEX trips_by_close ON trips (aircraft_id, close_sequence);
CREATE INDEX trips_by_pic ON trips (pic_id);
CREATE INDEX trips_by_sic ON trips (sic_id);

CREATE TABLE trip_number_counters (
  year INTEGER PRIMARY KEY,
  last_number INTEGER NOT NULL
) STRICT;

-- A Draft has 'begin' and 'baseline' rows only while overridden. 'correction' rows are differences.
CREATE TABLE trip_counters (
  trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('begin', 'baseline', 'end', 'correction')),
  component TEXT NOT NULL,
  hour_tenths INTEGER NOT NULL,
  cycles INTEGER NOT NULL,
  PRIMARY KEY (trip_id, kind, component),
  CHECK (kind = 'correction' OR (hour_tenths >= 0 AND cycles >= 0))
) STRICT;

CREATE TABLE trip_snapshots (
  trip_id TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
  snapshot_json TEXT NOT NULL
) STRICT;

-- The four times are minutes after 00:00 UTC on date.
CREATE TABLE legs (
  id TEXT PRIMARY KEY,
  trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  from_airport TEXT CHECK (length(from_airport) BETWEEN 3 AND 4),
  to_airport TEXT CHECK (length(to_airport) BETWEEN 3 AND 4),
  date TEXT NOT NULL CHECK (date IS date(date)),
  out_minutes INTEGER CHECK (out_minutes >= 0),
  off_minutes INTEGER CHECK (off_minutes >= coalesce(out_minutes, 0)),
  on_minutes INTEGER CHECK (on_minutes > coalesce(off_minutes, out_minutes, -1)),
  in_minutes INTEGER CHECK (in_minutes >= coalesce(on_minutes, off_minutes, out_minutes, 0)),
  flight_hour_tenths INTEGER,
  fuel_uplift_tenths INTEGER CHECK (fuel_uplift_tenths >= 0),
  fuel_uplift_unit TEXT CHECK (fuel_uplift_unit IN ('lb', 'gal', 'kg', 'L')),
  fuel_remaining_tenths INTEGER CHECK (fuel_remaining_tenths >= 0),
  fuel_remaining_unit TEXT CHECK (fuel_remaining_unit IN ('lb', 'gal', 'kg', 'L')),
  remarks TEXT,
  landings INTEGER NOT NULL CHECK (landings >= 0),
  engine_cycles INTEGER NOT NULL CHECK (engine_cycles >= 0),
  operation_kind TEXT CHECK (operation_kind IN ('Part 91', 'Part 135', 'Positioning')),
  oil_added_json TEXT NOT NULL,
  CHECK (in_minutes - out_minutes <= 1440),
  CHECK ((fuel_uplift_tenths IS NULL) = (fuel_uplift_unit IS NULL)),
  CHECK ((fuel_remaining_tenths IS NULL) = (fuel_remaining_unit IS NULL))
) STRICT;
CREATE INDEX legs_by_trip ON legs (trip_id, position);
CREATE INDEX legs_by_date ON legs (date);

CREATE TABLE leg_passengers (
  leg_id TEXT NOT NULL REFERENCES legs ON DELETE CASCADE,
  passenger_id TEXT NOT NULL REFERENCES passengers,
  position INTEGER NOT NULL,
  PRIMARY KEY (leg_id, passenger_id)
) STRICT;
CREATE INDEX leg_passengers_by_passenger ON leg_passengers (passenger_id);

CREATE TABLE squawks (
  id TEXT PRIMARY KEY,
  aircraft_id TEXT NOT NULL REFERENCES aircraft,
  trip_id TEXT REFERENCES trips (id) ON DELETE SET NULL,
  -- The trip on which the squawk was closed, which goes on showing it.
  closing_trip_id TEXT REFERENCES trips (id) ON DELETE SET NULL,
  system TEXT NOT NULL,
  description TEXT NOT NULL,
  severity TEXT NOT NULL CHECK (severity IN ('Deferred', 'Grounding', 'Info')),
  status TEXT NOT NULL CHECK (status IN ('Open', 'Closed')),
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX squawks_by_status ON squawks (status, aircraft_id, created_at);
CREATE INDEX squawks_by_aircraft ON squawks (aircraft_id, created_at);
CREATE INDEX squawks_by_trip ON squawks (trip_id);
CREATE INDEX squawks_by_closing_trip ON squawks (closing_trip_id);

-- An item is done on a trip when it has a row here.
CREATE TABLE checklist_results (
  trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
  item_id TEXT NOT NULL REFERENCES checklist_items ON DELETE CASCADE,
  done_at INTEGER NOT NULL,
  PRIMARY KEY (trip_id, item_id)
) STRICT;
CREATE INDEX checklist_results_by_item ON checklist_results (item_id);

CREATE TABLE trend_readings (
  entry_id TEXT NOT NULL,
  engine_position INTEGER NOT NULL CHECK (engine_position BETWEEN 1 AND 4),
  trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
  -- The trip's aircraft, so that one index gives an aircraft's readings in time order.
  aircraft_id TEXT NOT NULL REFERENCES aircraft,
  leg_id TEXT REFERENCES legs ON DELETE SET NULL,
  altitude_feet INTEGER,
  oat_tenths INTEGER,
  ias_knots INTEGER,
  n1_tenths INTEGER,
  n2_tenths INTEGER,
  -- A column per unit, so that a change of the aircraft's torque_unit relabels no reading.
  torque_foot_pound_tenths INTEGER,
  torque_psi_tenths INTEGER,
  torque_percent_tenths INTEGER,
  np_tenths INTEGER,
  ng_tenths INTEGER,
  itt_celsius INTEGER,
  fuel_flow_tenths INTEGER,
  oil_pressure_tenths INTEGER,
  oil_temperature_celsius INTEGER,
  taken_at INTEGER NOT NULL,
  PRIMARY KEY (entry_id, engine_position)
) STRICT;
CREATE INDEX trend_readings_by_trip ON trend_readings (trip_id);
CREATE INDEX trend_readings_by_leg ON trend_readings (leg_id);
CREATE INDEX trend_readings_by_aircraft ON trend_readings (aircraft_id, taken_at, entry_id);

CREATE TABLE share_events (
  id TEXT PRIMARY KEY,
  trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
  format TEXT NOT NULL CHECK (format IN ('PDF', 'Sheet', 'Trend')),
  channel TEXT NOT NULL CHECK (channel IN ('Email', 'Text', 'Share')),
  sent_at INTEGER NOT NULL
) STRICT;
CREATE INDEX share_events_by_trip ON share_events (trip_id);
`;
