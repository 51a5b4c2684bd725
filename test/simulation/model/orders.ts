import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { getToday } from './dates';
import { addNextOccurrence, listLaterOccurrences } from './series';
import {
  DAILY_LIMITS,
  getById,
  type Model,
  type ModelItem,
  type ModelRequest,
} from './state';

export const EXECUTED_STATUSES = ['completed', 'processing', 'sent'];
const RESERVING_STATUSES = ['scheduled', ...EXECUTED_STATUSES];

type LimitKey = Pick<ModelItem, 'userId' | 'limitKind' | 'limitDate'>;

export function getRemainingLimit(
  model: Model,
  { userId, limitKind, limitDate }: LimitKey,
  countedStatuses = RESERVING_STATUSES,
): number {
  if (limitKind === null) {
    return Infinity;
  }
  const laterOccurrences =
    limitDate > getToday(model)
      ? model.items.flatMap(item => listLaterOccurrences(item, limitDate))
      : [];
  const countedItems = [...model.items, ...laterOccurrences].filter(
    item =>
      item.userId === userId &&
      item.limitKind === limitKind &&
      item.limitDate === limitDate &&
      countedStatuses.includes(item.status),
  );
  return Math.max(DAILY_LIMITS[limitKind] - sumBy(countedItems, 'amount'), 0);
}

/** Items with one of `countedStatuses` count toward the limit. */
export function findAmountRefusal(
  model: Model,
  item: ModelItem,
  countedStatuses: string[],
): string | null {
  const from = getById(model.accounts, item.fromAccountId);
  const to =
    item.type === 'transfer' ? getById(model.accounts, item.toAccountId) : null;
  const needsFunds = item.type === 'transfer' || item.sendOn <= getToday(model);
  if (needsFunds && item.amount > from.balance) {
    return 'insufficientFunds';
  }
  if (to?.type === 'loan' && to.balance + item.amount > 0) {
    return 'exceedsAmountOwed';
  }
  const remaining = getRemainingLimit(model, item, countedStatuses);
  return item.amount > remaining ? 'limitExceeded' : null;
}

function findRefusal(model: Model, item: ModelItem): string | null {
  const from = getById(model.accounts, item.fromAccountId);
  const destination =
    item.type === 'transfer'
      ? getById(model.accounts, item.toAccountId)
      : model.payees.find(payee => payee.id === item.payeeId);
  if (destination?.userId !== item.userId) {
    return 'notFound';
  }
  if (from.type === 'loan' || from === destination) {
    return 'invalidAccount';
  }
  if (item.sendOn < getToday(model)) {
    return 'invalidDate';
  }
  return findAmountRefusal(model, item, RESERVING_STATUSES);
}

function getLimitKind(model: Model, { order }: ModelRequest) {
  if (order.type === 'transfer') {
    return 'transfers';
  }
  const payee = model.payees.find(({ id }) => id === order.payeeId);
  return payee?.kind === 'person' ? 'personPayments' : null;
}

export function executeItem(model: Model, item: ModelItem): void {
  getById(model.accounts, item.fromAccountId).balance -= item.amount;
  if (item.type === 'transfer') {
    getById(model.accounts, item.toAccountId).balance += item.amount;
  }
  item.status = item.type === 'transfer' ? 'completed' : 'processing';
}

/** Returns the item's id or a refusal code. A new item takes `newId`. */
export function submitOrder(
  model: Model,
  request: ModelRequest,
  newId: string,
): string {
  const { userId, requestKey, order } = request;
  const previous = model.keys.get(requestKey);
  if (previous === null) {
    return 'refused:requestKeyVoided';
  }
  if (previous) {
    return isEqual(previous.order, order)
      ? previous.itemId
      : 'refused:conflict';
  }
  const item: ModelItem = {
    ...order,
    id: newId,
    userId,
    status: 'scheduled',
    limitKind: getLimitKind(model, request),
    limitDate: order.sendOn,
    startOn: order.sendOn,
    createdAt: model.now,
  };
  const refusalCode = findRefusal(model, item);
  if (refusalCode) {
    return `refused:${refusalCode}`;
  }
  model.items.push(item);
  model.keys.set(requestKey, { order, itemId: item.id });
  if (item.sendOn === getToday(model)) {
    executeItem(model, item);
    addNextOccurrence(model, item);
  }
  return item.id;
}

export function resolveKey(model: Model, requestKey: string): string {
  const entry = model.keys.get(requestKey) ?? null;
  model.keys.set(requestKey, entry);
  return entry?.itemId ?? 'voided';
}

export function listProcessingPayments(model: Model): ModelItem[] {
  return model.items.filter(item => item.status === 'processing');
}

export function settlePayment(
  model: Model,
  id: string,
  status: 'sent' | 'failed',
): string | void {
  const item = getById(model.items, id);
  if (item.status !== 'processing') {
    return 'refused:conflict';
  }
  item.status = status;
  if (status === 'failed') {
    getById(model.accounts, item.fromAccountId).balance += item.amount;
  }
}
