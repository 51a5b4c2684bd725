import type { Firestore } from 'firebase-admin/firestore';
import type { CalendarDate } from '../../../domain/calendar';
import type { DailyLimit, LimitKind } from '../../../domain/limits';
import { sumAmounts } from '../../../domain/money';
import { getLatestSendDate } from '../../../domain/movements/orderRules';
import { hasLaterOccurrenceOn } from '../../../domain/movements/repeat';
import { getLimitForNewItem, type LimitDocuments } from '../limits/dailyLimits';
import { getMovementCollection, getMovementLimitKind } from './records';

interface OrderLimitRequest extends LimitDocuments {
  kind: LimitKind;
  sendOn: CalendarDate;
  today: CalendarDate;
}

/**
 * A repeat reserves only its next occurrence, but its later ones run before any
 * newer order, so the limit for a new order counts them too. The query is outside
 * any transaction, so that it does not lock all of a customer's scheduled items.
 */
export async function readOrderLimit(
  firestore: Firestore,
  { kind, sendOn, today, ...documents }: OrderLimitRequest,
): Promise<DailyLimit> {
  // Today's occurrences are already reserved, and an invalid date is refused.
  if (sendOn <= today || sendOn > getLatestSendDate(today)) {
    return getLimitForNewItem(kind, documents);
  }
  const type = kind === 'transfers' ? 'transfer' : 'payment';
  const { docs } = await getMovementCollection(firestore, type)
    .where('userId', '==', documents.user.id)
    .where('status', '==', 'scheduled')
    .get();
  const projectedAmounts = docs
    .map(document => document.data())
    .filter(movement => getMovementLimitKind(movement) === kind)
    .filter(movement => hasLaterOccurrenceOn(movement, sendOn))
    .map(movement => movement.amount);
  return getLimitForNewItem(kind, documents, sumAmounts(projectedAmounts));
}
