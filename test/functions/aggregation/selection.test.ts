import { accountSchema } from '../../../domain/accounts';
import { HOUR_MS } from '../../../domain/time';
import { ProviderError } from '../../../functions/src/aggregation/provider';
import { runInParallel } from '../../support/runInParallel';
import { createFixture, FARHARBOR, LAKESHORE, selectAsNew } from './fixture';

let fixture;
beforeEach(() => {
  fixture = createFixture();
});
afterEach(() => fixture.deleteJobDocuments());

describe('after a completed link', () => {
  let institutionId, savings, loan;
  beforeEach(async () => {
    ({ institutionId } = await fixture.connect(LAKESHORE));
    [savings, loan] = await fixture.listLinkable(institutionId);
  });

  function selectAccounts(...accounts) {
    return fixture.call('selectAccounts', {
      institutionId,
      selections: selectAsNew(accounts),
    });
  }

  test('only the selected account is stored, with its balance', async () => {
    await selectAccounts(loan);
    expect(await fixture.readDocuments('accounts')).toMatchObject([
      {
        institutionId,
        source: 'external',
        name: 'Auto Loan',
        mask: '5518',
        currentBalance: -900_000,
      },
    ]);
  });

  test('a selection clears needsAccountSelection', async () => {
    await selectAccounts(savings);
    expect(await fixture.readDocuments('institutions')).toMatchObject([
      { needsAccountSelection: false },
    ]);
  });

  test('parallel equal selections store the account once', async () => {
    await runInParallel([
      () => selectAccounts(savings),
      () => selectAccounts(savings),
    ]);
    expect(await fixture.readDocuments('accounts')).toHaveLength(1);
  });

  test('a selected account is no longer offered', async () => {
    await selectAccounts(savings);
    expect(await fixture.listLinkable(institutionId)).toEqual([loan]);
  });

  test('a later selection adds to the accounts', async () => {
    await selectAccounts(savings);
    await selectAccounts(loan);
    expect(await fixture.readDocuments('accounts')).toMatchObject([
      { name: 'Auto Loan' },
      { name: 'Share Savings' },
    ]);
  });

  test('an empty first selection is refused', async () => {
    await expect(selectAccounts()).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  test('an empty later selection keeps the accounts', async () => {
    await selectAccounts(savings);
    await selectAccounts();
    expect(await fixture.readDocuments('accounts')).toHaveLength(1);
  });

  test('a selection that repeats an account is refused', async () => {
    await expect(selectAccounts(loan, loan)).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  test('a selection with an unknown account stores nothing', async () => {
    await expect(
      selectAccounts(loan, { providerAccountId: 'unknown' }),
    ).rejects.toMatchObject({ code: 'conflict' });
    expect(await fixture.readDocuments('accounts')).toEqual([]);
  });

  test('a failure of one account’s transactions does not block the listing', async () => {
    await selectAccounts(savings);
    jest
      .spyOn(fixture.provider, 'listTransactions')
      .mockRejectedValue(new ProviderError('outage'));
    fixture.advanceTime(HOUR_MS);
    expect(await fixture.listLinkable(institutionId)).toEqual([loan]);
  });

  test.each([
    ['loginRequired', 'reconnectRequired'],
    ['outage', 'providerUnavailable'],
  ])('a later listing during %s is refused with %s', async (failure, code) => {
    await fixture.setFailure(LAKESHORE, failure);
    fixture.advanceTime(HOUR_MS);
    await expect(fixture.listLinkable(institutionId)).rejects.toMatchObject({
      code,
    });
  });
});

test('unusual accounts from several pages are stored as reported', async () => {
  await fixture.linkInstitution(FARHARBOR);
  const accounts = accountSchema
    .strict()
    .array()
    .parse(await fixture.readDocuments('accounts'));
  expect(accounts).toMatchObject([
    { name: 'Prepaid Wallet', type: 'other' },
    { mask: '7A', availableBalance: 0, currentBalance: 2_000 },
    { availableBalance: null, currentBalance: null },
    { mask: null, availableBalance: null, currentBalance: 41_000 },
    { currency: 'JPY', currentBalance: 50_000 },
  ]);
});
