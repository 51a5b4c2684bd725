import assert from 'node:assert';
import type { Firestore } from 'firebase-admin/firestore';
import type { CalendarDate } from '../../../domain/calendar';
import type { Order } from '../../../domain/movements/order';
import { checkOrder, getLimitKind } from '../../../domain/movements/orderRules';
import { Refusal } from '../../../domain/refusals';
import { getBankDate } from '../clock';
import type { CallableHandler } from '../context';
import { generateConfirmation } from '../requests/confirmation';
import { runKeyedRequest } from '../requests/requestKeys';
import { executeMovement } from './executeMovement';
import { getPartyReferences, type Parties, validateParties } from './parties';
import { readOrderLimit } from './readOrderLimit';
import {
  getDeliveryFields,
  getMovementCollection,
  getOccurrenceId,
  type MovementRecord,
} from './records';
import { scheduleMovement, scheduleNextOccurrence } from './schedule';

async function assertOrderAllowed(
  firestore: Firestore,
  order: Order,
  context: Parties & { today: CalendarDate },
): Promise<void> {
  const { type, sendOn } = order;
  const kind = getLimitKind(type, context.payee?.kind);
  const dailyLimit =
    kind && (await readOrderLimit(firestore, { ...context, kind, sendOn }));
  const violation = checkOrder(order, { ...context, dailyLimit });
  if (violation) {
    throw new Refusal(violation.code, violation.message);
  }
}

function buildMovement(
  order: Order,
  { user, payee }: Parties,
  { id, now }: { id: string; now: number },
): MovementRecord {
  const { repeat, sendOn } = order;
  const fields = {
    id: repeat ? getOccurrenceId(id, sendOn) : id,
    userId: user.id,
    repeat: repeat && { ...repeat, seriesId: id, startOn: sendOn },
    status: 'scheduled',
    confirmation: generateConfirmation(),
    failureReason: null,
    executedOn: null,
    createdAt: now,
  } as const;
  if (order.type === 'transfer') {
    return { ...order, ...fields };
  }
  assert(payee, 'parties.payee is required for a payment');
  return { ...order, ...fields, ...getDeliveryFields(payee, sendOn) };
}

export const submitOrder: CallableHandler<'submitOrder'> = (
  context,
  request,
  { userId },
) => {
  const { firestore } = context;
  const { order } = request;
  const { id } = getMovementCollection(firestore, order.type).doc();
  const references = getPartyReferences(firestore, order, {
    userId,
    limitDate: order.sendOn,
  });
  return runKeyedRequest(
    context,
    { name: 'submitOrder', request, userId, references },
    async (transaction, documents, now) => {
      const today = getBankDate(now);
      const parties = validateParties(documents);
      if (parties instanceof Refusal) {
        throw parties;
      }
      await assertOrderAllowed(firestore, order, { ...parties, today });
      const movement = buildMovement(order, parties, { id, now });
      if (order.sendOn > today) {
        scheduleMovement(firestore, transaction, movement);
        return movement;
      }
      const executed = await executeMovement(firestore, transaction, {
        movement,
        parties,
        now,
      });
      scheduleNextOccurrence(firestore, transaction, movement);
      return executed;
    },
  );
};
