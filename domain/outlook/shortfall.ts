import type { Account } from '../accounts';
import type { BalanceAlert } from '../alerts';
import type { CalendarDate } from '../calendar';
import { type MinorUnits, toMinorUnits } from '../money';
import type { Order } from '../movements/order';
import { isFundingAccount } from '../movements/orderRules';
import { type BalancePoint, buildForecasts, type Forecast } from './forecast';
import type { OutlookSources } from './upcomingItems';

const FIX_ROUNDING_CENTS = 10_00;

export interface ShortfallFix {
  fromAccount: Account;
  amount: MinorUnits;
}

export interface Shortfall {
  account: Account;
  /** The level that is crossed: zero, or else the account's alert threshold. */
  threshold: MinorUnits;
  /** The first date below `threshold`. */
  date: CalendarDate;
  lowest: BalancePoint;
  /** Null if no account at this bank can spare the money. */
  fix: ShortfallFix | null;
}

function getAlertThreshold(
  account: Account,
  alerts: readonly BalanceAlert[],
): MinorUnits {
  const thresholds = alerts
    .filter(alert => alert.enabled && alert.accountId === account.id)
    .map(alert => alert.threshold);
  return toMinorUnits(Math.max(0, ...thresholds));
}

/** An account can spare what keeps its own forecast at or above its alert. */
function findFix(
  target: Forecast,
  threshold: number,
  forecasts: readonly Forecast[],
  alerts: readonly BalanceAlert[],
): ShortfallFix | null {
  const neededAmount = threshold - target.lowest.balance;
  const [source] = forecasts
    .filter(
      forecast => forecast !== target && isFundingAccount(forecast.account),
    )
    .map(({ account, lowest }) => ({
      account,
      spareAmount: lowest.balance - getAlertThreshold(account, alerts),
    }))
    .sort((first, second) => second.spareAmount - first.spareAmount);
  if (
    !isFundingAccount(target.account) ||
    !source ||
    source.spareAmount < neededAmount
  ) {
    return null;
  }
  const roundedAmount =
    Math.ceil(neededAmount / FIX_ROUNDING_CENTS) * FIX_ROUNDING_CENTS;
  return {
    fromAccount: source.account,
    amount: toMinorUnits(Math.min(roundedAmount, source.spareAmount)),
  };
}

/** Finds the accounts that upcoming items take below zero or below an alert. */
export function findShortfalls(
  forecasts: readonly Forecast[],
  alerts: readonly BalanceAlert[],
): Shortfall[] {
  return forecasts.flatMap(forecast => {
    const { account, start, lines, lowest } = forecast;
    const alertThreshold = getAlertThreshold(account, alerts);
    const threshold = lowest.balance < 0 ? toMinorUnits(0) : alertThreshold;
    const crossing = lines.find(
      line => line.balance < Math.min(threshold, start.balance),
    );
    if (!crossing) {
      return [];
    }
    const fix =
      findFix(forecast, alertThreshold, forecasts, alerts) ??
      findFix(forecast, threshold, forecasts, alerts);
    return { account, threshold, date: crossing.date, lowest, fix };
  });
}

/** Returns the shortfall that `order` would cause or deepen, if any. */
export function findShortfallAfterOrder(
  order: Order,
  sources: OutlookSources,
  alerts: readonly BalanceAlert[],
): Shortfall | null {
  const forecasts = buildForecasts({
    ...sources,
    orders: [...sources.orders, order],
  });
  const shortfall = findShortfalls(forecasts, alerts).find(
    ({ account }) => account.id === order.fromAccountId,
  );
  return shortfall && order.sendOn <= shortfall.lowest.date ? shortfall : null;
}
