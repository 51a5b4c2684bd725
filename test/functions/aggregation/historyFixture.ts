import { EMPTY_ANNOTATION } from '../../../domain/history/annotations';
import { FAKE_INSTITUTIONS } from '../../fakes/provider/institutions';
import { collections } from '../../support/collections';
import { readDigestRows } from '../../support/digests';
import { createFixture, SUMMIT } from './fixture';

export const TRANSACTION_FORMS = ['cursor', 'window'];

/** A customer whose one account has `transactions` when it is linked. */
export async function createHistoryFixture(
  transactionForm,
  transactions = [],
  transactionPageSize = 50,
) {
  const fixture = createFixture({
    institutions: FAKE_INSTITUTIONS.map(institution => ({
      ...institution,
      transactionForm,
    })),
    transactionPageSize,
  });
  const { provider, context, userId } = fixture;
  const scope = { ...fixture.getScope(SUMMIT), accountName: 'Rewards Card' };
  const callControl = (name, request = {}) =>
    provider.controls[name]({ ...scope, ...request });
  const refreshLinks = () => fixture.call('refreshInstitutions');

  await callControl('replaceTransactions', { transactions });
  const institutionId = await fixture.linkInstitution(SUMMIT);

  async function refreshWithFailedPage(pageIndex) {
    const listTransactions = provider.listTransactions.bind(provider);
    let requestCount = 0;
    const spy = jest
      .spyOn(provider, 'listTransactions')
      .mockImplementation(request =>
        requestCount++ === pageIndex
          ? Promise.reject(new Error('connection reset'))
          : listTransactions(request),
      );
    await refreshLinks();
    spy.mockRestore();
  }

  /** Simulates a process that dies after `commitCount` write transactions. */
  async function refreshWithCrash(commitCount) {
    const { firestore } = context;
    const runTransaction = firestore.runTransaction.bind(firestore);
    let remainingCount = commitCount;
    const spy = jest
      .spyOn(firestore, 'runTransaction')
      .mockImplementation((task, options) =>
        options?.readOnly || remainingCount-- > 0
          ? runTransaction(task, options)
          : Promise.reject(new Error('process terminated')),
      );
    await refreshLinks();
    spy.mockRestore();
  }

  return {
    ...fixture,
    institutionId,
    callControl,
    refreshLinks,
    refreshWithFailedPage,
    refreshWithCrash,
    readRows: () => readDigestRows(userId),
    async reconnectWithNewIds() {
      await callControl('reissueIds');
      await fixture.reconnect(institutionId);
    },
    async annotateRow({ id, accountId }, content) {
      const reference = collections.annotations.doc(id);
      const stored = (await reference.get()).data() ?? EMPTY_ANNOTATION;
      await reference.set({ ...stored, id, userId, accountId, ...content });
    },
    /** Joins each row with its annotation, as the app does. */
    async readAnnotatedRows() {
      const annotations = await fixture.readDocuments('annotations');
      return (await readDigestRows(userId)).map(row => ({
        ...annotations.find(({ id }) => id === row.id),
        ...row,
      }));
    },
  };
}
