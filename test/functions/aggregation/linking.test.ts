import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { ProviderError } from '../../../functions/src/aggregation/provider';
import { runInParallel } from '../../support/runInParallel';
import { createFixture, LAKESHORE, SUMMIT } from './fixture';

const summitTarget = { mode: 'new', providerInstitutionId: SUMMIT };

let fixture;
beforeEach(() => {
  fixture = createFixture();
});
afterEach(() => fixture.deleteJobDocuments());

describe('without a provider', () => {
  test.each([
    ['searchInstitutions', { query: '' }],
    ['startLink', summitTarget],
    ['completeLink', { linkSessionId: 'a' }],
    ['listLinkableAccounts', { institutionId: 'a' }],
    ['selectAccounts', { institutionId: 'a', selections: [] }],
    ['removeInstitution', { institutionId: 'a' }],
  ])('%s is refused', async (name, request) => {
    fixture.context.aggregationProvider = null;
    await expect(fixture.call(name, request)).rejects.toMatchObject({
      code: 'featureUnavailable',
    });
  });

  test('a refresh with no links succeeds', async () => {
    fixture.context.aggregationProvider = null;
    expect(await fixture.call('refreshInstitutions')).toEqual({});
  });

  test('a refresh with a link is refused', async () => {
    await fixture.connect(SUMMIT);
    fixture.context.aggregationProvider = null;
    await expect(fixture.call('refreshInstitutions')).rejects.toMatchObject({
      code: 'featureUnavailable',
    });
  });
});

test('search ignores case and surrounding spaces', async () => {
  expect(
    await fixture.call('searchInstitutions', { query: '  LAKE ' }),
  ).toEqual({
    institutions: [
      { providerInstitutionId: LAKESHORE, name: 'Lakeshore Credit Union' },
    ],
  });
});

describe('startLink', () => {
  test('refuses an unknown institution', async () => {
    await expect(fixture.connect('unknown')).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('refuses during an outage', async () => {
    await fixture.setFailure(SUMMIT, 'outage');
    await expect(fixture.call('startLink', summitTarget)).rejects.toMatchObject(
      { code: 'providerUnavailable' },
    );
  });
});

describe('completeLink', () => {
  test('stores an institution that awaits account selection', async () => {
    const { institutionId } = await fixture.connect(SUMMIT);
    expect(await fixture.readDocuments('institutions')).toEqual([
      {
        id: institutionId,
        userId: fixture.userId,
        name: 'Summit Card',
        source: 'external',
        providerInstitutionId: SUMMIT,
        linkStatus: 'active',
        syncFailure: null,
        needsAccountSelection: true,
        lastSyncAt: expect.any(Number),
        createdAt: expect.any(Number),
      },
    ]);
  });

  test('refuses until the page is finished', async () => {
    const { linkSessionId } = await fixture.call('startLink', summitTarget);
    await expect(
      fixture.call('completeLink', { linkSessionId }),
    ).rejects.toMatchObject({ code: 'linkIncomplete' });
  });

  test('refuses after the page expires', async () => {
    const session = await fixture.finishPage(summitTarget);
    fixture.advanceTime(HOUR_MS);
    await expect(fixture.call('completeLink', session)).rejects.toMatchObject({
      code: 'linkExpired',
    });
  });

  test('refuses another customer', async () => {
    const session = await fixture.finishPage(summitTarget);
    await expect(
      fixture.call('completeLink', session, 'other'),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  test('replays a lost reply after expiry and keeps one institution', async () => {
    const session = await fixture.finishPage(summitTarget);
    const lostReply = await fixture.call('completeLink', session);
    await fixture.runJobAfter(HOUR_MS);
    expect(await fixture.call('completeLink', session)).toEqual(lostReply);
    expect(await fixture.readDocuments('institutions')).toHaveLength(1);
  });

  test('creates one institution from parallel calls', async () => {
    const session = await fixture.finishPage(summitTarget);
    await runInParallel(
      [1, 2, 3].map(() => () => fixture.call('completeLink', session)),
    );
    expect(await fixture.readDocuments('institutions')).toHaveLength(1);
    expect(fixture.providerState.connections).toHaveLength(1);
  });
});

describe('a link whose first account request failed', () => {
  let session;
  beforeEach(async () => {
    session = await fixture.finishPage(summitTarget);
    jest
      .spyOn(fixture.provider, 'listAccounts')
      .mockRejectedValueOnce(new ProviderError('outage'));
    await expect(fixture.call('completeLink', session)).rejects.toMatchObject({
      code: 'providerUnavailable',
    });
  });

  test('completes on a retry', async () => {
    expect(await fixture.call('completeLink', session)).toMatchObject({
      needsAccountSelection: true,
    });
  });

  test('is revoked by a later job run if revoking fails', async () => {
    await fixture.setFailure(SUMMIT, 'outage');
    await fixture.runJobAfter(DAY_MS);
    await fixture.setFailure(SUMMIT, null);
    await fixture.runJobAfter(DAY_MS);
    expect(fixture.providerState.connections).toEqual([]);
  });

  test('is revoked by the job if it is never retried', async () => {
    await fixture.runJobAfter(DAY_MS);
    expect(fixture.providerState.connections).toEqual([]);
  });
});

test('the job deletes an old session and keeps its connection', async () => {
  await fixture.connect(SUMMIT);
  await fixture.runJobAfter(DAY_MS);
  expect(await fixture.readDocuments('linkSessions')).toEqual([]);
  expect(fixture.providerState.connections).toHaveLength(1);
});

test.each([
  ['startLink', { mode: 'reconnect' }],
  ['listLinkableAccounts', {}],
  ['selectAccounts', { selections: [] }],
])('%s refuses another customer’s institution', async (name, request) => {
  const institutionId = await fixture.linkInstitution(SUMMIT);
  await expect(
    fixture.call(name, { ...request, institutionId }, 'other'),
  ).rejects.toMatchObject({ code: 'notFound' });
});
