import type { AccountSummary } from '../../../domain/accounts';

type AccountDescription = Pick<AccountSummary, 'type' | 'mask' | 'name'>;

interface ReportedAccount extends AccountDescription {
  providerAccountId: string;
}

interface LinkedAccount extends AccountDescription {
  id: string;
}

/** The provider's current id for each linked account, keyed by our own id. */
export type AccountAliases = Record<string, string>;

function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the `accounts` that have the type, mask and name of `target`. */
export function filterByDescription<Account extends AccountDescription>(
  accounts: readonly Account[],
  target: AccountDescription,
): Account[] {
  return accounts.filter(
    ({ type, mask, name }) =>
      type === target.type &&
      mask === target.mask &&
      normalizeName(name) === normalizeName(target.name),
  );
}

/** Returns the accounts on either side that no alias pairs. */
export function findUnmatchedAccounts<Reported extends ReportedAccount>(
  linkedAccounts: readonly LinkedAccount[],
  reportedAccounts: readonly Reported[],
  aliases: AccountAliases,
): { linked: LinkedAccount[]; reported: Reported[] } {
  const isAlias = (linked: LinkedAccount, reported: Reported) =>
    aliases[linked.id] === reported.providerAccountId;
  return {
    linked: linkedAccounts.filter(
      linked => !reportedAccounts.some(reported => isAlias(linked, reported)),
    ),
    reported: reportedAccounts.filter(
      reported => !linkedAccounts.some(linked => isAlias(linked, reported)),
    ),
  };
}

/**
 * Pairs accounts by alias, then by a description that is unique on both sides.
 * `isAmbiguous` is true if several accounts share a description to match.
 */
export function matchAccounts(
  linkedAccounts: readonly LinkedAccount[],
  reportedAccounts: readonly ReportedAccount[],
  previousAliases: AccountAliases,
): { aliases: AccountAliases; isAmbiguous: boolean } {
  const unmatched = findUnmatchedAccounts(
    linkedAccounts,
    reportedAccounts,
    previousAliases,
  );
  const aliases = { ...previousAliases };
  let isAmbiguous = false;
  for (const account of unmatched.linked) {
    const [candidate, ...otherCandidates] = filterByDescription(
      unmatched.reported,
      account,
    );
    if (!candidate) {
      continue;
    }
    const isUnique =
      otherCandidates.length === 0 &&
      filterByDescription(unmatched.linked, account).length === 1;
    if (isUnique) {
      aliases[account.id] = candidate.providerAccountId;
    } else {
      isAmbiguous = true;
    }
  }
  return { aliases, isAmbiguous };
}

/**
 * True if `superset` holds every account of `subset`. Provider ids differ
 * between connections, so this compares descriptions, and it needs a mask
 * because a type and a name alone describe anyone's account.
 */
export function includesAllAccounts(
  superset: readonly AccountDescription[],
  subset: readonly AccountDescription[],
): boolean {
  return (
    subset.some(({ mask }) => mask !== null) &&
    subset.every(
      account =>
        filterByDescription(superset, account).length >=
        filterByDescription(subset, account).length,
    )
  );
}
