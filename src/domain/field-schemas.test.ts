import {
  createOptionalDecimalSchema,
  createOptionalTextSchema,
  createRequiredDecimalSchema,
  createRequiredTextSchema,
} from './field-schemas';

const HOURS = {
  label: 'Hours',
  fractionDigits: 1,
  decimalSeparator: '.',
  minimum: 12_000,
  maximum: 20_000,
};

it('converts blank text to null', () => {
  expect(createOptionalTextSchema('Client', 5).validateSync('  ')).toBeNull();
});

it('names a required text field that is blank', () => {
  expect(() => createRequiredTextSchema('Name', 5).validateSync(' ')).toThrow('Name is required.');
});

it('states the limit of text that is too long', () => {
  expect(() => createOptionalTextSchema('Client', 5).validateSync('123456')).toThrow(
    'Client is too long. Use 5 characters or fewer.',
  );
});

it('converts a blank number to null, not zero', () => {
  expect(createOptionalDecimalSchema(HOURS).validateSync('')).toBeNull();
});

it.each([
  ['', 'Hours is required.'],
  ['12x', 'Hours must be a number.'],
  ['1200.25', 'Hours can have 1 decimal at most.'],
  ['1199.9', 'Hours must be at least 1,200.'],
  ['2000.1', 'Hours must be 2,000 or less.'],
])('names the cause for %j', (text, expected) => {
  expect(() => createRequiredDecimalSchema(HOURS).validateSync(text)).toThrow(expected);
});
