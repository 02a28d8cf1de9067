import type { Page } from '@playwright/test';
import { fillField, openPreview, pressButton, pressRadio } from './preview';

type AircraftInput = { registration: string; hours: string; cycles: string; isTurboprop?: boolean };

type ExpenseInput = {
  amount: string;
  type: string;
  currency?: string;
  paidWith?: string;
  /** The name of a picture in dev/sample/images. */
  receipt?: string;
};

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
}

/** From first launch to a stored trip in a new aircraft, whose engines match its airframe. */
export async function startFirstTrip(page: Page, aircraft: AircraftInput) {
  await openPreview(page, 'empty');
  await pressButton(page, 'Get started');
  await pressButton(page, 'New trip');
  await pressButton(page, 'Add aircraft');
  await fillField(page, 'Registration', aircraft.registration);
  if (aircraft.isTurboprop) await pressRadio(page, 'Turboprop');
  await fillFields(page, { 'Airframe hours': aircraft.hours, 'Airframe cycles': aircraft.cycles });
  await pressButton(page, 'Engine 1: same as airframe');
  await pressButton(page, 'Engine 2: same as airframe');
  await pressButton(page, 'Done');
}

export async function addLeg(page: Page, textsByLabel: Record<string, string>, date?: string) {
  await pressButton(page, 'Add leg');
  if (date) {
    await pressButton(page, /date/i);
    await page.getByLabel('Calendar').fill(date);
    await pressButton(page, 'Set date');
  }
  await fillFields(page, textsByLabel);
  await pressButton(page, 'Done');
}

/** Types in a picker's search field, which also names the record of a quick-add. */
export function searchPicker(page: Page, text: string) {
  return page.getByRole('dialog').getByRole('searchbox').fill(text);
}

export async function addExpense(page: Page, expense: ExpenseInput) {
  await pressButton(page, 'Add expense');
  if (expense.currency) {
    await pressButton(page, /^Currency: /);
    await searchPicker(page, expense.currency);
    await pressRadio(page, new RegExp(expense.currency));
  }
  await fillField(page, 'Amount', expense.amount);
  await pressButton(page, /^Type: /);
  await searchPicker(page, expense.type);
  await pressRadio(page, expense.type);
  if (expense.paidWith) {
    await pressButton(page, /^Paid with: /);
    await pressRadio(page, expense.paidWith);
  }
  if (expense.receipt) {
    const chooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Capture receipt');
    await (await chooser).setFiles(`dev/sample/images/${expense.receipt}.jpg`);
    await pressButton(page, 'Use photo');
    await pressButton(page, 'No');
  }
  await pressButton(page, 'Done');
}

/** From the Trip editor to the closed sheet, with the proposed ending values. */
export async function closeTrip(page: Page) {
  await pressButton(page, 'Close trip');
  await page.getByRole('heading', { name: 'Ending values' }).waitFor();
  await pressButton(page, 'Close trip');
  await page.getByRole('button', { name: 'Send report' }).waitFor();
}
