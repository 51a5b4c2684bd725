import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Notice } from '../../../domain/notices';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences';
import { MINUTE_MS } from '../../../domain/time';
import { getCollections } from '../collections';
import { hasLiveSession } from '../session/sessions';
import type { Delivery } from './createNotice';

const UNSEEN_PUSH_TIMEOUT_MS = 10 * MINUTE_MS;

interface DeliveryRequest extends Pick<Notice, 'userId' | 'channel'> {
  now: number;
}

/** Only reads. Only a running app can show a push, so mail is its fallback. */
export async function planDelivery(
  firestore: Firestore,
  transaction: Transaction,
  { userId, channel, now }: DeliveryRequest,
): Promise<Delivery> {
  const reference = getCollections(firestore).preferences.doc(userId);
  const [snapshot, isSignedIn] = await Promise.all([
    transaction.get(reference),
    hasLiveSession(firestore, userId),
  ]);
  const preferences = snapshot.data() ?? DEFAULT_PREFERENCES;
  if (channel === 'email' || !preferences.isPushEnabled) {
    return { channel: 'email', mailDueAt: now };
  }
  if (!preferences.emailsUnseenPush) {
    return { channel, mailDueAt: null };
  }
  return {
    channel,
    mailDueAt: isSignedIn ? now + UNSEEN_PUSH_TIMEOUT_MS : now,
  };
}
