import { generateAlert } from '../../support/alerts';
import { bank } from '../../support/callers';
import { collections } from '../../support/collections';
import { createAccount, createCustomer } from '../../support/customers';
import { waitForMail } from '../../support/mail';
import { waitForDocuments } from '../../support/waitForDocuments';

let customer, accountId, alertReference;

function postAmount(amount) {
  const postings = [{ description: 'Adjustment', amount }];
  return bank.call('postTransactions', { accountId, postings });
}

beforeEach(async () => {
  customer = await createCustomer();
  accountId = await createAccount(customer.userId);
  await postAmount(300_00);
  const alert = generateAlert(customer.userId, accountId);
  alertReference = collections.alerts.doc(alert.id);
  await alertReference.set(alert);
});

test('a new alert is armed', async () => {
  const query = collections.alerts
    .where('accountId', '==', accountId)
    .where('armed', '==', true);

  expect(await waitForDocuments(query)).toMatchObject([
    { id: alertReference.id },
  ]);
});

test('a debit right after the alert is created is mailed', async () => {
  await postAmount(-150_00);

  expect(await waitForMail(customer.email)).toMatchObject([
    { subject: 'Low balance', text: expect.stringContaining('$150.00') },
  ]);
});
