import type { Account, AccountSummary } from './accounts';
import { bankConfig } from './bankConfig';
import type { Institution } from './institutions';
import { type MinorUnits, negateAmount, sumAmounts } from './money';

interface CountedBalance {
  amount: MinorUnits;
  basis: 'available' | 'current';
}

export interface CurrencyTotal {
  currency: string;
  net: MinorUnits;
  held: MinorUnits;
  /** Zero or positive. */
  owed: MinorUnits;
}

export function isDepositAccount({ type }: AccountSummary): boolean {
  return type === 'checking' || type === 'savings';
}

export function isDebtAccount({ type }: AccountSummary): boolean {
  return type === 'credit' || type === 'loan';
}

/**
 * Returns what `account` adds to the net total, or null if that is unknown.
 * Outside deposit accounts, `availableBalance` may be unused credit or margin.
 */
export function getCountedBalance(
  account: AccountSummary,
): CountedBalance | null {
  if (isDepositAccount(account) && account.availableBalance !== null) {
    return { amount: account.availableBalance, basis: 'available' };
  }
  if (account.currentBalance !== null) {
    return { amount: account.currentBalance, basis: 'current' };
  }
  return null;
}

export function isBalanceStale(
  account: Account,
  institution: Institution,
): boolean {
  return institution.linkStatus === 'needsReauth' || account.isUnreported;
}

/** Returns one total per currency, with the bank's own currency first. */
export function calculateTotals(
  accounts: readonly AccountSummary[],
): CurrencyTotal[] {
  const amountsByCurrency = new Map<string, MinorUnits[]>([
    [bankConfig.currency, []],
  ]);
  for (const account of accounts) {
    const balance = getCountedBalance(account);
    if (balance) {
      const amounts = amountsByCurrency.get(account.currency) ?? [];
      amountsByCurrency.set(account.currency, [...amounts, balance.amount]);
    }
  }
  return [...amountsByCurrency]
    .filter(([, amounts]) => amounts.length > 0)
    .map(([currency, amounts]) => ({
      currency,
      net: sumAmounts(amounts),
      held: sumAmounts(amounts.filter(amount => amount > 0)),
      owed: negateAmount(sumAmounts(amounts.filter(amount => amount < 0))),
    }));
}
