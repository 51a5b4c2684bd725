import { expect } from '@playwright/test';
import { getButton, getField, pressButton } from './steps';

export async function openCheckCamera(page, amountText = '120') {
  await pressButton(page, 'Deposit');
  await getField(page, 'Amount').fill(amountText);
  await pressButton(page, 'Photograph the front');
}

/** From Home, takes a $120 deposit to its review step. */
export async function prepareDeposit(page) {
  await openCheckCamera(page);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Photograph the back');
  await pressButton(page, 'Take photo');
  await expect(getButton(page, 'Submit deposit')).toBeEnabled();
}
