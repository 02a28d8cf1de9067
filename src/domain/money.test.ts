import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { calculateRatedAmount } from './expense-rate';
import { formatMoneyTotals, type Money, sumByCurrency } from './money';
import { subtractPayments } from './reimbursement';

const CURRENCY_CODES = ['USD', 'EUR', 'JPY', 'KWD'];

const amountsArbitrary = fc.array(
  fc.record({
    currency: fc.constantFrom(...CURRENCY_CODES),
    amountMinorUnits: fc.integer({ min: 1, max: 1_000_000_000 }),
  }),
  { maxLength: 200 },
);

function sumCurrency(amounts: Money[], currency: string) {
  return sumBy(amounts, (money) => (money.currency === currency ? money.amountMinorUnits : 0));
}

describe('sumByCurrency', () => {
  it('formats each total with the decimals of its currency', () => {
    const totals = sumByCurrency([
      { currency: 'USD', amountMinorUnits: 10 },
      { currency: 'JPY', amountMinorUnits: 1500 },
      { currency: 'KWD', amountMinorUnits: 12_345 },
      { currency: 'USD', amountMinorUnits: 20 },
    ]);

    expect(formatMoneyTotals(totals)).toBe('KWD\u00a012.345 + ¥1,500 + $0.30');
  });

  it('returns exactly one total for each currency that occurs', () => {
    fc.assert(
      fc.property(amountsArbitrary, (amounts) => {
        const expected = [...new Set(amounts.map(({ currency }) => currency))].sort();
        expect(
          sumByCurrency(amounts)
            .map(({ currency }) => currency)
            .sort(),
        ).toEqual(expected);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('adds only the amounts of the same currency', () => {
    fc.assert(
      fc.property(amountsArbitrary, fc.constantFrom(...CURRENCY_CODES), (amounts, currency) => {
        expect(sumCurrency(sumByCurrency(amounts), currency)).toBe(sumCurrency(amounts, currency));
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  it('gives the same totals from subtotals in any order', () => {
    fc.assert(
      fc.property(amountsArbitrary, amountsArbitrary, (first, second) => {
        const subtotals = [...sumByCurrency(second), ...sumByCurrency(first)];
        expect(sumByCurrency(subtotals)).toEqual(sumByCurrency([...first, ...second]));
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('subtractPayments', () => {
  it('leaves exactly the expenses that were added after a full payment', () => {
    fc.assert(
      fc.property(amountsArbitrary, amountsArbitrary, (paid, late) => {
        const owed = subtractPayments(sumByCurrency([...paid, ...late]), sumByCurrency(paid));
        expect(owed).toEqual(sumByCurrency(late));
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  it('never offsets one currency with a payment in another', () => {
    fc.assert(
      fc.property(amountsArbitrary, amountsArbitrary, (due, paid) => {
        const otherPayments = paid.filter(({ currency }) => currency !== 'USD');
        const owed = subtractPayments(due, otherPayments);
        expect(sumCurrency(owed, 'USD')).toBe(sumCurrency(due, 'USD'));
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});

it('rounds quantity × rate half up, as integer arithmetic does', () => {
  const factorArbitrary = fc.integer({ min: 1, max: 1_000_000 });
  fc.assert(
    fc.property(factorArbitrary, factorArbitrary, (quantityHundredths, rateThousandths) => {
      const expected = (BigInt(quantityHundredths) * BigInt(rateThousandths) + 500n) / 1000n;
      expect(calculateRatedAmount(quantityHundredths, rateThousandths, 'USD')).toBe(
        Number(expected),
      );
    }),
    { seed: 6, numRuns: 1000 },
  );
});
