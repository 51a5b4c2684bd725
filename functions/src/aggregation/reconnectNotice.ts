import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { isTransientFailure } from '../../../domain/institutions';
import { createNotice } from '../notices/createNotice';
import type { LinkState } from './linkState';

/**
 * Creates a notice if the link needs the customer and none has been created
 * since its last success. Returns the state to save in the same transaction.
 */
export function notifyIfReconnectNeeded(
  firestore: Firestore,
  transaction: Transaction,
  state: LinkState,
  { leaseId, now }: { leaseId: string; now: number },
): LinkState {
  const { id, userId, name, syncFailure } = state.institution;
  const needsReconnect = syncFailure && !isTransientFailure(syncFailure);
  if (!needsReconnect || state.link.hasReconnectNotice) {
    return state;
  }
  const cause =
    syncFailure === 'revoked'
      ? `${name} is no longer sharing your accounts.`
      : `${name} needs you to sign in again.`;
  createNotice(firestore, transaction, {
    id: `reconnect-${leaseId}`,
    userId,
    title: `Reconnect ${name}`,
    body: `${cause} Its balances and transactions won’t update until you reconnect it in the app.`,
    target: { type: 'institution', id },
    createdAt: now,
  });
  return { ...state, link: { ...state.link, hasReconnectNotice: true } };
}
