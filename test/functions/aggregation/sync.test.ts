import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { ProviderError } from '../../../functions/src/aggregation/provider';
import { LEASE_DURATION_MS } from '../../../functions/src/aggregation/syncLease';
import { SYNC_INTERVAL_MS } from '../../../functions/src/aggregation/syncSchedule';
import { COPPERFIELD, createFixture, LAKESHORE, SUMMIT } from './fixture';

jest.mock('firebase-functions/logger');

let fixture, initialCard;
beforeEach(async () => {
  fixture = createFixture();
  await fixture.linkInstitution(SUMMIT);
  initialCard = await readCard();
});
afterEach(() => fixture.deleteJobDocuments());

async function readCard() {
  return (await fixture.readDocuments('accounts')).find(
    ({ name }) => name === 'Rewards Card',
  );
}

async function readFailures() {
  return (await fixture.readDocuments('institutions')).map(
    ({ syncFailure }) => syncFailure,
  );
}

function setCardBalance(currentBalance) {
  return fixture.provider.controls.setBalance({
    ...fixture.getScope(SUMMIT),
    accountName: 'Rewards Card',
    availableBalance: null,
    currentBalance,
  });
}

function refreshInstitutions() {
  return fixture.call('refreshInstitutions');
}

async function refreshWithCard(changes) {
  const [link] = await fixture.readDocuments('providerLinks');
  jest.spyOn(fixture.provider, 'listAccounts').mockResolvedValueOnce({
    accounts: [{ ...link.reportedAccounts[0], ...changes }],
    nextCursor: null,
  });
  await refreshInstitutions();
}

describe('a refresh', () => {
  test('writes the balance with a higher version', async () => {
    await setCardBalance(-500);
    await refreshInstitutions();
    expect(await readCard()).toMatchObject({
      currentBalance: -500,
      balanceVersion: initialCard.balanceVersion + 1,
    });
  });

  test('stores the time of the data, not of the sync', async () => {
    const balanceUpdatedAt = initialCard.balanceUpdatedAt + MINUTE_MS;
    fixture.advanceTime(HOUR_MS);
    await refreshWithCard({ balanceUpdatedAt });
    expect(await readCard()).toMatchObject({ balanceUpdatedAt });
  });

  test('ignores a balance older than the stored one', async () => {
    await refreshWithCard({ balanceUpdatedAt: 1, currentBalance: -1 });
    expect(await readCard()).toEqual(initialCard);
  });

  test('marks an unreported account and keeps its balance', async () => {
    await fixture.provider.controls.closeAccount({
      ...fixture.getScope(SUMMIT),
      accountName: 'Rewards Card',
    });
    await refreshInstitutions();
    expect(await readCard()).toEqual({ ...initialCard, isUnreported: true });
  });

  test('clears the mark when the account is reported again', async () => {
    await refreshWithCard({ providerAccountId: 'other' });
    await refreshInstitutions();
    expect(await readCard()).toMatchObject({ isUnreported: false });
  });

  test('updates the accounts beside a malformed one', async () => {
    await fixture.linkInstitution(LAKESHORE);
    await fixture.provider.controls.setBalance({
      ...fixture.getScope(LAKESHORE),
      accountName: 'Auto Loan',
      availableBalance: null,
      currentBalance: 0.5,
    });
    await refreshInstitutions();
    expect(await fixture.readDocuments('accounts')).toMatchObject([
      { name: 'Auto Loan', currentBalance: -900_000, isUnreported: true },
      { name: 'Rewards Card', balanceVersion: 2 },
      { name: 'Share Savings', balanceVersion: 2 },
    ]);
  });
});

describe('with one rate-limited bank, one that needs a login and one healthy', () => {
  beforeEach(async () => {
    await fixture.linkInstitution(COPPERFIELD);
    await fixture.linkInstitution(LAKESHORE);
    await fixture.setFailure(COPPERFIELD, 'rateLimited');
    await fixture.setFailure(LAKESHORE, 'loginRequired');
    await setCardBalance(-500);
    await refreshInstitutions();
  });

  test('the healthy bank is updated', async () => {
    expect(await readCard()).toMatchObject({ currentBalance: -500 });
  });

  test('each failing bank names its own cause', async () => {
    expect(await fixture.readDocuments('institutions')).toMatchObject([
      { linkStatus: 'needsReauth', syncFailure: 'rateLimited' },
      { linkStatus: 'needsReauth', syncFailure: 'loginRequired' },
      { linkStatus: 'active', syncFailure: null },
    ]);
  });

  test('the rate-limited bank recovers without the customer', async () => {
    await fixture.setFailure(COPPERFIELD, null);
    await fixture.runJobAfter(MINUTE_MS);
    expect(await readFailures()).toEqual([null, 'loginRequired', null]);
  });
});

describe('the job', () => {
  test('skips a link that is not due', async () => {
    await fixture.runJobAfter(SYNC_INTERVAL_MS - 1);
    expect(await readCard()).toEqual(initialCard);
  });

  test('syncs a link that is due', async () => {
    await setCardBalance(-500);
    await fixture.runJobAfter(SYNC_INTERVAL_MS);
    expect(await readCard()).toMatchObject({ currentBalance: -500 });
  });

  test('does not retry a link that needs a login', async () => {
    jest
      .spyOn(fixture.provider, 'listAccounts')
      .mockRejectedValueOnce(new ProviderError('loginRequired'));
    await refreshInstitutions();
    await fixture.runJobAfter(SYNC_INTERVAL_MS);
    expect(await readFailures()).toEqual(['loginRequired']);
  });

  test('doubles the delay after a second failure', async () => {
    await fixture.setFailure(SUMMIT, 'outage');
    await refreshInstitutions();
    await fixture.runJobAfter(MINUTE_MS);
    await fixture.setFailure(SUMMIT, null);
    await fixture.runJobAfter(MINUTE_MS);
    expect(await readFailures()).toEqual(['outage']);
    await fixture.runJobAfter(MINUTE_MS);
    expect(await readFailures()).toEqual([null]);
  });
});

test('a retry-after delays both the job and a refresh', async () => {
  jest
    .spyOn(fixture.provider, 'listAccounts')
    .mockRejectedValueOnce(new ProviderError('rateLimited', HOUR_MS));
  await refreshInstitutions();
  await fixture.runJobAfter(HOUR_MS - 1);
  await refreshInstitutions();
  expect(await readFailures()).toEqual(['rateLimited']);
  await fixture.runJobAfter(1);
  expect(await readFailures()).toEqual([null]);
});

describe('the lease', () => {
  test('allows one sync per link at a time', async () => {
    const finishRefresh = await fixture.startPausedRefresh();
    await refreshInstitutions();
    await finishRefresh();
    expect(fixture.provider.listAccounts).toHaveBeenCalledTimes(1);
  });

  test('discards the result of a sync that outlived it', async () => {
    const finishRefresh = await fixture.startPausedRefresh();
    fixture.advanceTime(LEASE_DURATION_MS);
    await fixture.setFailure(SUMMIT, 'revoked');
    await refreshInstitutions();
    await finishRefresh();
    expect(await readFailures()).toEqual(['revoked']);
  });
});
