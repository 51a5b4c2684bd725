import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Movement } from '../../../domain/movements/movement';
import { Refusal } from '../../../domain/refusals';
import type { CallableHandler } from '../context';
import { getMovementCollection } from './records';
import { cancelScheduledMovement, scheduleNextOccurrence } from './schedule';

/** Cancels whichever occurrence of the series is scheduled, if one is. */
async function stopSeries(
  firestore: Firestore,
  transaction: Transaction,
  { type, seriesId }: { type: Movement['type']; seriesId: string },
): Promise<void> {
  const { docs } = await transaction.get(
    getMovementCollection(firestore, type)
      .where('repeat.seriesId', '==', seriesId)
      .where('status', '==', 'scheduled'),
  );
  for (const document of docs) {
    cancelScheduledMovement(firestore, transaction, document.data());
  }
}

export const cancelMovement: CallableHandler<'cancelMovement'> = async (
  { firestore },
  { type, movementId, scope },
  { userId },
) => {
  const reference = getMovementCollection(firestore, type).doc(movementId);
  await firestore.runTransaction(async transaction => {
    const movement = (await transaction.get(reference)).data();
    if (movement?.userId !== userId) {
      throw new Refusal('notFound', `We couldn’t find that ${type}.`);
    }
    if (scope === 'series' && movement.repeat) {
      const { seriesId } = movement.repeat;
      await stopSeries(firestore, transaction, { type, seriesId });
    } else if (movement.status === 'scheduled') {
      cancelScheduledMovement(firestore, transaction, movement);
      scheduleNextOccurrence(firestore, transaction, movement);
    } else if (movement.status !== 'cancelled') {
      const outcome = movement.status === 'failed' ? 'failed' : 'been sent';
      throw new Refusal(
        'notCancellable',
        `This ${type} has already ${outcome}, so it can’t be cancelled.`,
      );
    }
  });
  return {};
};
