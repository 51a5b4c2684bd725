import { HOUR_MS } from '../../../domain/time';
import { deleteDocuments } from '../../../functions/src/deleteDocuments';
import { generateAlert } from '../../support/alerts';
import { collections } from '../../support/collections';
import { waitForDocuments } from '../../support/waitForDocuments';
import { createFixture, LAKESHORE } from '../aggregation/fixture';

const ACCOUNT_NAME = 'Share Savings';

let fixture, institutionId, noticesQuery;
beforeEach(async () => {
  fixture = createFixture();
  institutionId = await fixture.linkInstitution(LAKESHORE);
  noticesQuery = collections.notices.where('userId', '==', fixture.userId);
  const accounts = await fixture.readDocuments('accounts');
  const account = accounts.find(({ name }) => name === ACCOUNT_NAME);
  const alert = generateAlert(fixture.userId, account.id);
  await collections.alerts.doc(alert.id).set(alert);
});
afterEach(async () => {
  await fixture.deleteJobDocuments();
  await deleteDocuments(noticesQuery);
});

async function syncLowBalance() {
  fixture.advanceTime(HOUR_MS);
  await fixture.provider.controls.setBalance({
    ...fixture.getScope(LAKESHORE),
    accountName: ACCOUNT_NAME,
    availableBalance: 150_00,
    currentBalance: 150_00,
  });
  await fixture.call('refreshInstitutions');
}

test('a synced balance fires the alert', async () => {
  await syncLowBalance();

  expect(await waitForDocuments(noticesQuery)).toMatchObject([
    { body: expect.stringContaining('Share Savings has $150.00') },
  ]);
});

test('the alert survives a reconnect that reissues the ids', async () => {
  await fixture.provider.controls.reissueIds(fixture.getScope(LAKESHORE));
  await fixture.reconnect(institutionId);
  await syncLowBalance();

  expect(await waitForDocuments(noticesQuery)).toMatchObject([
    { title: 'Low balance' },
  ]);
});

test('removing the institution deletes the alert', async () => {
  await fixture.call('removeInstitution', { institutionId });

  expect(await fixture.readDocuments('alerts')).toEqual([]);
});
