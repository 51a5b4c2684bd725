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
function getStartingBalance(
  account: Account,
  { pendingRows }: OutlookSources,
): MinorUnits | null {
  const counted = getCountedBalance(account);
  if (!counted || !isDepositAccount(account)) {
    return null;
  }
  if (counted.basis === 'available') {
    return counted.amount;
  }
  // Neither the current balance nor the upcoming items include pending rows.
  const pendingAmounts = pendingRows
    .filter(row => row.accountId === account.id)
    .map(row => row.amount);
  return sumAmounts([counted.amount, ...pendingAmounts]);
}

function buildForecast(
  account: Account,
  sources: OutlookSources,
): Forecast | null {
  const balance = getStartingBalance(account, sources);
  if (balance === null) {
    return null;
  }
  const start = { date: sources.today, balance };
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
