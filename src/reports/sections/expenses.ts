import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { formatShortDate } from '@/domain/dates';
import type { Expense } from '@/domain/expense';
import { formatQuantityAndRate } from '@/domain/expense-rate';
import { formatAmount, type Money, sumByCurrency } from '@/domain/money';
import { calculateDueToPilot, subtractPayments } from '@/domain/reimbursement';
import { joinDetails } from '@/domain/text';
import { getTripDateRange, type TripSheet } from '@/domain/trip';
import { type Html, buildHtml } from '../html';
import { getReceiptLabels } from '../report-photos';
import { renderBlock, renderLines, renderTable } from '../report-table';

/** Gives "1,486.20 USD". */
export function formatAmountWithCode(money: Money): string {
  return `${formatAmount(money)} ${money.currency}`;
}

function renderExpenseTable({ expenses, legs }: TripSheet): Html[] {
  const receiptLabels = getReceiptLabels(expenses);
  const lastDate = getTripDateRange(legs)?.[1] ?? '';
  return renderTable<Expense>({
    title: 'Expenses',
    rows: expenses,
    getNote: (expense) => expense.note,
    columns: [
      {
        label: 'Receipt',
        width: 56,
        getCell: ({ id }) => receiptLabels.get(id) ?? '–',
        total: 'Total',
      },
      { label: 'Date', width: 54, getCell: ({ date }) => formatShortDate(date, lastDate) },
      { label: 'Category', width: 66, getCell: (expense) => expense.category },
      { label: 'Type', width: 108, getCell: (expense) => expense.typeName },
      {
        label: 'Vendor',
        width: 182,
        getCell: (expense) => joinDetails(expense.vendor, formatQuantityAndRate(expense)),
      },
      { label: 'Paid with', width: 100, getCell: (expense) => expense.paymentTypeName },
      {
        label: 'Amount',
        width: 124,
        isNumeric: true,
        getCell: formatAmountWithCode,
        total: renderLines(sumByCurrency(expenses).map(formatAmountWithCode)),
      },
    ],
  });
}

type Subtotal = { label: string; amountMinorUnits: number; isStrong?: boolean };

/** All of amounts must have one currency. */
function createSubtotal(label: string, amounts: Money[], isStrong = false): Subtotal {
  return { label, amountMinorUnits: sumBy(amounts, 'amountMinorUnits'), isStrong };
}

function listSubtotals(expenses: Expense[], key: 'category' | 'paymentTypeName'): Subtotal[] {
  return Object.entries(groupBy(expenses, key))
    .map(([label, group]) => createSubtotal(label, group))
    .sort((first, second) => second.amountMinorUnits - first.amountMinorUnits);
}

/** A payment is shown, so that a report sent again after a late receipt is not paid twice. */
function listBalances(expenses: Expense[], payments: Money[]): Subtotal[] {
  const due = calculateDueToPilot(expenses);
  const balances = [
    createSubtotal('All expenses', expenses),
    createSubtotal('Due to pilot', due, true),
  ];
  if (payments.length === 0) return balances;
  return [
    ...balances,
    createSubtotal('Already paid', payments),
    createSubtotal('Still owed', subtractPayments(due, payments), true),
  ];
}

function renderSubtotals(title: string, currency: string, subtotals: Subtotal[]): Html {
  const rows = subtotals.map(
    ({
      label,
      amountMinorUnits,
      isStrong,
    }) => buildHtml`<tbody class="${isStrong ? 'strong' : ''}"><tr>
      <td>${label}</td><td class="number">${formatAmount({ currency, amountMinorUnits })}</td></tr></tbody>`,
  );
  return buildHtml`<div><table>
    <thead><tr><th style="width: 55%">${title}</th><th class="number">${currency}</th></tr></thead>${rows}
  </table></div>`;
}

function renderCurrencyTotals(sheet: TripSheet, currency: string): Html {
  const expenses = sheet.expenses.filter((expense) => expense.currency === currency);
  const payments = sheet.payments.filter((payment) => payment.currency === currency);
  return buildHtml`<div class="pair totals">
    ${renderSubtotals('By category', currency, listSubtotals(expenses, 'category'))}
    ${renderSubtotals('By payment type', currency, listSubtotals(expenses, 'paymentTypeName'))}
    ${renderSubtotals('Total', currency, listBalances(expenses, payments))}
  </div>`;
}

export function renderExpenses(sheet: TripSheet): Html[] {
  if (sheet.expenses.length === 0) return [renderBlock(buildHtml`<h2>Expenses</h2><p>None.</p>`)];
  // A payment stays listed after the last expense in its currency is deleted or corrected.
  const currencyTotals = uniqBy([...sumByCurrency(sheet.expenses), ...sheet.payments], 'currency');
  const totalBlocks = currencyTotals.map(({ currency }) =>
    renderBlock([buildHtml`<h2>Totals in ${currency}</h2>`, renderCurrencyTotals(sheet, currency)]),
  );
  return [...renderExpenseTable(sheet), ...totalBlocks];
}
