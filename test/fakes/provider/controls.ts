import type { SyncFailure } from '../../../domain/institutions';
import type { FakeHistory } from './history';
import { createHistoryControls, type HistoryControls } from './historyControls';
import {
  type AccountScope,
  type Balances,
  type CustomerScope,
  type FakeProviderState,
  getConnectionId,
  getOverrides,
} from './state';
import { type SignedWebhook, signWebhook } from './webhooks';

/** Each control affects one customer, so parallel tests do not collide. */
export interface FakeProviderControls extends HistoryControls {
  /** Signing in again clears `loginRequired` and `revoked`. */
  setFailure(
    request: CustomerScope & { failure: SyncFailure | null },
  ): Promise<void>;
  /** Balances are in minor units, and debt is negative. */
  setBalance(request: AccountScope & Balances): Promise<void>;
  /** Stops reporting the account. */
  closeAccount(request: AccountScope): Promise<void>;
  /** Gives the accounts and their transactions new ids on the next reconnect. */
  reissueIds(request: CustomerScope): Promise<void>;
  expireLinkPages(request: { userId: string }): Promise<void>;
  setHistoryReady(request: CustomerScope & { isReady: boolean }): Promise<void>;
  /** Resolves when the receiver has answered, which is after its sync. */
  sendWebhook(request: CustomerScope): Promise<void>;
}

export function createControls(
  state: FakeProviderState,
  getHistory: (scope: AccountScope) => FakeHistory,
  deliverWebhook: (webhook: SignedWebhook) => Promise<unknown>,
): FakeProviderControls {
  return {
    ...createHistoryControls(getHistory),
    async setHistoryReady({ isReady, ...scope }) {
      getOverrides(state, scope).isHistoryReady = isReady;
    },
    async sendWebhook(scope) {
      const events = state.connections
        .filter(
          ({ userId, providerInstitutionId }) =>
            userId === scope.userId &&
            providerInstitutionId === scope.providerInstitutionId,
        )
        .map(connection => ({ connectionId: getConnectionId(connection) }));
      await deliverWebhook(signWebhook(events));
    },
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
