import { openScheduled } from '../support/money';
import { openTab, pressButton } from '../support/steps';

const HOME_BUTTONS = ['Search transactions', /^Inbox/];
const ONLINE_HOME_BUTTONS = ['Link account', 'Transfer', 'Pay', 'Deposit'];
const MORE_BUTTONS = [/^Alerts/, /^Statements/, /^Settings/];

/** Calls `visitScreen` on each screen that loads data and opens without any. */
export async function tourScreens(page, { isOnline }, visitScreen) {
  async function visitAndReturn(buttonName) {
    await pressButton(page, buttonName);
    await visitScreen(String(buttonName));
    await pressButton(page, 'Back');
  }

  await visitScreen('Accounts');
  for (const buttonName of [
    ...HOME_BUTTONS,
    ...(isOnline ? ONLINE_HOME_BUTTONS : []),
  ]) {
    await visitAndReturn(buttonName);
  }
  await openScheduled(page);
  await visitScreen('Scheduled');
  await pressButton(page, 'Back');

  for (const tabName of ['Outlook', 'Recurring', 'Spending', 'Cards']) {
    await openTab(page, tabName);
    await visitScreen(tabName);
  }

  await openTab(page, 'More');
  for (const buttonName of MORE_BUTTONS) {
    await visitAndReturn(buttonName);
  }
  await pressButton(page, /^Branches and ATMs/);
  await visitScreen('Finder');
}
