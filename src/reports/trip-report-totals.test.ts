import { getTripSheet } from '@/database/trip-sheet';
import type { Leg } from '@/domain/leg';
import type { Money } from '@/domain/money';
import { insertExpenseFixture } from '../../dev/fixtures';
import { getReportText, insertClosedTripFixture } from '../../test/report-fixtures';
import { openTestContext } from '../../test/test-services';
import { getPageLayout } from './page-layout';
import { renderTripReport } from './trip-report';

type Options = { legs?: Partial<Leg>[]; payment?: Money };

/** The trip has one expense: USD 100.00 in cash. */
async function renderReportText({ legs, payment }: Options) {
  const { database } = await openTestContext();
  const sheet = await database.write(async (transaction) => {
    const { tripId } = await insertClosedTripFixture(transaction, { legs });
    const expense = { tripId, paymentTypeId: 'cash', amountMinorUnits: 10_000 };
    await insertExpenseFixture(transaction, expense);
    return getTripSheet(transaction, tripId);
  });
  const payments = payment ? [{ ...payment, id: 'payment', date: '2027-01-10' }] : [];
  return getReportText(
    renderTripReport(
      { ...sheet, payments },
      { includesReceipts: true, includesTrend: false },
      { page: getPageLayout('US'), hasCssMargins: true },
    ),
  );
}

it('shows the amount due to the pilot before any payment', async () => {
  expect(await renderReportText({})).toContain('$100.00 Due to pilot');
});

it('shows only the remainder after a partial payment', async () => {
  const text = await renderReportText({ payment: { currency: 'USD', amountMinorUnits: 6000 } });

  expect(text).toContain('Expenses $40.00 Still owed to pilot');
});

it('shows no amount due after a full payment', async () => {
  const text = await renderReportText({ payment: { currency: 'USD', amountMinorUnits: 10_000 } });

  expect(text).toContain('Expenses Paid Due to pilot');
});

it('lists a payment in a currency that no expense has', async () => {
  const text = await renderReportText({ payment: { currency: 'EUR', amountMinorUnits: 10_000 } });

  expect(text).toContain('Total EUR All expenses 0.00 Due to pilot 0.00 Already paid 100.00');
});

it('names the leg count of a block time that lacks a leg', async () => {
  const text = await renderReportText({ legs: [{}, { outMinutes: null }] });

  expect(text).toContain('3.0 Flight time 1.8 Block, 1 of 2 legs');
});
