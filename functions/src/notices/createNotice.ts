import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Notice } from '../../../domain/notices';
import { getCollections } from '../collections';

type NewNotice = Omit<Notice, 'channel' | 'isPushShown' | 'isSeen'>;

export interface NoticeRecord extends Notice {
  /** When the next attempt to mail it may start; null if none is needed. */
  mailDueAt: number | null;
  mailAttemptCount: number;
}

export type Delivery = Pick<NoticeRecord, 'channel' | 'mailDueAt'>;

/**
 * Only writes. `notice.id` must identify the event: a second notice with the
 * same id fails the transaction instead of mailing the customer twice.
 */
export function createNotice(
  firestore: Firestore,
  transaction: Transaction,
  notice: NewNotice,
  delivery: Delivery = { channel: 'email', mailDueAt: notice.createdAt },
): void {
  transaction.create(getCollections(firestore).notices.doc(notice.id), {
    ...notice,
    ...delivery,
    isPushShown: false,
    isSeen: false,
    mailAttemptCount: 0,
  });
}
