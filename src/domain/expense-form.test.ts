import {
  createExpenseSchema,
  type ExpenseFormValues,
  getNewExpenseFormValues,
  getParsedExpense,
  suggestVendors,
} from './expense-form';

function parseExpense(changes: Partial<ExpenseFormValues>, decimalSeparator = '.') {
  const values = {
    ...getNewExpenseFormValues({
      currency: 'USD',
      date: '2027-02-17',
      tripId: null,
      paymentTypeId: 'cash',
      paymentTypeName: 'Cash',
    }),
    typeId: 'fuel',
    ...changes,
  };
  return getParsedExpense('id', createExpenseSchema(values, decimalSeparator).validateSync(values));
}

describe('amount', () => {
  it.each([
    ['15,38', 'USD', 1538],
    ['15.38', 'USD', 1538],
    ['1.486,20', 'EUR', 148_620],
    ['12.345', 'KWD', 12_345],
    ['1500', 'JPY', 1500],
    ['1,000,000', 'USD', 100_000_000],
    ['$1,486.20', 'USD', 148_620],
    ['US$ 12.50 USD', 'USD', 1250],
    ['86,00 €', 'EUR', 8600],
    ['$12.50', 'CAD', 1250],
    ['CA$12.50', 'CAD', 1250],
    ['chf 1’250.00', 'CHF', 125_000],
    ['99,50 kr.', 'DKK', 9950],
    ['kr.50', 'DKK', 5000],
    ['kr. 99,50', 'DKK', 9950],
    ['￥1,500', 'JPY', 1500],
  ])('parses %s in %s to %d minor units', (amount, currency, expected) => {
    expect(parseExpense({ amount, currency }).amountMinorUnits).toBe(expected);
  });

  it('reads 12,345 as decimals of KWD on a device with a decimal comma', () => {
    expect(parseExpense({ amount: '12,345', currency: 'KWD' }, ',').amountMinorUnits).toBe(12_345);
  });

  it.each([
    ['', 'USD', 'Amount is required.'],
    ['0', 'USD', 'Amount must be more than 0.'],
    ['-5', 'USD', 'Amount must be more than 0.'],
    ['1,000,000.01', 'USD', 'Amount must be 1,000,000 or less.'],
    ['12.345', 'USD', 'Amount can have 2 decimals at most.'],
    ['15.5', 'JPY', 'Amount must be a whole number.'],
    ['€86.00', 'USD', 'Amount must be a number.'],
    ['$', 'USD', 'Amount must be a number.'],
  ])('rejects "%s" in %s', (amount, currency, expected) => {
    expect(() => parseExpense({ amount, currency })).toThrow(expected);
  });
});

describe('quantity × rate', () => {
  it.each([
    ['2.5', '1,500.00', 'USD', 375_000],
    ['37', '0.725', 'USD', 2683],
    ['1.5', '10001', 'JPY', 15_002],
    ['3', '12.345', 'KWD', 37_035],
  ])('totals %s × %s %s as %d minor units', (quantity, rate, currency, expected) => {
    const expense = parseExpense({ quantityUnit: 'day', quantity, rate, currency });
    expect(expense.amountMinorUnits).toBe(expected);
  });

  it.each([
    ['2', '500,000.01', 'The total must be 1,000,000 or less.'],
    ['0.01', '0.001', 'The total must be more than 0.'],
    ['0', '1500', 'Days must be more than 0.'],
  ])('rejects %s × %s', (quantity, rate, expected) => {
    expect(() => parseExpense({ quantityUnit: 'day', quantity, rate })).toThrow(expected);
  });

  it('stores no quantity or rate for a type without a unit', () => {
    expect(parseExpense({ amount: '10', quantity: '2', rate: '5' })).toMatchObject({
      quantityHundredths: null,
      rateThousandths: null,
    });
  });
});

it('rejects a note above 300 characters', () => {
  expect(() => parseExpense({ amount: '1', note: 'x'.repeat(301) })).toThrow('Note is too long.');
});

describe('suggestVendors', () => {
  const uses = [
    { vendor: 'Café Inés', typeId: 'meals' },
    { vendor: 'Signature', typeId: 'fuel' },
    { vendor: 'Signature', typeId: 'handling' },
  ];

  it('matches without case or accents', () => {
    expect(suggestVendors(uses, 'INES', 'fuel')).toEqual(['Café Inés']);
  });

  it('lists a vendor of several types once', () => {
    expect(suggestVendors(uses, 'sig', null)).toEqual(['Signature']);
  });

  it('lists the vendors of typeId for blank text', () => {
    expect(suggestVendors(uses, '', 'fuel')).toEqual(['Signature']);
  });
});
