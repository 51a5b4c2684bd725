import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { LinkTarget } from '../../../domain/callables/linking';
import type { AccountAliases } from './matchAccounts';
import type { ProviderAccount } from './provider';
import type { SyncSchedule } from './syncSchedule';

/** The server-only part of an external institution, under the same id. */
export interface ProviderLink extends SyncSchedule {
  id: string;
  userId: string;
  accessToken: string;
  aliases: AccountAliases;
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
  issuedAccessToken: string | null;
  /** The token left over when a new link folds into an existing one. */
  redundantAccessToken: string | null;
}

export function getProviderLinks(firestore: Firestore) {
  return firestore.collection('providerLinks') as CollectionReference<
    ProviderLink,
    ProviderLink
  >;
}

export function getLinkSessions(firestore: Firestore) {
  return firestore.collection('linkSessions') as CollectionReference<
    LinkSession,
    LinkSession
  >;
}
