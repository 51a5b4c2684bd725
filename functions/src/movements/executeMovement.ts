import assert from 'node:assert';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { negateAmount } from '../../../domain/money';
import { getBankDate } from '../clock';
import { type Posting, postToAccounts } from '../ledger/postToAccounts';
import { addLimitUsage } from '../limits/dailyLimits';
import type { Parties } from './parties';
import {
  getMovementLimitKind,
  type MovementRecord,
  saveMovement,
} from './records';

interface Execution {
  movement: MovementRecord;
  parties: Parties;
  now: number;
}

function listPostings({ movement, parties }: Execution): Posting[] {
  const { type: kind, amount } = movement;
  const { fromAccount, toAccount } = parties;
  const debit = { kind, account: fromAccount, amount: negateAmount(amount) };
  if (movement.type === 'payment') {
    return [{ ...debit, description: movement.payee.name }];
  }
  assert(toAccount, 'parties.toAccount is required for a transfer');
  return [
    { ...debit, description: `To ${toAccount.name}` },
    {
      kind,
      account: toAccount,
      amount,
      description: `From ${fromAccount.name}`,
    },
  ];
}

/**
 * Posts a `movement` that has passed its checks, and uses today's limit. It
 * reads and then writes: call it between a transaction's reads and writes.
 */
export async function executeMovement(
  firestore: Firestore,
  transaction: Transaction,
  execution: Execution,
): Promise<MovementRecord> {
  const { movement, now } = execution;
  const executedOn = getBankDate(now);
  await postToAccounts(firestore, transaction, {
    postings: listPostings(execution),
    postedAt: now,
  });
  addLimitUsage(firestore, transaction, {
    userId: movement.userId,
    date: executedOn,
    kind: getMovementLimitKind(movement),
    used: movement.amount,
  });
  const executed: MovementRecord =
    movement.type === 'transfer'
      ? { ...movement, executedOn, status: 'completed' }
      : { ...movement, executedOn, status: 'processing' };
  saveMovement(firestore, transaction, executed);
  return executed;
}
