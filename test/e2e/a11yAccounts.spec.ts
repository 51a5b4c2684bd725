import { collections } from '../support/collections';
import { CHECKING_NAME } from './a11y/customer';
import { describeEachDisplay, test } from './a11y/fixtures';
import { getDetail } from './support/money';
import { attachPhoto } from './support/photos';
import {
  addTag,
  getButton,
  getField,
  getHeading,
  getProviderPage,
  getText,
  listDocuments,
  openTab,
  pressButton,
  pressSheetButton,
  restartAndUnlock,
  signInAndSetUp,
  signInAtProvider,
} from './support/steps';

const CHECKING_BUTTON_NAME = new RegExp(`^${CHECKING_NAME}`);
const INSTITUTION_BUTTON_NAME = /^Farharbor International Bank & Trust/;

describeEachDisplay(() => {
  test.beforeEach(({ page, customer }) => signInAndSetUp(page, customer));

  test('accounts and history are accessible', async ({
    page,
    device,
    customer,
    auditScreen,
  }) => {
    const sheet = page.getByRole('dialog');
    const transaction = getButton(page, /^Proceeds of the sale/);
    await auditScreen('Accounts', getButton(page, CHECKING_BUTTON_NAME));
    await pressButton(page, 'Search transactions');
    await auditScreen('TransactionSearch', transaction);
    await getField(page, 'Search transactions').fill('zzz');
    await auditScreen(
      'TransactionSearch empty',
      getHeading(page, 'No matches'),
    );
    await pressButton(page, 'Back');

    await pressButton(page, CHECKING_BUTTON_NAME);
    await auditScreen('AccountDetail', transaction);
    await page.getByRole('checkbox', { name: 'Dates' }).click();
    await auditScreen('date range sheet', sheet);
    await pressSheetButton(page, 'Clear dates');
    await pressButton(page, 'Export');
    await auditScreen('export sheet', getHeading(page, /^Export \d/));
    await pressSheetButton(page, 'Cancel');

    await transaction.click();
    await addTag(page, 'lakeview terrace closing');
    await attachPhoto(page);
    await auditScreen('TransactionDetail', page.getByTestId('stored-photo'));
    await pressButton(page, 'Photo 1');
    await auditScreen('PhotoViewer', getHeading(page, 'Photo 1'));
    await pressButton(page, 'Delete photo');
    await auditScreen('photo deletion sheet', sheet);
    await pressSheetButton(page, 'Cancel');
    await pressButton(page, 'Back');
    await getField(page, 'Note').fill('Closing costs were paid separately');
    const [annotation] = await listDocuments('annotations', customer);
    await collections.annotations
      .doc(annotation.id)
      .update({ note: 'From another phone' });
    await pressButton(page, 'Save note');
    await getButton(page, 'Retry').scrollIntoViewIfNeeded();
    await auditScreen('refused note', getButton(page, 'Retry'));
    await pressButton(page, 'Discard');
    await getField(page, 'Note').fill('Unsaved');
    await restartAndUnlock(page, device);
    await auditScreen('unfinished note', getButton(page, /^Finish your note/));
    await pressButton(page, /^Finish your note/);
    await pressButton(page, 'Back');
    await auditScreen('discard sheet', sheet);
    await pressSheetButton(page, 'Discard');

    await pressButton(page, CHECKING_BUTTON_NAME);
    await device.setOffline(true);
    await auditScreen('AccountDetail offline', getText(page, /^Offline/));
    await pressButton(page, 'Back');
    await auditScreen('Accounts offline', getButton(page, 'Refresh'));
  });

  test('linking is accessible', async ({
    page,
    provider,
    customer,
    auditScreen,
  }) => {
    const sheet = page.getByRole('dialog');
    const institution = getButton(page, INSTITUTION_BUTTON_NAME);
    await pressButton(page, 'Link account');
    await auditScreen('InstitutionSearch', institution);
    await institution.click();
    await auditScreen(
      'ProviderSignIn',
      getField(getProviderPage(page), 'Username'),
    );
    await signInAtProvider(page);
    await auditScreen('AccountSelection', getButton(page, 'Done'));
    await pressButton(page, 'Done');
    await getButton(page, /^Yen Savings/).waitFor();

    await provider.setFailure({
      userId: customer.userId,
      providerInstitutionId: 'farharbor-international',
      failure: 'loginRequired',
    });
    await pressButton(page, 'Refresh');
    await auditScreen('Accounts stale', getButton(page, 'Reconnect'));
    await institution.click();
    await auditScreen('InstitutionDetail', getDetail(page, 'Status'));
    await pressButton(page, 'Remove institution');
    await auditScreen('institution removal sheet', sheet);
    await pressSheetButton(page, 'Close');
    await pressButton(page, 'Back');
    await pressButton(page, 'Link account');
    await institution.click();
    await auditScreen('duplicate link sheet', sheet);
  });

  test('cards, alerts and the inbox are accessible', async ({
    page,
    bank,
    device,
    customer,
    auditScreen,
  }) => {
    const sheet = page.getByRole('dialog');
    await openTab(page, 'Cards');
    await auditScreen('Cards empty', getHeading(page, 'No debit card yet'));
    await bank.call('issueCard', {
      accountId: customer.checkingId,
      mask: '6012',
    });
    await auditScreen('Cards', page.getByRole('switch'));
    await page.getByRole('switch').click();
    await auditScreen('card switch sheet', sheet);
    await pressSheetButton(page, 'Cancel');
    await pressButton(page, /^Reorder card/);
    await page.getByRole('radio', { name: 'Lost' }).click();
    await auditScreen('reorder sheet', getText(page, customer.mailingAddress));
    await pressSheetButton(page, 'Order a new card');
    await getDetail(page, 'Order status').waitFor();
    const cards = await listDocuments('cards', customer);
    await bank.call('advanceCardOrder', {
      cardId: cards.find(card => card.order).id,
      status: 'shipped',
      mask: '8842',
    });
    await auditScreen('Cards order', getButton(page, 'Activate this card'));
    await pressButton(page, 'Activate this card');
    await auditScreen('activation sheet', sheet);
    await pressSheetButton(page, 'Cancel');

    await device.setPermission('notifications', 'denied');
    await openTab(page, 'More');
    await auditScreen('More', getText(page, customer.fullName));
    await pressButton(page, /^Alerts/);
    await auditScreen('Alerts empty', getHeading(page, 'No alerts yet'));
    await pressButton(page, 'Add an alert');
    await getField(page, 'Alert me below').fill('1,000,000');
    await auditScreen('AlertForm', getButton(page, 'Save alert'));
    await pressButton(page, 'Save alert');
    await auditScreen('Alerts', getButton(page, CHECKING_BUTTON_NAME));
    await pressButton(page, CHECKING_BUTTON_NAME);
    await pressButton(page, 'Delete alert');
    await auditScreen('alert deletion sheet', sheet);
    await pressSheetButton(page, 'Cancel');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await openTab(page, 'Accounts');
    await pressButton(page, /^Inbox/);
    await auditScreen('Inbox', getText(page, /^New$/).first());
  });
});
