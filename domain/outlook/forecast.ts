import type { Account } from '../accounts';
import type { CalendarDate } from '../calendar';
import { type MinorUnits, sumAmounts } from '../money';
import { getCountedBalance, isDepositAccount } from '../netTotal';
import type { OutlookSources } from './sources';
import { listUpcomingItems, type UpcomingItem } from './upcomingItems';

export interface BalancePoint {
  date: CalendarDate;
  balance: MinorUnits;
}

export type ForecastLine = UpcomingItem & BalancePoint;

export interface Forecast {
  account: Account;
  start: BalancePoint;
  /** Each line's `balance` is the balance after it. */
  lines: ForecastLine[];
  /** The earliest point with the lowest balance. */
  lowest: BalancePoint;
}

/** Returns null unless `account` is checking or savings with a known balance. */
function buildForecast(
  account: Account,
  sources: OutlookSources,
): Forecast | null {
  const counted = getCountedBalance(account);
  if (!counted || !isDepositAccount(account)) {
    return null;
  }
  const start = { date: sources.today, balance: counted.amount };
  const lines: ForecastLine[] = [];
  let lowest = start;
  for (const item of listUpcomingItems(account.id, sources)) {
    const line = {
      ...item,
      balance: sumAmounts([(lines.at(-1) ?? start).balance, item.amount]),
    };
    lines.push(line);
    lowest = line.balance < lowest.balance ? line : lowest;
  }
  return { account, start, lines, lowest };
}

export function buildForecasts(sources: OutlookSources): Forecast[] {
  return [...sources.accounts.values()].flatMap(
    account => buildForecast(account, sources) ?? [],
  );
}
