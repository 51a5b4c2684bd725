import { getField, pressButton } from './steps';

/** From Home, fills in a push alert for the checking account. */
export async function fillAlertForm(page, thresholdText) {
  await pressButton(page, /^Everyday Checking/);
  await pressButton(page, 'Low-balance alerts');
  await pressButton(page, 'Add an alert');
  await getField(page, 'Alert me below').fill(thresholdText);
}
