import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Account } from '../../../domain/accounts';
import { bankConfig } from '../../../domain/bankConfig';
import type { CallableRequest } from '../../../domain/callables';
import { type MinorUnits, toMinorUnits } from '../../../domain/money';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { postToAccounts } from '../ledger/postToAccounts';
import { readCustomer } from './customers';
import { runOperation } from './operation';

export async function readAccount(
  firestore: Firestore,
  transaction: Transaction,
  accountId: string,
): Promise<Account> {
  const { accounts } = getCollections(firestore);
  const account = (await transaction.get(accounts.doc(accountId))).data();
  if (!account) {
    throw new Refusal('notFound', `No account has id "${accountId}".`);
  }
  return account;
}

function getInitialAvailableBalance({
  type,
  creditLimit,
}: CallableRequest<'openAccount'>): MinorUnits | null {
  switch (type) {
    case 'checking':
    case 'savings':
      return toMinorUnits(0);
    case 'credit':
      return creditLimit ?? null;
    case 'loan':
    case 'investment':
      return null;
  }
}

export const openAccount: CallableHandler<'openAccount'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const reference = getCollections(firestore).accounts.doc();
  return runOperation(
    context,
    { name: 'openAccount', request, caller },
    async (transaction, now) => {
      const user = await readCustomer(firestore, transaction, request.userId);
      transaction.create(reference, {
        id: reference.id,
        userId: user.id,
        institutionId: user.ownInstitutionId,
        source: 'own',
        name: request.name,
        type: request.type,
        mask: request.mask,
        currency: bankConfig.currency,
        availableBalance: getInitialAvailableBalance(request),
        currentBalance: toMinorUnits(0),
        balanceUpdatedAt: now,
        balanceVersion: 0,
        isUnreported: false,
      });
      return { accountId: reference.id };
    },
  );
};

export const postTransactions: CallableHandler<'postTransactions'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { accountId, postings } = request;
  return runOperation(
    context,
    { name: 'postTransactions', request, caller },
    async (transaction, now) => {
      const account = await readAccount(firestore, transaction, accountId);
      const transactionIds = await postToAccounts(firestore, transaction, {
        postings: postings.map(posting => ({ ...posting, account })),
        postedAt: now,
      });
      return { transactionIds };
    },
  );
};
