import { randomUUID } from 'node:crypto';
import minBy from 'lodash/minBy';
import times from 'lodash/times';
import { addDays, calendarDateSchema } from '../../domain/calendar';
import { LINK_REDIRECT_URL } from '../../domain/callables/linking';
import {
  providerAccountSchema,
  ProviderError,
} from '../../functions/src/aggregation/provider';
import { providerTransactionSchema } from '../../functions/src/aggregation/providerTransactions';
import { fetchPages } from '../../functions/src/aggregation/transactions/fetchPages';
import { getBankDate } from '../../functions/src/clock';
import type { ProviderSandbox } from './aggregationProviderSandbox';

const TODAY = getBankDate(Date.now());
// Further back than providers keep.
const LONG_HISTORY_DAYS = 10 * 365;
const PURCHASE = {
  date: TODAY,
  description: 'Contract purchase',
  amount: -17_99,
  isPending: false,
};

async function expectProviderError(promise, code) {
  await expect(promise).rejects.toBeInstanceOf(ProviderError);
  await expect(promise).rejects.toMatchObject({ code });
}

/** Returns a first request for the first account's transactions. */
async function createPageRequest(provider, accessToken, dayCount) {
  const { accounts } = await provider.listAccounts({
    accessToken,
    cursor: null,
  });
  return {
    accessToken,
    providerAccountId: accounts[0].providerAccountId,
    cursor: null,
    startDate: addDays(TODAY, -dayCount),
    endDate: TODAY,
  };
}

/** Returns a function that applies the next update and returns all rows. */
async function createRowReader(provider, accessToken) {
  const request = await createPageRequest(provider, accessToken, 30);
  const rowsById = new Map();
  return async () => {
    const pages = await fetchPages(provider, request, async () => {});
    if (pages[0].type === 'window') {
      return pages.flatMap(page => page.transactions);
    }
    for (const { transactions, removedIds, nextCursor } of pages) {
      transactions.forEach(row => rowsById.set(row.providerTransactionId, row));
      removedIds.forEach(id => rowsById.delete(id));
      request.cursor = nextCursor;
    }
    return [...rowsById.values()];
  };
}

/** Registers the Jest tests that every `AggregationProvider` must pass. */
export function describeAggregationProvider(
  name: string,
  createSandbox: (userId: string) => Promise<ProviderSandbox>,
) {
  describe(`${name} as an AggregationProvider`, () => {
    let userId, sandbox, provider, institution, page;

    const startLink = target =>
      provider.startLink({ ...target, userId, redirectUrl: LINK_REDIRECT_URL });
    const completeLink = ({ linkToken }) =>
      provider.completeLink({ userId, linkToken });
    const listAccounts = ({ accessToken }) =>
      provider.listAccounts({ accessToken, cursor: null });

    beforeEach(async () => {
      userId = randomUUID();
      sandbox = await createSandbox(userId);
      ({ provider } = sandbox);
      [institution] = await provider.searchInstitutions({
        query: sandbox.institutionName,
      });
      page = await startLink({
        mode: 'new',
        providerInstitutionId: institution.providerInstitutionId,
      });
    });

    test('lists institutions for an empty query', async () => {
      expect(await provider.searchInstitutions({ query: '' })).not.toEqual([]);
    });

    test('starts a link on an HTTPS page that expires later', () => {
      expect(new URL(page.url).protocol).toBe('https:');
      expect(page.expiresAt).toBeGreaterThan(Date.now());
    });

    test('refuses to complete a link before the sign-in', async () => {
      await expectProviderError(completeLink(page), 'linkIncomplete');
    });

    describe('once connected', () => {
      let connection, readRows;

      async function readPurchases() {
        return (await readRows()).filter(row =>
          row.description?.startsWith(PURCHASE.description),
        );
      }

      beforeEach(async () => {
        await sandbox.signIn(page.url);
        connection = await completeLink(page);
        readRows = await createRowReader(provider, connection.accessToken);
      });

      test('completes the link again with the same connection', async () => {
        expect(await completeLink(page)).toEqual({
          ...connection,
          institution,
        });
      });

      test('refuses to complete the link for another customer', async () => {
        const request = { userId: randomUUID(), linkToken: page.linkToken };
        await expect(provider.completeLink(request)).rejects.toBeInstanceOf(
          ProviderError,
        );
      });

      test('lists valid accounts', async () => {
        const { accounts } = await listAccounts(connection);
        expect(
          providerAccountSchema.array().min(1).safeParse(accounts).error,
        ).toBeUndefined();
      });

      test('lists valid transactions', async () => {
        await sandbox.addTransaction(PURCHASE);
        expect(
          providerTransactionSchema
            .array()
            .min(1)
            .safeParse(await readRows()).error,
        ).toBeUndefined();
      });

      test('reports money out as negative minor units', async () => {
        await sandbox.addTransaction(PURCHASE);
        expect(await readPurchases()).toMatchObject([PURCHASE]);
      });

      test('lists each row once across pages', async () => {
        const descriptions = times(
          5,
          index => `${PURCHASE.description} ${index}`,
        );
        for (const description of descriptions) {
          await sandbox.addTransaction({ ...PURCHASE, description });
        }
        expect(
          (await readPurchases()).map(row => row.description).sort(),
        ).toEqual(descriptions);
      });

      test('keeps the id of an unchanged row', async () => {
        await sandbox.addTransaction(PURCHASE);
        const [expectedRow] = await readPurchases();
        expect(await readPurchases()).toEqual([expectedRow]);
      });

      test('replaces a pending row when it posts', async () => {
        await sandbox.addTransaction({ ...PURCHASE, isPending: true });
        expect(await readPurchases()).toMatchObject([{ isPending: true }]);
        await sandbox.postTransaction(PURCHASE.description);
        expect(await readPurchases()).toMatchObject([{ isPending: false }]);
      });

      test('names the pending row in replacesId, if the provider does', async () => {
        await sandbox.addTransaction({ ...PURCHASE, isPending: true });
        const [pendingRow] = await readPurchases();
        await sandbox.postTransaction(PURCHASE.description);
        const [postedRow] = await readPurchases();
        expect(postedRow.replacesId ?? null).toBe(
          sandbox.hasReplacesId ? pendingRow.providerTransactionId : null,
        );
      });

      test('gives no replacesId to a row that was never pending', async () => {
        await sandbox.addTransaction(PURCHASE);
        const [row] = await readPurchases();
        expect(row.replacesId ?? null).toBeNull();
      });

      async function fetchLongHistory() {
        const request = await createPageRequest(
          provider,
          connection.accessToken,
          LONG_HISTORY_DAYS,
        );
        const pages = await fetchPages(provider, request, async () => {});
        return {
          rows: pages.flatMap(({ transactions }) => transactions),
          historyStartDate: pages.at(-1).historyStartDate,
        };
      }

      test('reports historyStartDate as a calendar date or null', async () => {
        const { historyStartDate } = await fetchLongHistory();
        expect(
          calendarDateSchema.nullable().safeParse(historyStartDate).error,
        ).toBeUndefined();
      });

      // The sync withdraws every stored row that is absent from that date on.
      test('omits no row dated on or after historyStartDate', async () => {
        const purchases = [0, 45, 120, 400, 800, LONG_HISTORY_DAYS].map(
          dayCount => ({
            ...PURCHASE,
            date: addDays(TODAY, -dayCount),
            description: `${PURCHASE.description} ${dayCount}`,
          }),
        );
        for (const purchase of purchases) {
          await sandbox.addTransaction(purchase);
        }
        const { rows, historyStartDate } = await fetchLongHistory();
        const startDate = historyStartDate ?? minBy(rows, 'date').date;
        const expectedRows = purchases.filter(({ date }) => date >= startDate);
        expect(expectedRows).not.toEqual([]);
        expect(rows).toEqual(
          expect.arrayContaining(
            expectedRows.map(row => expect.objectContaining(row)),
          ),
        );
      });

      test('stops listing a removed row', async () => {
        await sandbox.addTransaction(PURCHASE);
        await readRows();
        await sandbox.removeTransaction(PURCHASE.description);
        expect(await readPurchases()).toEqual([]);
      });

      test('reports an expired login', async () => {
        await sandbox.expireLogin();
        await expectProviderError(listAccounts(connection), 'loginRequired');
        await expectProviderError(readRows(), 'loginRequired');
      });

      async function reconnectExpiredLogin() {
        await sandbox.expireLogin();
        const reconnectPage = await startLink({
          mode: 'reconnect',
          accessToken: connection.accessToken,
        });
        await sandbox.signIn(reconnectPage.url);
        return completeLink(reconnectPage);
      }

      test('restores access with a reconnect', async () => {
        const { accounts } = await listAccounts(await reconnectExpiredLogin());
        expect(accounts).not.toEqual([]);
      });

      test('keeps connectionId through a reconnect', async () => {
        const { connectionId } = await reconnectExpiredLogin();
        expect(connectionId).toBe(connection.connectionId);
      });

      test('revokes access repeatably', async () => {
        await provider.revokeAccess(connection);
        await provider.revokeAccess(connection);
        await expectProviderError(listAccounts(connection), 'revoked');
      });

      test('names the connection in an authentic webhook', async () => {
        const events = await provider.verifyWebhook(
          await sandbox.captureWebhook(),
        );
        expect(events).toEqual([{ connectionId: connection.connectionId }]);
      });

      test('refuses a webhook whose body was changed', async () => {
        const webhook = await sandbox.captureWebhook();
        const rawBody = Buffer.concat([webhook.rawBody, Buffer.from(' ')]);
        expect(
          await provider.verifyWebhook({ ...webhook, rawBody }),
        ).toBeNull();
      });

      test('refuses a webhook with no signature', async () => {
        const { rawBody } = await sandbox.captureWebhook();
        expect(
          await provider.verifyWebhook({ rawBody, headers: {} }),
        ).toBeNull();
      });
    });
  });
}
