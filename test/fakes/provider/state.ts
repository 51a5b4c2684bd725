import type { SyncFailure } from '../../../domain/institutions';
import { computeSha256 } from '../../../functions/src/sha256';
import type { FakeHistory } from './history';

/** One customer at one institution. */
export interface CustomerScope {
  userId: string;
  providerInstitutionId: string;
}

export type AccountScope = CustomerScope & { accountName: string };

export interface Balances {
  availableBalance: number | null;
  currentBalance: number | null;
}

export interface LinkPage extends CustomerScope {
  linkToken: string;
  redirectUrl: string;
  expiresAt: number;
  /** The connection that the page creates or reconnects. */
  accessToken: string;
  /** The login that signed in, or null before that. */
  loginIndex: number | null;
  isCompleted: boolean;
}

export interface Connection extends CustomerScope {
  accessToken: string;
  loginIndex: number;
  accountIdPrefix: string;
}

interface Overrides {
  failure: SyncFailure | null;
  shouldReissueIds: boolean;
  balancesByAccountName: Record<string, Balances>;
  closedAccountNames: string[];
  isHistoryReady: boolean;
  historiesByAccountName: Record<string, FakeHistory>;
}

/** Plain JSON, so that the server can keep it in a file. */
export interface FakeProviderState {
  linkPages: LinkPage[];
  connections: Connection[];
  overridesByScope: Record<string, Overrides>;
}

export function createEmptyState(): FakeProviderState {
  return { linkPages: [], connections: [], overridesByScope: {} };
}

export function getConnectionId({
  accessToken,
}: Connection | LinkPage): string {
  return computeSha256(accessToken);
}

export function getOverrides(
  state: FakeProviderState,
  { userId, providerInstitutionId }: CustomerScope,
): Overrides {
  const key = `${userId}/${providerInstitutionId}`;
  state.overridesByScope[key] ??= {
    failure: null,
    shouldReissueIds: false,
    balancesByAccountName: {},
    closedAccountNames: [],
    isHistoryReady: true,
    historiesByAccountName: {},
  };
  return state.overridesByScope[key];
}
