import { evaluateAlert } from '../../../functions/src/alerts/evaluateAlert';
import { handleBalanceChange } from '../../../functions/src/alerts/triggers';
import { generateAlert } from '../../support/alerts';

/** An account with $300 and an alert at $200. The test runs the triggers. */
export async function createAlertFixture(bank, userId) {
  const { accounts, alerts, notices } = bank.collections;
  const accountId = await bank.openAccount(
    { userId, name: 'Everyday Checking', type: 'checking' },
    300_00,
  );
  const alert = generateAlert(userId, accountId);
  const alertReference = alerts.doc(alert.id);
  await alertReference.set(alert);

  /** Returns the event of the balance trigger without delivering it. */
  async function writeBalance(balance) {
    const before = (await accounts.doc(accountId).get()).data();
    const after = {
      ...before,
      availableBalance: balance,
      balanceVersion: before.balanceVersion + 1,
    };
    const { writeTime } = await accounts.doc(accountId).set(after);
    return { before, after, committedAt: writeTime.toMillis() };
  }

  const runBalanceTrigger = event => handleBalanceChange(bank.context, event);
  const runSettingsTrigger = () => evaluateAlert(bank.context, alert.id);

  return {
    accountId,
    writeBalance,
    runBalanceTrigger,
    runSettingsTrigger,
    async changeBalance(...balances) {
      for (const balance of balances) {
        await runBalanceTrigger(await writeBalance(balance));
      }
    },
    async editAlert(changes) {
      await alertReference.update(changes);
      await runSettingsTrigger();
    },
    async listNotices() {
      const { docs } = await notices.where('target.id', '==', accountId).get();
      return docs.map(document => document.data());
    },
  };
}
