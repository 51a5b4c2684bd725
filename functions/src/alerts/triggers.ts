import {
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import type { Account } from '../../../domain/accounts';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import { processPages } from '../processDocuments';
import { type BalanceChange, evaluateAlert } from './evaluateAlert';
import { type AlertRecord, hasCurrentState } from './records';

const MAX_PAGE_COUNT = 20;

export async function handleBalanceChange(
  context: ServerContext,
  change: BalanceChange,
): Promise<void> {
  if (change.before.availableBalance === change.after.availableBalance) {
    return;
  }
  const { docs } = await getCollections(context.firestore)
    .alerts.where('accountId', '==', change.after.id)
    .where('enabled', '==', true)
    .select()
    .get();
  await Promise.all(docs.map(({ id }) => evaluateAlert(context, id, change)));
}

export function createBalanceTrigger(context: ServerContext) {
  return onDocumentUpdated(
    { document: 'accounts/{accountId}', retry: true },
    async ({ data }) => {
      if (data) {
        await handleBalanceChange(context, {
          before: data.before.data() as Account,
          after: data.after.data() as Account,
          committedAt: data.after.updateTime.toMillis(),
        });
      }
    },
  );
}

export function createAlertSettingsTrigger(context: ServerContext) {
  return onDocumentWritten(
    { document: 'alerts/{alertId}', retry: true },
    async ({ data, params }) => {
      const alert = data?.after.data() as AlertRecord | undefined;
      // The server's own writes leave the state current, so they do not loop.
      if (alert && !hasCurrentState(alert)) {
        await evaluateAlert(context, params.alertId);
      }
    },
  );
}

export async function sendHeldAlerts(context: ServerContext): Promise<void> {
  const dueAlerts = getCollections(context.firestore)
    .alerts.where('heldCrossingDueAt', '<=', await context.clock.getEpochMs())
    .orderBy('heldCrossingDueAt');
  await processPages(dueAlerts, MAX_PAGE_COUNT, ({ id }) =>
    evaluateAlert(context, id),
  );
}
