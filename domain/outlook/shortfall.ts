import type { Account } from '../accounts';
import type { BalanceAlert } from '../alerts';
import type { CalendarDate } from '../calendar';
import { type MinorUnits, toMinorUnits } from '../money';
import type { Order } from '../movements/order';
import { isFundingAccount } from '../movements/orderRules';
import { type BalancePoint, buildForecasts, type Forecast } from './forecast';
import type { OutlookSources } from './sources';

const TRANSFER_ROUNDING_CENTS = 10_00;

export interface SuggestedTransfer {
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
  /** Null if no account at this bank has a sufficient surplus. */
  suggestedTransfer: SuggestedTransfer | null;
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

/** An account's surplus is its lowest balance minus its alert threshold. */
function suggestTransfer(
  target: Forecast,
  threshold: number,
  forecasts: readonly Forecast[],
  alerts: readonly BalanceAlert[],
): SuggestedTransfer | null {
  const neededAmount = threshold - target.lowest.balance;
  const [source] = forecasts
    .filter(
      forecast => forecast !== target && isFundingAccount(forecast.account),
    )
    .map(({ account, lowest }) => ({
      account,
      surplusAmount: lowest.balance - getAlertThreshold(account, alerts),
    }))
    .sort((first, second) => second.surplusAmount - first.surplusAmount);
  if (
    !isFundingAccount(target.account) ||
    !source ||
    source.surplusAmount < neededAmount
  ) {
    return null;
  }
  const roundedAmount =
    Math.ceil(neededAmount / TRANSFER_ROUNDING_CENTS) * TRANSFER_ROUNDING_CENTS;
  return {
    fromAccount: source.account,
    amount: toMinorUnits(Math.min(roundedAmount, source.surplusAmount)),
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
    const suggestedTransfer =
      suggestTransfer(forecast, alertThreshold, forecasts, alerts) ??
      suggestTransfer(forecast, threshold, forecasts, alerts);
    return {
      account,
      threshold,
      date: crossing.date,
      lowest,
      suggestedTransfer,
    };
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
