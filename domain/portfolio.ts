import { type Account, accountTypeSchema } from './accounts';
import type { Institution } from './institutions';
import {
  calculateTotals,
  type CurrencyTotal,
  getCountedBalance,
  isBalanceStale,
} from './netTotal';

export interface InstitutionGroup {
  /** The position in the portfolio, which selects the group's color. */
  index: number;
  institution: Institution;
  accounts: Account[];
  totals: CurrencyTotal[];
}

/** All of one customer's accounts, in display order. */
export interface Portfolio {
  groups: InstitutionGroup[];
  accounts: Account[];
  accountsById: ReadonlyMap<string, Account>;
  totals: CurrencyTotal[];
  staleAccounts: Account[];
  /** Accounts with no known balance, which `totals` leaves out. */
  uncountedAccounts: Account[];
}

function compareInstitutions(first: Institution, second: Institution): number {
  if (first.source !== second.source) {
    return first.source === 'own' ? -1 : 1;
  }
  return first.createdAt - second.createdAt;
}

function compareAccounts(first: Account, second: Account): number {
  const types = accountTypeSchema.options;
  return (
    types.indexOf(first.type) - types.indexOf(second.type) ||
    first.name.localeCompare(second.name)
  );
}

export function buildPortfolio(
  institutions: readonly Institution[],
  allAccounts: readonly Account[],
): Portfolio {
  const groups = institutions
    .filter(institution => institution.linkStatus !== 'removed')
    .sort(compareInstitutions)
    .map((institution, index) => {
      const accounts = allAccounts
        .filter(account => account.institutionId === institution.id)
        .sort(compareAccounts);
      return {
        index,
        institution,
        accounts,
        totals: calculateTotals(accounts),
      };
    });
  const accounts = groups.flatMap(group => group.accounts);
  return {
    groups,
    accounts,
    accountsById: new Map(accounts.map(account => [account.id, account])),
    totals: calculateTotals(accounts),
    staleAccounts: groups.flatMap(group =>
      group.accounts.filter(account =>
        isBalanceStale(account, group.institution),
      ),
    ),
    uncountedAccounts: accounts.filter(account => !getCountedBalance(account)),
  };
}
