import sortBy from 'lodash/sortBy';
import { getToday } from './dates';
import { EXECUTED_STATUSES, executeItem, findAmountRefusal } from './orders';
import { addNextOccurrence, getSeriesId } from './series';
import { getById, type Model, type ModelItem } from './state';

export function listScheduledItems(model: Model): ModelItem[] {
  return model.items.filter(item => item.status === 'scheduled');
}

export function listDueItems(model: Model): ModelItem[] {
  const today = getToday(model);
  return listScheduledItems(model).filter(item => item.sendOn <= today);
}

function runItem(model: Model, item: ModelItem): void {
  item.limitDate = getToday(model);
  const refusalCode = findAmountRefusal(model, item, EXECUTED_STATUSES);
  if (refusalCode) {
    item.status = 'failed';
  } else {
    executeItem(model, item);
  }
  if (refusalCode === 'exceedsAmountOwed') {
    return;
  }
  const next = addNextOccurrence(model, item);
  if (next && next.sendOn <= getToday(model)) {
    runItem(model, next);
  }
}

export function runDueItems(model: Model): void {
  const items = sortBy(listDueItems(model), [
    item => item.type === 'payment',
    'sendOn',
    'createdAt',
  ]);
  items.forEach(item => runItem(model, item));
}

function cancelMatchingItems(
  model: Model,
  isMatch: (item: ModelItem) => boolean,
): void {
  for (const item of listScheduledItems(model).filter(isMatch)) {
    item.status = 'cancelled';
  }
}

export function cancelItem(
  model: Model,
  id: string,
  scope: 'occurrence' | 'series',
): string | void {
  const item = getById(model.items, id);
  if (scope === 'series' && item.repeat) {
    cancelMatchingItems(
      model,
      other => getSeriesId(other) === getSeriesId(item),
    );
  } else if (item.status === 'scheduled') {
    item.status = 'cancelled';
    addNextOccurrence(model, item);
  } else if (item.status !== 'cancelled') {
    return 'refused:notCancellable';
  }
}

export function replacePayee(
  model: Model,
  payeeId: string,
  newId: string,
): void {
  cancelMatchingItems(
    model,
    item => item.type === 'payment' && item.payeeId === payeeId,
  );
  getById(model.payees, payeeId).id = newId;
}
