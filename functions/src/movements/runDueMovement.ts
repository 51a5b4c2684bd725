import type { Firestore } from 'firebase-admin/firestore';
import type { CalendarDate } from '../../../domain/calendar';
import type { Movement } from '../../../domain/movements/movement';
import { checkAmount } from '../../../domain/movements/orderRules';
import { Refusal } from '../../../domain/refusals';
import { getBankDate } from '../clock';
import { getLimitForDueItem } from '../limits/dailyLimits';
import { readDocuments } from '../readDocuments';
import { executeMovement } from './executeMovement';
import { failMovement } from './failMovement';
import { getPartyReferences, type Parties, validateParties } from './parties';
import {
  getDeliveryFields,
  getMovementCollection,
  getMovementLimitKind,
  type MovementRecord,
} from './records';
import { releaseReservation, scheduleNextOccurrence } from './schedule';

/** Applies the corrections that the customer made to the payee after scheduling. */
function refreshPayee(
  movement: MovementRecord,
  { payee }: Parties,
  today: CalendarDate,
): MovementRecord {
  return { ...movement, ...(payee && getDeliveryFields(payee, today)) };
}

function findViolation(
  movement: MovementRecord,
  parties: Parties,
  today: CalendarDate,
) {
  const limitKind = getMovementLimitKind(movement);
  const dailyLimit = limitKind && getLimitForDueItem(limitKind, parties);
  return checkAmount(
    { ...movement, sendOn: today },
    { ...parties, today, dailyLimit },
  );
}

function describePartyFailure({ code }: Refusal): string {
  return code === 'notEnrolled'
    ? 'You were no longer enrolled in mobile banking.'
    : 'The account or payee was no longer available.';
}

/** For a failure that every later occurrence would repeat. */
function describeFinalFailure(
  { type, repeat }: MovementRecord,
  reason: string,
): string {
  return repeat ? `${reason} This ${type} won’t repeat.` : reason;
}

export interface JobRun {
  now: number;
  /** Accounts whose incoming transfer threw in this run and will be retried. */
  pendingCreditAccountIds: ReadonlySet<string>;
}

/** Executes or fails one due item. Does nothing unless it is still scheduled. */
export function runDueMovement(
  firestore: Firestore,
  { type, id }: Pick<Movement, 'type' | 'id'>,
  { now, pendingCreditAccountIds }: JobRun,
): Promise<void> {
  const reference = getMovementCollection(firestore, type).doc(id);
  const today = getBankDate(now);
  return firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.status !== 'scheduled') {
      return;
    }
    const references = getPartyReferences(firestore, stored, {
      userId: stored.userId,
      limitDate: today,
    });
    const parties = validateParties(
      await readDocuments(transaction, references),
    );
    if (parties instanceof Refusal) {
      const reason = describeFinalFailure(
        stored,
        describePartyFailure(parties),
      );
      failMovement(firestore, transaction, { movement: stored, reason, now });
      releaseReservation(firestore, transaction, stored);
      return;
    }

    const movement = refreshPayee(stored, parties, today);
    const violation = findViolation(movement, parties, today);
    if (
      violation?.code === 'insufficientFunds' &&
      pendingCreditAccountIds.has(movement.fromAccountId)
    ) {
      return;
    }
    const isFinal = violation?.code === 'exceedsAmountOwed';
    if (violation) {
      const reason = isFinal
        ? describeFinalFailure(movement, violation.failureReason)
        : violation.failureReason;
      failMovement(firestore, transaction, { movement, reason, now });
    } else {
      await executeMovement(firestore, transaction, { movement, parties, now });
    }
    if (!isFinal) {
      scheduleNextOccurrence(firestore, transaction, movement);
    }
    releaseReservation(firestore, transaction, stored);
  });
}
