import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { type MinorUnits, negateAmount } from '../../../domain/money';
import { getNextOccurrence } from '../../../domain/movements/repeat';
import { addLimitUsage } from '../limits/dailyLimits';
import { generateConfirmation } from '../requests/confirmation';
import {
  getDeliveryFields,
  getMovementLimitKind,
  getOccurrenceId,
  type MovementRecord,
  saveMovement,
} from './records';

function getReservationChange(movement: MovementRecord, reserved: MinorUnits) {
  return {
    userId: movement.userId,
    date: movement.sendOn,
    kind: getMovementLimitKind(movement),
    reserved,
  };
}

/** Saves a scheduled `movement` and reserves its amount of that date's limit. */
export function scheduleMovement(
  firestore: Firestore,
  transaction: Transaction,
  movement: MovementRecord,
): void {
  saveMovement(firestore, transaction, movement);
  const change = getReservationChange(movement, movement.amount);
  addLimitUsage(firestore, transaction, change);
}

/** Must accompany every change of status from `scheduled`. */
export function releaseReservation(
  firestore: Firestore,
  transaction: Transaction,
  movement: MovementRecord,
): void {
  const change = getReservationChange(movement, negateAmount(movement.amount));
  addLimitUsage(firestore, transaction, change);
}

export function cancelScheduledMovement(
  firestore: Firestore,
  transaction: Transaction,
  movement: MovementRecord,
): void {
  saveMovement(firestore, transaction, { ...movement, status: 'cancelled' });
  releaseReservation(firestore, transaction, movement);
}

/**
 * Copies a still scheduled `movement` to its series' next date, if there is one.
 * The copy keeps `createdAt`, so the earliest order runs first on any date.
 */
export function scheduleNextOccurrence(
  firestore: Firestore,
  transaction: Transaction,
  movement: MovementRecord,
): void {
  const { repeat } = movement;
  const sendOn = repeat && getNextOccurrence(repeat, movement.sendOn);
  if (!repeat || !sendOn) {
    return;
  }
  scheduleMovement(firestore, transaction, {
    ...movement,
    ...(movement.type === 'payment' &&
      getDeliveryFields(movement.payee, sendOn)),
    id: getOccurrenceId(repeat.seriesId, sendOn),
    sendOn,
    confirmation: generateConfirmation(),
  });
}
