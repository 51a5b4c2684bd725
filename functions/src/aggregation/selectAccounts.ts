import { randomUUID } from 'node:crypto';
import type { Account } from '../../../domain/accounts';
import type {
  AccountSelection,
  LinkableAccount,
} from '../../../domain/callables/linking';
import type { Institution } from '../../../domain/institutions';
import { Refusal } from '../../../domain/refusals';
import type { CallableHandler } from '../context';
import { findLinkableAccounts } from './linkableAccounts';
import { applyLink, getAccountSummary, type LinkState } from './linkState';
import { createLinkStore } from './linkStore';
import type { ProviderAccount } from './provider';
import { requireProvider } from './providerClient';
import type { ProviderLink } from './records';
import { syncInstitution } from './sync';
import { scheduleImmediateSync } from './syncSchedule';

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

function assertDistinct(selections: AccountSelection[]): void {
  const providerIds = selections.map(selection => selection.providerAccountId);
  const matchedIds = selections.flatMap(
    selection => selection.matchedAccountId ?? [],
  );
  if (hasDuplicates(providerIds) || hasDuplicates(matchedIds)) {
    throw new Refusal('invalidRequest', 'Choose each account only once.');
  }
}

function createOutdatedListRefusal(): Refusal {
  return new Refusal(
    'conflict',
    'The list of accounts has changed. Review it and try again.',
  );
}

function getReportedAccount(
  link: ProviderLink,
  providerAccountId: string,
): ProviderAccount {
  const account = link.reportedAccounts.find(
    reported => reported.providerAccountId === providerAccountId,
  );
  if (!account) {
    throw createOutdatedListRefusal();
  }
  return account;
}

function createAccount(
  institution: Institution,
  reported: ProviderAccount,
): Account {
  return {
    ...getAccountSummary(reported),
    id: randomUUID(),
    userId: institution.userId,
    institutionId: institution.id,
    source: 'external',
    balanceUpdatedAt: reported.balanceUpdatedAt,
    balanceVersion: 1,
    isUnreported: false,
  };
}

function applySelections(
  state: LinkState,
  linkableAccounts: LinkableAccount[],
  selections: AccountSelection[],
): LinkState {
  const providerAccountIds = { ...state.link.providerAccountIds };
  const newAccounts: Account[] = [];
  for (const { providerAccountId, matchedAccountId } of selections) {
    const reported = getReportedAccount(state.link, providerAccountId);
    const linkable = linkableAccounts.find(
      account => account.providerAccountId === providerAccountId,
    );
    if (!linkable) {
      // Already linked, as when the request is repeated.
      continue;
    }
    if (matchedAccountId === null) {
      const account = createAccount(state.institution, reported);
      newAccounts.push(account);
      providerAccountIds[account.id] = providerAccountId;
    } else if (!linkable.possibleMatchIds.includes(matchedAccountId)) {
      throw createOutdatedListRefusal();
    } else if (matchedAccountId in providerAccountIds) {
      // A match with another login's account stays with that login.
      providerAccountIds[matchedAccountId] = providerAccountId;
    }
  }
  const { link, accounts } = applyLink(state, {
    ...state.link,
    providerAccountIds,
  });
  return {
    institution: { ...state.institution, needsAccountSelection: false },
    link,
    accounts: [...accounts, ...newAccounts],
  };
}

export const selectAccounts: CallableHandler<'selectAccounts'> = async (
  context,
  { institutionId, selections },
  { userId },
) => {
  requireProvider(context);
  assertDistinct(selections);
  const now = await context.clock.getEpochMs();
  await context.firestore.runTransaction(async transaction => {
    const store = createLinkStore(context.firestore, transaction);
    const state = await store.getOwnedState(userId, institutionId);
    const linkableAccounts = await findLinkableAccounts(store, state);
    const nextState = applySelections(state, linkableAccounts, selections);
    if (nextState.accounts.length === 0) {
      throw new Refusal('invalidRequest', 'Choose at least one new account.');
    }
    store.saveState({
      ...nextState,
      link: { ...nextState.link, ...scheduleImmediateSync(now) },
    });
  });
  await syncInstitution(context, institutionId, 'link');
  return {};
};
