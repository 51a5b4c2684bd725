import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { ProviderError } from '../../../functions/src/aggregation/provider';
import { collections } from '../../support/collections';
import { createFixture, LAKESHORE, SUMMIT } from './fixture';

let fixture, institutionId;
beforeEach(async () => {
  fixture = createFixture();
  institutionId = await fixture.linkInstitution(SUMMIT);
  await addTransaction('Rewards Card');
});
afterEach(() => fixture.deleteJobDocuments());

async function addTransaction(accountName) {
  const account = (await fixture.readDocuments('accounts')).find(
    ({ name }) => name === accountName,
  );
  const reference = fixture.context.firestore.collection('transactions').doc();
  await reference.set({
    id: reference.id,
    userId: fixture.userId,
    accountId: account.id,
  });
}

function removeInstitution() {
  return fixture.call('removeInstitution', { institutionId });
}

async function readLinkDocuments() {
  const collectionNames = [
    'institutions',
    'providerLinks',
    'accounts',
    'transactions',
  ];
  return (await Promise.all(collectionNames.map(fixture.readDocuments))).flat();
}

test('revokes the connection', async () => {
  await removeInstitution();
  expect(fixture.providerState.connections).toEqual([]);
});

test('deletes the institution with its token, accounts and transactions', async () => {
  await removeInstitution();
  expect(await readLinkDocuments()).toEqual([]);
});

test('keeps the data of other institutions', async () => {
  await fixture.linkInstitution(LAKESHORE);
  await addTransaction('Auto Loan');
  await removeInstitution();
  expect(await fixture.readDocuments('accounts')).toHaveLength(2);
  expect(await fixture.readDocuments('transactions')).toHaveLength(1);
});

test('is repeatable', async () => {
  await removeInstitution();
  expect(await removeInstitution()).toEqual({});
});

test('completes if the provider reports the connection as revoked', async () => {
  jest
    .spyOn(fixture.provider, 'revokeAccess')
    .mockRejectedValueOnce(new ProviderError('revoked'));
  await removeInstitution();
  expect(await readLinkDocuments()).toEqual([]);
});

test('has no effect when another customer requests it', async () => {
  const documents = await readLinkDocuments();
  await fixture.call('removeInstitution', { institutionId }, 'other');
  expect(await readLinkDocuments()).toEqual(documents);
});

test('refuses to remove the own bank', async () => {
  const { id } = await fixture.context.firestore
    .collection('institutions')
    .add({ userId: fixture.userId, source: 'own' });
  await expect(
    fixture.call('removeInstitution', { institutionId: id }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('a sync that ends after the removal recreates nothing', async () => {
  const finishRefresh = await fixture.startPausedRefresh();
  await removeInstitution();
  await finishRefresh();
  expect(await readLinkDocuments()).toEqual([]);
});

describe('a reconnect that ends after the removal', () => {
  beforeEach(async () => {
    const session = await fixture.finishPage({
      mode: 'reconnect',
      institutionId,
    });
    await removeInstitution();
    await expect(fixture.call('completeLink', session)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('recreates nothing', async () => {
    expect(await readLinkDocuments()).toEqual([]);
  });

  test('is revoked by the job', async () => {
    await fixture.runJobAfter(DAY_MS);
    expect(fixture.providerState.connections).toEqual([]);
  });
});

describe('when revoking fails transiently', () => {
  beforeEach(async () => {
    const [{ id: accountId, userId }] = await fixture.readDocuments('accounts');
    await collections.photos.add({ userId, accountId });
    await fixture.setFailure(SUMMIT, 'outage');
    await removeInstitution();
    await fixture.setFailure(SUMMIT, null);
  });

  test('the institution stays marked as removed through a refresh', async () => {
    await fixture.call('refreshInstitutions');
    expect(await fixture.readDocuments('institutions')).toMatchObject([
      { linkStatus: 'removed', syncFailure: null },
    ]);
  });

  test.each(['accounts', 'transactions', 'photos'])(
    'the %s are deleted at once',
    async collectionName => {
      expect(await fixture.readDocuments(collectionName)).toEqual([]);
    },
  );

  test('the job finishes the removal', async () => {
    await fixture.runJobAfter(MINUTE_MS);
    expect(fixture.providerState.connections).toEqual([]);
    expect(await readLinkDocuments()).toEqual([]);
  });

  test('the job keeps a new link of the same login', async () => {
    const newInstitutionId = await fixture.linkInstitution(SUMMIT);
    await fixture.runJobAfter(HOUR_MS);
    expect(await fixture.readDocuments('accounts')).toMatchObject([
      { institutionId: newInstitutionId },
    ]);
  });
});
