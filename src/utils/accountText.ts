import type { Account, AccountSummary } from '../../domain/accounts';
import { formatMoney, negateAmount } from '../../domain/money';
import { getCountedBalance, isDebtAccount } from '../../domain/netTotal';

interface BalanceText {
  amount: string;
  caption: string;
}

export function formatMask(mask: string | null): string | null {
  return mask ? `••\u00a0${mask}` : null;
}

export function formatAccountName({
  name,
  mask,
}: Pick<AccountSummary, 'name' | 'mask'>): string {
  return mask ? `${name} ${formatMask(mask)}` : name;
}

export function describeBalance(account: AccountSummary): BalanceText {
  const { type, currency, availableBalance } = account;
  const balance = getCountedBalance(account);
  if (!balance) {
    return { amount: 'Unavailable', caption: 'not in the total' };
  }
  if (!isDebtAccount(account)) {
    return {
      amount: formatMoney(balance.amount, currency),
      caption: balance.basis,
    };
  }
  return {
    amount:
      balance.amount > 0
        ? `${formatMoney(balance.amount, currency)} credit`
        : `${formatMoney(negateAmount(balance.amount), currency)} owed`,
    caption:
      type === 'credit' && availableBalance !== null
        ? `${formatMoney(availableBalance, currency)} available`
        : balance.basis,
  };
}

/** Returns null unless the current balance differs from the one in the total. */
export function describeCurrentBalance(account: AccountSummary): string | null {
  const { currentBalance, currency } = account;
  return currentBalance === null ||
    currentBalance === getCountedBalance(account)?.amount
    ? null
    : `${formatMoney(currentBalance, currency)} current`;
}

export function toAccountOption(account: Account) {
  const { amount, caption } = describeBalance(account);
  return {
    value: account.id,
    title: formatAccountName(account),
    detail: isDebtAccount(account) ? amount : `${amount} ${caption}`,
  };
}
