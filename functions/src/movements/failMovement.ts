import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { formatDate } from '../../../domain/calendarText';
import { formatMoney } from '../../../domain/money';
import { createNotice } from '../notices/createNotice';
import { type MovementRecord, saveMovement } from './records';

interface Failure {
  movement: MovementRecord;
  /** Text for the customer. */
  reason: string;
  now: number;
}

function describeFailure({ movement, reason }: Failure): string {
  const subject =
    movement.type === 'payment'
      ? `payment to ${movement.payee.name}`
      : 'transfer';
  const outcome =
    movement.executedOn === null
      ? 'no money moved'
      : 'the money is back in your account';
  return `Your ${formatMoney(movement.amount)} ${subject} on ${formatDate(movement.sendOn)} didn’t go through, and ${outcome}. ${reason}`;
}

/** Marks `movement` as failed and notifies its customer. It only writes. */
export function failMovement(
  firestore: Firestore,
  transaction: Transaction,
  failure: Failure,
): void {
  const { movement, reason, now } = failure;
  const { id, type, userId } = movement;
  saveMovement(firestore, transaction, {
    ...movement,
    status: 'failed',
    failureReason: reason,
  });
  createNotice(firestore, transaction, {
    id: `${type}-failed-${id}`,
    userId,
    title: `Your ${type} didn’t go through`,
    body: describeFailure(failure),
    target: { type, id },
    createdAt: now,
  });
}
