import type { Firestore, Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import groupBy from 'lodash/groupBy';
import pLimit from 'p-limit';
import { getNextOccurrence } from '../../../domain/movements/repeat';
import { getBankDate } from '../clock';
import type { ServerContext } from '../context';
import { readPages } from '../processDocuments';
import {
  getMovementCollection,
  getOccurrenceId,
  type MovementRecord,
} from './records';
import { type JobRun, runDueMovement } from './runDueMovement';

export const DUE_PAGE_SIZE = 100;
const MAX_CONCURRENT_CUSTOMERS = 10;

/** Runs `movement`, then each later occurrence that an outage left overdue. */
async function runDueOccurrences(
  firestore: Firestore,
  movement: MovementRecord,
  run: JobRun,
): Promise<void> {
  await runDueMovement(firestore, movement, run);
  const { type, repeat } = movement;
  if (!repeat) {
    return;
  }
  const today = getBankDate(run.now);
  let date = getNextOccurrence(repeat, movement.sendOn);
  while (date !== null && date <= today) {
    const id = getOccurrenceId(repeat.seriesId, date);
    await runDueMovement(firestore, { type, id }, run);
    date = getNextOccurrence(repeat, date);
  }
}

/** A customer's items share accounts, so they run sequentially. */
async function runCustomerMovements(
  { firestore, clock }: ServerContext,
  movements: readonly MovementRecord[],
  pendingCreditAccountIds: Set<string>,
): Promise<void> {
  const now = await clock.getEpochMs();
  for (const movement of movements) {
    try {
      await runDueOccurrences(firestore, movement, {
        now,
        pendingCreditAccountIds,
      });
    } catch (error) {
      // The item stays scheduled, so the next run retries it.
      logger.error(`Failed to run ${movement.type} ${movement.id}`, error);
      if (movement.type === 'transfer') {
        pendingCreditAccountIds.add(movement.toAccountId);
      }
    }
  }
}

async function runMatchingMovements(
  context: ServerContext,
  query: Query<MovementRecord>,
  pendingCreditAccountIds: Set<string>,
): Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_CUSTOMERS);
  for await (const documents of readPages(query, DUE_PAGE_SIZE)) {
    const movements = documents.map(document => document.data());
    await Promise.all(
      Object.values(groupBy(movements, 'userId')).map(customerMovements =>
        limit(
          runCustomerMovements,
          context,
          customerMovements,
          pendingCreditAccountIds,
        ),
      ),
    );
  }
}

/** Runs due items, oldest first. Transfers go first, since they may fund payments. */
export async function runDueMovements(context: ServerContext): Promise<void> {
  const today = getBankDate(await context.clock.getEpochMs());
  const pendingCreditAccountIds = new Set<string>();
  for (const type of ['transfer', 'payment'] as const) {
    await runMatchingMovements(
      context,
      getMovementCollection(context.firestore, type)
        .where('status', '==', 'scheduled')
        .where('sendOn', '<=', today)
        .orderBy('sendOn')
        .orderBy('createdAt'),
      pendingCreditAccountIds,
    );
  }
}
