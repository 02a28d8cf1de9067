export const PRESETS_SQL = `
INSERT INTO expense_types (id, name, category, quantity_unit, is_preset, search_text)
SELECT replace(lower(column1), ' ', '-'), column1, column2, column3, 1, lower(column1)
FROM (VALUES
  ('Fuel', 'Aircraft', NULL),
  ('Oil', 'Aircraft', NULL),
  ('Handling', 'Aircraft', NULL),
  ('Landing', 'Aircraft', NULL),
  ('Ramp', 'Aircraft', NULL),
  ('Hangar', 'Aircraft', NULL),
  ('De-ice', 'Aircraft', NULL),
  ('Lavatory', 'Aircraft', NULL),
  ('Catering', 'Aircraft', NULL),
  ('Customs', 'Aircraft', NULL),
  ('Permits', 'Aircraft', NULL),
  ('Maintenance', 'Aircraft', NULL),
  ('Supplies', 'Aircraft', NULL),
  ('Hotel', 'Pilot', NULL),
  ('Meals', 'Pilot', NULL),
  ('Airline', 'Pilot', NULL),
  ('Rental car', 'Pilot', NULL),
  ('Ground transport', 'Pilot', NULL),
  ('Parking', 'Pilot', NULL),
  ('Tips', 'Pilot', NULL),
  ('Day rate', 'Pilot', 'day'),
  ('Per diem', 'Pilot', 'day'),
  ('Mileage', 'Pilot', 'mile')
);

INSERT INTO payment_types (id, name, is_reimbursed, is_preset, search_text)
SELECT replace(lower(column1), ' ', '-'), column1, column2, 1, lower(column1)
FROM (VALUES
  ('Company card', 0),
  ('Fuel card', 0),
  ('Direct bill', 0),
  ('Personal card', 1),
  ('Cash', 1),
  ('Bill to client', 1)
);
`;
