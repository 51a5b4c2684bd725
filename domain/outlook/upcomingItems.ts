import { addDays, type CalendarDate, toEpochDay } from '../calendar';
import { isSameMerchant } from '../merchant';
import { type MinorUnits, negateAmount } from '../money';
import type { Movement } from '../movements/movement';
import type { Order } from '../movements/order';
import { getNextOccurrence } from '../movements/repeat';
import {
  type Cadence,
  FORECAST_DAY_COUNT,
  type RecurringSeries,
} from './series';
import type { OutlookSources } from './sources';

/** At most half a period, so that a known item matches only one estimate. */
const MATCH_WINDOW_DAYS: Record<Cadence, number> = {
  weekly: 3,
  everyTwoWeeks: 6,
  twiceMonthly: 6,
  monthly: 13,
  yearly: 30,
};
const MAX_AMOUNT_RATIO = 2;

interface DatedAmount {
  date: CalendarDate;
  description: string;
  amount: MinorUnits;
}

export type UpcomingItem = DatedAmount &
  (
    | { source: 'scheduled'; order: Movement | Order }
    | { source: 'estimated'; series: RecurringSeries }
  );

export function getLastForecastDate(today: CalendarDate): CalendarDate {
  return addDays(today, FORECAST_DAY_COUNT - 1);
}

function listSendDates(
  { sendOn, repeat }: Movement | Order,
  lastDate: CalendarDate,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  let date: CalendarDate | null = sendOn;
  while (date !== null && date <= lastDate) {
    dates.push(date);
    date = repeat && getNextOccurrence({ startOn: sendOn, ...repeat }, date);
  }
  return dates;
}

/** Returns what `order` does to `accountId`, or null if it does nothing. */
function getOrderEffect(
  order: Order,
  accountId: string,
  { accounts, payees }: OutlookSources,
) {
  if (order.type === 'transfer' && order.toAccountId === accountId) {
    return {
      description: `From ${accounts.get(order.fromAccountId)?.name ?? 'your account'}`,
      amount: order.amount,
    };
  }
  if (order.fromAccountId !== accountId) {
    return null;
  }
  const description =
    order.type === 'transfer'
      ? `To ${accounts.get(order.toAccountId)?.name ?? 'your account'}`
      : (payees.find(payee => payee.id === order.payeeId)?.name ?? 'Payment');
  return { description, amount: negateAmount(order.amount) };
}

function listScheduledItems(
  accountId: string,
  sources: OutlookSources,
  lastDate: CalendarDate,
): UpcomingItem[] {
  const { orders, today } = sources;
  return orders.flatMap(order => {
    const effect = getOrderEffect(order, accountId, sources);
    return effect
      ? listSendDates(order, lastDate).map((date): UpcomingItem => ({
          source: 'scheduled',
          order,
          date: date < today ? today : date,
          ...effect,
        }))
      : [];
  });
}

function isSameOccurrence(
  known: DatedAmount,
  series: RecurringSeries,
  expectedDate: CalendarDate,
): boolean {
  const amountRatio = known.amount / series.usualAmount;
  return (
    Math.abs(toEpochDay(known.date) - toEpochDay(expectedDate)) <=
      MATCH_WINDOW_DAYS[series.cadence] &&
    amountRatio < MAX_AMOUNT_RATIO &&
    amountRatio > 1 / MAX_AMOUNT_RATIO &&
    isSameMerchant(known.description, series.name)
  );
}

/** Each known item replaces at most one estimate. */
function listEstimatedItems(
  allSeries: readonly RecurringSeries[],
  knownItems: readonly DatedAmount[],
): UpcomingItem[] {
  const unusedItems = new Set(knownItems);
  const estimates: UpcomingItem[] = [];
  for (const series of allSeries) {
    for (const date of series.expectedDates) {
      const match = [...unusedItems].find(known =>
        isSameOccurrence(known, series, date),
      );
      if (match) {
        unusedItems.delete(match);
      } else {
        estimates.push({
          source: 'estimated',
          series,
          date,
          description: series.name,
          amount: series.usualAmount,
        });
      }
    }
  }
  return estimates;
}

/** The bank runs scheduled items as the day begins, before any pay arrives. */
function compareItems(first: UpcomingItem, second: UpcomingItem): number {
  return (
    toEpochDay(first.date) - toEpochDay(second.date) ||
    Number(first.source === 'estimated') -
      Number(second.source === 'estimated') ||
    second.amount - first.amount
  );
}

export function listUpcomingItems(
  accountId: string,
  sources: OutlookSources,
): UpcomingItem[] {
  const lastDate = getLastForecastDate(sources.today);
  const isInAccount = (item: { accountId: string }) =>
    item.accountId === accountId;
  // A bill scheduled just after the period still replaces its estimate.
  const scheduled = listScheduledItems(
    accountId,
    sources,
    addDays(lastDate, MATCH_WINDOW_DAYS.yearly),
  );
  const estimated = listEstimatedItems(sources.series.filter(isInAccount), [
    ...sources.unmatchedRows.filter(isInAccount),
    ...scheduled,
  ]);
  return [...scheduled, ...estimated]
    .filter(item => item.date <= lastDate)
    .sort(compareItems);
}
