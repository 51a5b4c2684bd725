import { getNextDate } from './dates';
import type { Model, ModelItem } from './state';

export function getSeriesId({ id, sendOn }: ModelItem): string {
  return id.replace(`_${sendOn}`, '');
}

export function addNextOccurrence(
  model: Model,
  item: ModelItem,
): ModelItem | null {
  const sendOn = getNextDate(item);
  if (sendOn === null) {
    return null;
  }
  const next: ModelItem = {
    ...item,
    id: `${getSeriesId(item)}_${sendOn}`,
    status: 'scheduled',
    sendOn,
    limitDate: sendOn,
  };
  model.items.push(next);
  return next;
}

/** Returns the occurrences that will follow a scheduled `item`, up to `lastDate`. */
export function listLaterOccurrences(
  item: ModelItem,
  lastDate: string,
): ModelItem[] {
  const sendOn = item.status === 'scheduled' ? getNextDate(item) : null;
  if (sendOn === null || sendOn > lastDate) {
    return [];
  }
  const next = { ...item, sendOn, limitDate: sendOn };
  return [next, ...listLaterOccurrences(next, lastDate)];
}
