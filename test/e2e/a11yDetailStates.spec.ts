// These screens open only once other data has loaded, so only their own reads fail.
import { randomUUID } from 'node:crypto';
import { bank, signInAs } from '../support/callers';
import { createAccount } from '../support/customers';
import { describeEachDisplay, test } from './a11y/fixtures';
import { linkAccount } from './support/linking';
import { getDateInDays } from './support/money';
import { createCustomerWithStatements } from './support/statements';
import {
  getButton,
  getHeading,
  getSpinner,
  openLatestStatement,
  openStatements,
  openTab,
  pressButton,
  pressSheetButton,
  restartAndUnlock,
  signInAndSetUp,
} from './support/steps';

const DETAIL_READ_NAMES = [
  'annotations',
  'deposits',
  'getStatementPdf',
  'listLinkableAccounts',
  'users',
];

async function createCustomerWithDetails() {
  const customer = await createCustomerWithStatements();
  const caller = await signInAs(customer);
  await bank.call('issueCard', {
    accountId: customer.checkingId,
    mask: '6012',
  });
  await linkAccount(customer);
  await caller.call('submitOrder', {
    requestKey: randomUUID(),
    order: {
      type: 'transfer',
      fromAccountId: customer.checkingId,
      toAccountId: await createAccount(customer.userId, {
        name: 'Savings',
        type: 'savings',
        mask: '0937',
      }),
      amount: 50_00,
      sendOn: getDateInDays(0),
      repeat: null,
    },
  });
  return customer;
}

/** Passes `visitScreen` a name and the page or sheet that shows the state. */
async function tourOfflineScreens(page, visitScreen) {
  await pressButton(page, /^Everyday Checking/);
  await visitScreen('AccountDetail', page);
  await pressButton(page, 'Export');
  await visitScreen('export sheet', page.getByRole('dialog'));
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await openTab(page, 'Outlook');
  await openTab(page, 'Spending');
  await pressButton(page, /^Between your/);
  await pressButton(page, /−\$50\.00/);
  await visitScreen('TransactionDetail', page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openStatements(page);
  await openLatestStatement(page);
  await visitScreen('StatementViewer', page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

async function tourAllScreens(page, visitScreen) {
  await tourOfflineScreens(page, visitScreen);

  await openTab(page, 'Cards');
  await pressButton(page, /^Reorder card/);
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await visitScreen('reorder sheet', page.getByRole('dialog'));
  await pressSheetButton(page, 'Close');

  await openTab(page, 'Accounts');
  await pressButton(page, /^Summit Card/);
  await pressButton(page, 'Remove institution');
  await visitScreen('institution removal sheet', page.getByRole('dialog'));
  await pressSheetButton(page, 'Close');
  await pressButton(page, /^Add more accounts/);
  await visitScreen('AccountSelection', page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Deposit');
  await pressButton(page, 'Deposit history');
  await visitScreen('DepositHistory', page);
}

describeEachDisplay(() => {
  test('each detail screen shows that it is loading', async ({
    page,
    device,
    auditScreen,
  }) => {
    await device.setReadFault('pending', DETAIL_READ_NAMES);
    await signInAndSetUp(page, await createCustomerWithDetails());

    await tourAllScreens(page, (screenName, container) =>
      auditScreen(`${screenName} loading`, getSpinner(container)),
    );
  });

  test('each detail screen offers a retry after a failed read', async ({
    page,
    device,
    auditScreen,
  }) => {
    await device.setReadFault('rejected', DETAIL_READ_NAMES);
    await signInAndSetUp(page, await createCustomerWithDetails());

    await tourAllScreens(page, (screenName, container) =>
      auditScreen(`${screenName} error`, getButton(container, 'Try again')),
    );
  });

  test('each detail screen says that it is offline with no cache', async ({
    page,
    device,
    auditScreen,
  }) => {
    await device.setReadFault('pending', DETAIL_READ_NAMES);
    await signInAndSetUp(page, await createCustomerWithDetails());
    await openStatements(page);
    await device.setOffline(true);
    await restartAndUnlock(page, device);

    await tourOfflineScreens(page, (screenName, container) =>
      auditScreen(
        `${screenName} offline`,
        getHeading(container, 'You’re offline'),
      ),
    );
  });
});
