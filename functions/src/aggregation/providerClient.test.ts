import * as logger from 'firebase-functions/logger';
import {
  callProvider,
  fetchAccounts,
  MAX_ACCOUNT_PAGE_COUNT,
  PROVIDER_TIMEOUT_MS,
} from './providerClient';

jest.mock('firebase-functions/logger');

const account = {
  providerAccountId: 'a',
  name: 'Checking',
  type: 'checking',
  mask: '1111',
  currency: 'USD',
  availableBalance: 100,
  currentBalance: 100,
  balanceUpdatedAt: 1,
};

function createProvider(accounts, nextCursor = null) {
  return { listAccounts: jest.fn(async () => ({ accounts, nextCursor })) };
}

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

describe('callProvider', () => {
  test('reports a request that never settles as an outage', async () => {
    jest.useFakeTimers();
    const result = callProvider(() => new Promise(() => {}));
    jest.advanceTimersByTime(PROVIDER_TIMEOUT_MS);
    await expect(result).rejects.toMatchObject({ code: 'outage' });
  });

  test('logs an untyped error without its message', async () => {
    const result = callProvider(() => Promise.reject(new Error('token-1')));
    await expect(result).rejects.toMatchObject({ code: 'outage' });
    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(logger.error.mock.calls)).not.toContain('token-1');
  });
});

describe('fetchAccounts', () => {
  test.each([
    null,
    { ...account, providerAccountId: 'b', currentBalance: 1.5 },
    { ...account, providerAccountId: 'b', currency: 'dollars' },
    { ...account, providerAccountId: '' },
  ])('skips malformed account %#', async malformedAccount => {
    const provider = createProvider([malformedAccount, account]);
    expect(await fetchAccounts(provider, 'token')).toEqual([account]);
  });

  test('returns a repeated account once', async () => {
    const provider = createProvider([account, account]);
    expect(await fetchAccounts(provider, 'token')).toEqual([account]);
  });

  test('maps an unknown type to "other"', async () => {
    const provider = createProvider([{ ...account, type: 'prepaid' }]);
    expect(await fetchAccounts(provider, 'token')).toEqual([
      { ...account, type: 'other' },
    ]);
  });

  test('fails at the page limit if the cursor never ends', async () => {
    const provider = createProvider([account], 'next');
    await expect(fetchAccounts(provider, 'token')).rejects.toMatchObject({
      code: 'outage',
    });
    expect(provider.listAccounts).toHaveBeenCalledTimes(MAX_ACCOUNT_PAGE_COUNT);
  });
});
