import type { CalendarDate } from '../../../domain/calendar';
import type { LinkTarget } from '../../../domain/callables/linking';
import type { ProviderAccountIds } from './matchAccounts';
import type { ProviderAccount } from './provider';
import type { SyncSchedule } from './syncSchedule';

/** Where an account's last complete update ended. */
export interface SyncCheckpoint {
  providerAccountId: string;
  /** Null in window form. */
  cursor: string | null;
  /** If null, the next sync fetches the whole history again. */
  syncedOn: CalendarDate | null;
}

/** The server-only part of an external institution, under the same id. */
export interface ProviderLink extends SyncSchedule {
  id: string;
  userId: string;
  accessToken: string;
  connectionId: string;
  providerAccountIds: ProviderAccountIds;
  /** By our account id. Absent until the connection has synced the account. */
  checkpoints: Record<string, SyncCheckpoint>;
  /** True from a request for a sync until the start of the next sync. */
  isSyncRequested: boolean;
  /** True from a reconnect notice until the link next succeeds. */
  hasReconnectNotice: boolean;
  /** Every account in the provider's last report, linked or not. */
  reportedAccounts: ProviderAccount[];
  /** Held by the running sync. Clearing it discards that sync's result. */
  lease: { id: string; expiresAt: number } | null;
}

/** One visit to the provider's sign-in page. */
export interface LinkSession {
  id: string;
  userId: string;
  target: LinkTarget;
  linkToken: string;
  cleanupAt: number;
  /** The result; null until the session is completed. */
  institutionId: string | null;
  issuedConnection: { accessToken: string; connectionId: string } | null;
  /** The unused token, if the session left two connections for one login. */
  redundantAccessToken: string | null;
}
