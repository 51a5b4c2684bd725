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
