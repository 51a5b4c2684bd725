import type { Account } from '../../../domain/accounts';
import { formatMoney, type MinorUnits } from '../../../domain/money';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import { createNotice } from '../notices/createNotice';
import { planDelivery } from '../notices/planDelivery';
import { computeSha256 } from '../sha256';
import { advanceAlert } from './advanceAlert';
import { hasCurrentState, resetState } from './records';

export interface BalanceChange {
  before: Account;
  after: Account;
  /** Firestore's commit time, which is not business time. */
  committedAt: number;
}

function describeLowBalance(
  { name, currency }: Account,
  balance: MinorUnits,
  threshold: MinorUnits,
): string {
  const balanceText = formatMoney(balance, currency);
  const thresholdText = formatMoney(threshold, currency);
  return `${name} has ${balanceText} available, which is below your ${thresholdText} alert.`;
}

/** Applies `change`, or else the current balance. Calls may repeat or overlap. */
export async function evaluateAlert(
  { firestore, clock }: ServerContext,
  alertId: string,
  change?: BalanceChange,
): Promise<void> {
  const { alerts, accounts } = getCollections(firestore);
  const now = await clock.getEpochMs();
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(alerts.doc(alertId));
    const stored = snapshot.data();
    if (!stored || !snapshot.updateTime) {
      return;
    }
    const alert = hasCurrentState(stored)
      ? stored
      : resetState(stored, snapshot.updateTime.toMillis());
    const { userId, accountId, threshold, channel } = alert;
    const predatesSettings =
      change &&
      (change.after.id !== accountId ||
        change.committedAt < alert.settingsCommittedAt);
    if (predatesSettings) {
      return;
    }

    const account =
      change?.after ?? (await transaction.get(accounts.doc(accountId))).data();
    if (!account) {
      // The alert was saved while its institution was being removed.
      transaction.delete(snapshot.ref);
      return;
    }
    const readings = change ? [change.before, change.after] : [account];
    const { state, firedBalance } = advanceAlert(alert, {
      threshold,
      readings: alert.enabled ? readings : [],
      now,
    });
    if (firedBalance !== null) {
      const firingKey = [alertId, accountId, state.firedVersion].join('/');
      createNotice(
        firestore,
        transaction,
        {
          id: `alert-${computeSha256(firingKey)}`,
          userId,
          title: 'Low balance',
          body: describeLowBalance(account, firedBalance, threshold),
          target: { type: 'account', id: accountId },
          createdAt: now,
        },
        await planDelivery(firestore, transaction, { userId, channel, now }),
      );
    }
    transaction.set(snapshot.ref, { ...alert, ...state });
  });
}
