import { expect } from '@playwright/test';
import { addDays } from '../../../domain/calendar';
import { getBankDate } from '../../../functions/src/clock';
import { getButton, getField, pressButton, pressSheetButton } from './steps';

export function getDateInDays(dayCount) {
  return addDays(getBankDate(Date.now()), dayCount);
}

export function getDetail(page, label) {
  return page.getByRole('group', { name: new RegExp(`^${label}: `) });
}

export async function selectOption(page, label, optionName) {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByRole('radio', { name: optionName }).click();
}

export async function chooseDate(page, label, date) {
  await pressButton(page, new RegExp(`^${label}: `));
  await getField(page, label).fill(date);
  await pressButton(page, 'Confirm');
}

export async function openScheduled(page) {
  await pressButton(page, 'Move money');
  await pressSheetButton(page, /^Scheduled/);
}

export async function fillPersonForm(page) {
  await pressButton(page, 'Pay');
  await page.getByRole('tab', { name: 'People' }).click();
  await pressButton(page, 'Add a payee');
  await getField(page, 'Name').fill('Sam Lee');
  await getField(page, 'Mobile number').fill('212.555.0123');
}

/** From Home, adds the payee Sam Lee and fills in a payment. */
export async function startPersonPayment(page, amountText) {
  await fillPersonForm(page);
  await pressButton(page, 'Save payee');
  await pressButton(page, /^Sam Lee/);
  await getField(page, 'Amount').fill(amountText);
}

export async function reviewOrder(page) {
  await pressButton(page, 'Review and confirm');
  await expect(getButton(page, /^Confirm /)).toBeEnabled();
}

export async function confirmOrder(page) {
  await reviewOrder(page);
  await pressButton(page, /^Confirm /);
}
