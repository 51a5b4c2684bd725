import type { Firestore } from 'firebase-admin/firestore';
import type { Account } from '../../../domain/accounts';
import type { CalendarDate } from '../../../domain/calendar';
import type { Order } from '../../../domain/movements/order';
import type { Payee } from '../../../domain/payees';
import { Refusal } from '../../../domain/refusals';
import { createUnenrolledRefusal, type UserRecord } from '../bank/customers';
import { getCollections } from '../collections';
import { getUsageReference, type LimitUsage } from '../limits/dailyLimits';
import type { Documents } from '../readDocuments';

/** The documents that an order involves, all owned by its customer. */
export interface Parties {
  user: UserRecord;
  usage: LimitUsage | undefined;
  fromAccount: Account;
  /** Null for a payment. */
  toAccount: Account | null;
  /** Null for a transfer. */
  payee: Payee | null;
}

export function getPartyReferences(
  firestore: Firestore,
  order: Order,
  { userId, limitDate }: { userId: string; limitDate: CalendarDate },
) {
  const { users, accounts, payees } = getCollections(firestore);
  return {
    user: users.doc(userId),
    usage: getUsageReference(firestore, { userId, date: limitDate }),
    fromAccount: accounts.doc(order.fromAccountId),
    destination:
      order.type === 'transfer'
        ? accounts.doc(order.toAccountId)
        : payees.doc(order.payeeId),
  };
}

/** Another customer's document gets the same refusal as a missing one. */
export function validateParties({
  user,
  usage,
  fromAccount,
  destination,
}: Documents<ReturnType<typeof getPartyReferences>>): Parties | Refusal {
  if (!user?.enrolled) {
    return createUnenrolledRefusal();
  }
  if (fromAccount?.userId !== user.id) {
    return new Refusal(
      'notFound',
      'The account to send from is no longer available.',
    );
  }
  if (destination?.userId !== user.id) {
    return new Refusal(
      'notFound',
      'The payee or account to send to is no longer in your list.',
    );
  }
  return 'kind' in destination
    ? { user, usage, fromAccount, toAccount: null, payee: destination }
    : { user, usage, fromAccount, toAccount: destination, payee: null };
}
