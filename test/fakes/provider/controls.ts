import type { SyncFailure } from '../../../domain/institutions';
import {
  type Balances,
  type CustomerScope,
  type FakeProviderState,
  getOverrides,
} from './state';

type AccountScope = CustomerScope & { accountName: string };

/** Each control affects one customer, so parallel tests do not collide. */
export interface FakeProviderControls {
  /** Signing in again clears `loginRequired` and `revoked`. */
  setFailure(
    request: CustomerScope & { failure: SyncFailure | null },
  ): Promise<void>;
  /** Balances are in minor units, and debt is negative. */
  setBalance(request: AccountScope & Balances): Promise<void>;
  /** Stops reporting the account. */
  closeAccount(request: AccountScope): Promise<void>;
  /** Gives the accounts new ids on the next reconnect. */
  reissueIds(request: CustomerScope): Promise<void>;
  expireLinkPages(request: { userId: string }): Promise<void>;
}

export function createControls(state: FakeProviderState): FakeProviderControls {
  return {
    async setFailure({ failure, ...scope }) {
      getOverrides(state, scope).failure = failure;
    },
    async setBalance({
      accountName,
      availableBalance,
      currentBalance,
      ...scope
    }) {
      getOverrides(state, scope).balancesByAccountName[accountName] = {
        availableBalance,
        currentBalance,
      };
    },
    async closeAccount({ accountName, ...scope }) {
      getOverrides(state, scope).closedAccountNames.push(accountName);
    },
    async reissueIds(scope) {
      getOverrides(state, scope).shouldReissueIds = true;
    },
    async expireLinkPages({ userId }) {
      for (const page of state.linkPages) {
        if (page.userId === userId) {
          page.expiresAt = 0;
        }
      }
    },
  };
}
