import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CalendarDate } from '../../../domain/calendar';
import type { Movement } from '../../../domain/movements/movement';
import { checkAmount } from '../../../domain/movements/orderRules';
import { Refusal } from '../../../domain/refusals';
import { getBankDate } from '../clock';
import { getLimitForDueItem } from '../limits/dailyLimits';
import { readDocuments } from '../readDocuments';
import { executeMovement, type Execution } from './executeMovement';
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

async function attemptExecution(
  firestore: Firestore,
  transaction: Transaction,
  execution: Execution,
): Promise<void> {
  const { movement, parties, now } = execution;
  const today = getBankDate(now);
  const limitKind = getMovementLimitKind(movement);
  const dailyLimit = limitKind && getLimitForDueItem(limitKind, parties);
  const violation = checkAmount(
    { ...movement, sendOn: today },
    { ...parties, today, dailyLimit },
  );
  if (violation) {
    const reason = violation.message;
    failMovement(firestore, transaction, { movement, reason, now });
  } else {
    await executeMovement(firestore, transaction, execution);
  }
}

/** Executes or fails one due item. Does nothing unless it is still scheduled. */
export function runDueMovement(
  firestore: Firestore,
  { type, id }: Pick<Movement, 'type' | 'id'>,
  now: number,
): Promise<void> {
  const reference = getMovementCollection(firestore, type).doc(id);
  const today = getBankDate(now);
  return firestore.runTransaction(async transaction => {
    const movement = (await transaction.get(reference)).data();
    if (movement?.status !== 'scheduled') {
      return;
    }
    const references = getPartyReferences(firestore, movement, {
      userId: movement.userId,
      limitDate: today,
    });
    const parties = validateParties(
      await readDocuments(transaction, references),
    );
    if (parties instanceof Refusal) {
      // No later occurrence could succeed either, so a series ends here.
      const reason = movement.repeat
        ? `${parties.message} This ${type} won’t repeat.`
        : parties.message;
      failMovement(firestore, transaction, { movement, reason, now });
    } else {
      const refreshed = refreshPayee(movement, parties, today);
      await attemptExecution(firestore, transaction, {
        movement: refreshed,
        parties,
        now,
      });
      scheduleNextOccurrence(firestore, transaction, refreshed);
    }
    releaseReservation(firestore, transaction, movement);
  });
}
