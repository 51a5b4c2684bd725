import type { AccountSummary } from '../../../domain/accounts';
import { collapseWhitespace } from '../../../domain/text';

type AccountAttributes = Pick<AccountSummary, 'type' | 'mask' | 'name'>;

interface ReportedAccount extends AccountAttributes {
  providerAccountId: string;
}

interface LinkedAccount extends AccountAttributes {
  id: string;
}

/** The provider's current id for each linked account, keyed by our own id. */
export type ProviderAccountIds = Record<string, string>;

function normalizeName(name: string): string {
  return collapseWhitespace(name).toLowerCase();
}

export function filterByTypeAndMask<Account extends AccountAttributes>(
  accounts: readonly Account[],
  target: AccountAttributes,
): Account[] {
  return accounts.filter(
    ({ type, mask }) => type === target.type && mask === target.mask,
  );
}

export function filterByTypeMaskAndName<Account extends AccountAttributes>(
  accounts: readonly Account[],
  target: AccountAttributes,
): Account[] {
  return filterByTypeAndMask(accounts, target).filter(
    ({ name }) => normalizeName(name) === normalizeName(target.name),
  );
}

/** Returns the accounts on either side that no provider id pairs. */
export function findUnmatchedAccounts<Reported extends ReportedAccount>(
  linkedAccounts: readonly LinkedAccount[],
  reportedAccounts: readonly Reported[],
  providerAccountIds: ProviderAccountIds,
): { linked: LinkedAccount[]; reported: Reported[] } {
  const isPaired = (linked: LinkedAccount, reported: Reported) =>
    providerAccountIds[linked.id] === reported.providerAccountId;
  return {
    linked: linkedAccounts.filter(
      linked => !reportedAccounts.some(reported => isPaired(linked, reported)),
    ),
    reported: reportedAccounts.filter(
      reported => !linkedAccounts.some(linked => isPaired(linked, reported)),
    ),
  };
}

/**
 * Pairs accounts by provider id, then by attributes that are unique on both
 * sides. `isAmbiguous` is true if a linked account and a reported one remain
 * unpaired although they share a type and mask.
 */
export function matchAccounts(
  linkedAccounts: readonly LinkedAccount[],
  reportedAccounts: readonly ReportedAccount[],
  previousIds: ProviderAccountIds,
): { providerAccountIds: ProviderAccountIds; isAmbiguous: boolean } {
  const unmatched = findUnmatchedAccounts(
    linkedAccounts,
    reportedAccounts,
    previousIds,
  );
  const providerAccountIds = { ...previousIds };
  for (const account of unmatched.linked) {
    const [candidate, ...otherCandidates] = filterByTypeMaskAndName(
      unmatched.reported,
      account,
    );
    if (!candidate) {
      continue;
    }
    const isUnique =
      otherCandidates.length === 0 &&
      filterByTypeMaskAndName(unmatched.linked, account).length === 1;
    if (isUnique) {
      providerAccountIds[account.id] = candidate.providerAccountId;
    }
  }
  const remaining = findUnmatchedAccounts(
    linkedAccounts,
    reportedAccounts,
    providerAccountIds,
  );
  const isAmbiguous = remaining.linked.some(
    account => filterByTypeAndMask(remaining.reported, account).length > 0,
  );
  return { providerAccountIds, isAmbiguous };
}

/**
 * True if `superset` holds every account of `subset`. Provider ids differ
 * between connections, so this compares attributes, and it needs a mask
 * because a type and a name alone describe anyone's account.
 */
export function includesAllAccounts(
  superset: readonly AccountAttributes[],
  subset: readonly AccountAttributes[],
): boolean {
  return (
    subset.some(({ mask }) => mask !== null) &&
    subset.every(
      account =>
        filterByTypeMaskAndName(superset, account).length >=
        filterByTypeMaskAndName(subset, account).length,
    )
  );
}
