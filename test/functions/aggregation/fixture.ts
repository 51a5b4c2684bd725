import { randomUUID } from 'node:crypto';
import { linkingCallables } from '../../../domain/callables/linking';
import { aggregationHandlers } from '../../../functions/src/aggregation/handlers';
import { syncDueInstitutions } from '../../../functions/src/aggregation/syncJob';
import { handleWebhook } from '../../../functions/src/aggregation/webhook';
import { deleteDocuments } from '../../../functions/src/deleteDocuments';
import { FakeProvider } from '../../fakes/provider/fakeProvider';
import { FAKE_INSTITUTIONS } from '../../fakes/provider/institutions';
import { createEmptyState } from '../../fakes/provider/state';
import { createTestContext } from '../../support/context';

export const SUMMIT = 'summit-card';
export const LAKESHORE = 'lakeshore-credit-union';
export const COPPERFIELD = 'copperfield-bank';
export const FARHARBOR = 'farharbor-international';
/** Has two accounts with the same type, mask and name. */
export const AMBIGUOUS_BANK = 'ambiguous-bank';

// In the past, so that the job finds no other suite's documents due.
const START_TIME = Date.UTC(2020, 0, 1);

const FIRST_LOGIN = { username: 'first', password: randomUUID() };
export const SECOND_LOGIN = { username: 'second', password: randomUUID() };

const ambiguousBank = {
  providerInstitutionId: AMBIGUOUS_BANK,
  name: 'Ambiguous Bank',
  brandColor: '#000',
  transactionForm: 'cursor',
  accounts: [100, 200].map(balance => ({
    name: 'Savings',
    type: 'savings',
    mask: '01',
    currency: 'USD',
    availableBalance: balance,
    currentBalance: balance,
  })),
};

export function selectAsNew(accounts) {
  return accounts.map(({ providerAccountId }) => ({
    providerAccountId,
    matchedAccountId: null,
  }));
}

/** A new customer with a provider and a clock of their own. */
export function createFixture(providerOptions = {}) {
  const userId = randomUUID();
  let now = START_TIME;
  const providerState = createEmptyState();
  const provider = new FakeProvider({
    logins: [FIRST_LOGIN, SECOND_LOGIN],
    institutions: [...FAKE_INSTITUTIONS, ambiguousBank],
    state: providerState,
    getTime: () => now,
    deliverWebhook: webhook => handleWebhook(context, webhook),
    ...providerOptions,
  });
  const context = createTestContext({ aggregationProvider: provider });
  context.clock.setEpochMs(now);

  function advanceTime(durationMs) {
    now += durationMs;
    context.clock.setEpochMs(now);
  }

  async function call(name, request = {}, callerId = userId) {
    const { request: requestSchema, result: resultSchema } =
      linkingCallables[name];
    const caller = { userId: callerId, sessionId: 'session' };
    return resultSchema.parse(
      await aggregationHandlers[name](
        context,
        requestSchema.parse(request),
        caller,
      ),
    );
  }

  async function readDocuments(collectionName) {
    const { docs } = await context.firestore
      .collection(collectionName)
      .where('userId', '==', userId)
      .get();
    return docs
      .map(document => document.data())
      .sort(
        (a, b) =>
          (a.name ?? '').localeCompare(b.name ?? '') ||
          a.id.localeCompare(b.id),
      );
  }

  /** Starts a link and signs in on the provider's page. */
  async function finishPage(target, login = FIRST_LOGIN) {
    const { linkSessionId, url } = await call('startLink', target);
    provider.submitLogin(provider.findLinkPage(url.split('/').at(-1)), login);
    return { linkSessionId };
  }

  async function connect(providerInstitutionId, login = FIRST_LOGIN) {
    return call(
      'completeLink',
      await finishPage({ mode: 'new', providerInstitutionId }, login),
    );
  }

  async function reconnect(institutionId) {
    return call(
      'completeLink',
      await finishPage({ mode: 'reconnect', institutionId }),
    );
  }

  async function listLinkable(institutionId) {
    return (await call('listLinkableAccounts', { institutionId })).accounts;
  }

  /** Connects, selects every offered account, and returns the institution id. */
  async function linkInstitution(providerInstitutionId, login = FIRST_LOGIN) {
    const { institutionId } = await connect(providerInstitutionId, login);
    const selections = selectAsNew(await listLinkable(institutionId));
    await call('selectAccounts', { institutionId, selections });
    return institutionId;
  }

  /** Starts a refresh whose provider response waits for the returned function. */
  async function startPausedRefresh() {
    const listAccounts = provider.listAccounts.bind(provider);
    const paused = new Promise(notifyPaused => {
      jest
        .spyOn(provider, 'listAccounts')
        .mockImplementationOnce(request =>
          listAccounts(request).finally(() => new Promise(notifyPaused)),
        );
    });
    const refresh = call('refreshInstitutions');
    const resume = await paused;
    return () => {
      resume();
      return refresh;
    };
  }

  return {
    userId,
    context,
    provider,
    providerState,
    call,
    advanceTime,
    readDocuments,
    finishPage,
    connect,
    reconnect,
    listLinkable,
    linkInstitution,
    startPausedRefresh,
    getScope: providerInstitutionId => ({ userId, providerInstitutionId }),
    setFailure: (providerInstitutionId, failure) =>
      provider.controls.setFailure({ userId, providerInstitutionId, failure }),
    /** Deletes the documents that a later test's job run would process. */
    async deleteJobDocuments() {
      for (const name of ['providerLinks', 'linkSessions']) {
        await deleteDocuments(
          context.firestore.collection(name).where('userId', '==', userId),
        );
      }
    },
    runJobAfter(durationMs) {
      advanceTime(durationMs);
      return syncDueInstitutions(context);
    },
  };
}
