import { DAY_MS } from '../../../domain/time';
import { ProviderError } from '../../../functions/src/aggregation/provider';
import { runInParallel } from '../../support/runInParallel';
import {
  AMBIGUOUS_BANK,
  COPPERFIELD,
  createFixture,
  FARHARBOR,
  LAKESHORE,
  SECOND_LOGIN,
  selectAsNew,
  SUMMIT,
} from './fixture';

let fixture;
beforeEach(() => {
  fixture = createFixture();
});
afterEach(() => fixture.deleteJobDocuments());

async function readAccountIds() {
  return (await fixture.readDocuments('accounts')).map(({ id }) => id);
}

async function expectReportedAccounts(accountIds) {
  await fixture.call('refreshInstitutions');
  expect(await fixture.readDocuments('institutions')).toMatchObject([
    { linkStatus: 'active', syncFailure: null },
  ]);
  expect(await fixture.readDocuments('accounts')).toMatchObject(
    accountIds.map(id => ({ id, isUnreported: false })),
  );
}

describe('a linked login', () => {
  let institutionId, accountIds;
  beforeEach(async () => {
    institutionId = await fixture.linkInstitution(LAKESHORE);
    accountIds = await readAccountIds();
  });

  test.each(['loginRequired', 'revoked'])(
    'recovers from %s by a reconnect',
    async failure => {
      await fixture.setFailure(LAKESHORE, failure);
      await fixture.call('refreshInstitutions');
      await fixture.reconnect(institutionId);
      expect(await fixture.readDocuments('institutions')).toMatchObject([
        {
          linkStatus: 'active',
          syncFailure: null,
          needsAccountSelection: false,
        },
      ]);
    },
  );

  test('keeps its accounts when a reconnect reissues the ids', async () => {
    await fixture.provider.controls.reissueIds(fixture.getScope(LAKESHORE));
    await fixture.reconnect(institutionId);
    await expectReportedAccounts(accountIds);
  });

  async function reconnectWithFailedAccountRequest() {
    jest
      .spyOn(fixture.provider, 'listAccounts')
      .mockRejectedValueOnce(new ProviderError('outage'));
    await expect(fixture.reconnect(institutionId)).rejects.toMatchObject({
      code: 'providerUnavailable',
    });
  }

  test('keeps its connection after an incomplete reconnect', async () => {
    await reconnectWithFailedAccountRequest();
    await fixture.runJobAfter(DAY_MS);
    await expectReportedAccounts(accountIds);
  });

  describe('whose connection the provider has ended', () => {
    beforeEach(() =>
      fixture.provider.revokeAccess(fixture.providerState.connections[0]),
    );

    test('keeps the new connection of a reconnect', async () => {
      await fixture.reconnect(institutionId);
      await fixture.runJobAfter(DAY_MS);
      await expectReportedAccounts(accountIds);
    });

    test('revokes the new connection of an incomplete reconnect', async () => {
      await reconnectWithFailedAccountRequest();
      await fixture.runJobAfter(DAY_MS);
      expect(fixture.providerState.connections).toEqual([]);
    });

    test('keeps one connection after two overlapping reconnects', async () => {
      const session = await fixture.finishPage({
        mode: 'reconnect',
        institutionId,
      });
      await fixture.reconnect(institutionId);
      await fixture.call('completeLink', session);
      const [{ accessToken }] = await fixture.readDocuments('providerLinks');
      expect(fixture.providerState.connections).toMatchObject([
        { accessToken },
      ]);
    });
  });

  test('ignores a sync failure that began before a reconnect', async () => {
    await fixture.setFailure(LAKESHORE, 'loginRequired');
    const finishRefresh = await fixture.startPausedRefresh();
    await fixture.reconnect(institutionId);
    await finishRefresh();
    expect(await fixture.readDocuments('institutions')).toMatchObject([
      { linkStatus: 'active' },
    ]);
  });

  test('merges a new link into the existing institution', async () => {
    expect(await fixture.connect(LAKESHORE)).toEqual({
      institutionId,
      needsAccountSelection: false,
    });
    await expectReportedAccounts(accountIds);
  });

  test('merges a new link after an account closed while it needed a login', async () => {
    await fixture.setFailure(LAKESHORE, 'loginRequired');
    await fixture.call('refreshInstitutions');
    await fixture.provider.controls.closeAccount({
      ...fixture.getScope(LAKESHORE),
      accountName: 'Auto Loan',
    });
    expect(await fixture.connect(LAKESHORE)).toMatchObject({ institutionId });
  });

  test('revokes the connection that a new link replaces', async () => {
    await fixture.connect(LAKESHORE);
    const [{ accessToken }] = await fixture.readDocuments('providerLinks');
    expect(fixture.providerState.connections).toMatchObject([{ accessToken }]);
  });

  test('leaves a failed revocation of the replaced connection to the job', async () => {
    jest
      .spyOn(fixture.provider, 'revokeAccess')
      .mockRejectedValueOnce(new ProviderError('outage'));
    await fixture.connect(LAKESHORE);
    expect(fixture.providerState.connections).toHaveLength(2);
    await fixture.runJobAfter(DAY_MS);
    expect(fixture.providerState.connections).toHaveLength(1);
  });
});

test('parallel new links of one login create one institution', async () => {
  await runInParallel([
    () => fixture.connect(LAKESHORE),
    () => fixture.connect(LAKESHORE),
  ]);
  expect(await fixture.readDocuments('institutions')).toHaveLength(1);
});

describe('a reconnect with ambiguous accounts', () => {
  let institutionId, accountIds, result, linkable;
  beforeEach(async () => {
    institutionId = await fixture.linkInstitution(AMBIGUOUS_BANK);
    accountIds = await readAccountIds();
    await fixture.provider.controls.reissueIds(
      fixture.getScope(AMBIGUOUS_BANK),
    );
    result = await fixture.reconnect(institutionId);
    linkable = await fixture.listLinkable(institutionId);
  });

  function selectMatches(matchedIds) {
    const selections = linkable.map(({ providerAccountId }, index) => ({
      providerAccountId,
      matchedAccountId: matchedIds[index],
    }));
    return fixture.call('selectAccounts', { institutionId, selections });
  }

  test('needs account selection', () => {
    expect(result.needsAccountSelection).toBe(true);
  });

  test('lists the possible matches', () => {
    expect(linkable.map(account => new Set(account.possibleMatchIds))).toEqual([
      new Set(accountIds),
      new Set(accountIds),
    ]);
  });

  test('applies the customer’s matches', async () => {
    await selectMatches([accountIds[1], accountIds[0]]);
    expect(await fixture.readDocuments('accounts')).toMatchObject([
      { id: accountIds[0], currentBalance: 200, isUnreported: false },
      { id: accountIds[1], currentBalance: 100, isUnreported: false },
    ]);
  });

  test('refuses two matches with one account', async () => {
    await expect(
      selectMatches([accountIds[0], accountIds[0]]),
    ).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('refuses a match that was not offered', async () => {
    await expect(selectMatches([accountIds[0], 'other'])).rejects.toMatchObject(
      { code: 'conflict' },
    );
  });
});

describe('an account that returns with a new id and name', () => {
  let institutionId, accountIds;
  beforeEach(async () => {
    institutionId = await fixture.linkInstitution(SUMMIT);
    accountIds = await readAccountIds();
    const { provider } = fixture;
    const summit = provider.getInstitution(SUMMIT);
    jest.spyOn(provider, 'getInstitution').mockReturnValue({
      ...summit,
      accounts: [{ ...summit.accounts[0], name: 'Premier Card' }],
    });
    await provider.controls.reissueIds(fixture.getScope(SUMMIT));
  });

  test('needs account selection after a reconnect', async () => {
    expect(await fixture.reconnect(institutionId)).toMatchObject({
      needsAccountSelection: true,
    });
  });

  test('stays one account when the customer matches it', async () => {
    await fixture.reconnect(institutionId);
    const [{ providerAccountId }] = await fixture.listLinkable(institutionId);
    await fixture.call('selectAccounts', {
      institutionId,
      selections: [{ providerAccountId, matchedAccountId: accountIds[0] }],
    });
    await expectReportedAccounts(accountIds);
  });

  test('is offered as a possible match in a new link', async () => {
    const newLink = await fixture.connect(SUMMIT);
    expect(await fixture.listLinkable(newLink.institutionId)).toMatchObject([
      { name: 'Premier Card', possibleMatchIds: accountIds },
    ]);
  });
});

describe('a second login', () => {
  test('is revoked if it sees only a joint account of the first', async () => {
    const institutionId = await fixture.linkInstitution(COPPERFIELD);
    await fixture.provider.controls.closeAccount({
      ...fixture.getScope(COPPERFIELD),
      accountName: 'High-Yield Savings',
    });
    expect(await fixture.connect(COPPERFIELD, SECOND_LOGIN)).toMatchObject({
      institutionId,
    });
    expect(fixture.providerState.connections).toMatchObject([
      { loginIndex: 0 },
    ]);
  });

  test('is not offered a joint account that is already linked', async () => {
    await fixture.linkInstitution(COPPERFIELD);
    const { institutionId } = await fixture.connect(COPPERFIELD, SECOND_LOGIN);
    expect(await fixture.listLinkable(institutionId)).toMatchObject([
      { name: 'High-Yield Savings', possibleMatchIds: [] },
    ]);
  });

  test('stores a joint account once when both logins select it in parallel', async () => {
    const connections = [
      await fixture.connect(COPPERFIELD),
      await fixture.connect(COPPERFIELD, SECOND_LOGIN),
    ];
    const requests = await Promise.all(
      connections.map(async ({ institutionId }) => ({
        institutionId,
        selections: selectAsNew(await fixture.listLinkable(institutionId)),
      })),
    );
    await runInParallel(
      requests.map(request => () => fixture.call('selectAccounts', request)),
    );
    expect(await fixture.readDocuments('accounts')).toMatchObject([
      { name: 'High-Yield Savings' },
      { name: 'High-Yield Savings' },
      { name: 'Joint Checking' },
    ]);
  });

  test('leaves an account without a mask for the customer to match', async () => {
    await fixture.linkInstitution(FARHARBOR);
    const linked = (await fixture.readDocuments('accounts')).find(
      ({ mask }) => mask === null,
    );
    const { institutionId } = await fixture.connect(FARHARBOR, SECOND_LOGIN);
    expect(await fixture.listLinkable(institutionId)).toContainEqual(
      expect.objectContaining({ mask: null, possibleMatchIds: [linked.id] }),
    );
  });
});
