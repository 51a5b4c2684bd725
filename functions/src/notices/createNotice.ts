import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Notice } from '../../../domain/notices';
import { getCollections } from '../collections';

type NewNotice = Omit<Notice, 'isSeen'>;

export interface NoticeRecord extends Notice {
  /** When the next attempt to mail it may start; null if none is needed. */
  mailDueAt: number | null;
  mailAttemptCount: number;
}

/**
 * Only writes. `notice.id` must identify the event: a second notice with the
 * same id fails the transaction instead of mailing the customer twice.
 */
export function createNotice(
  firestore: Firestore,
  transaction: Transaction,
  notice: NewNotice,
): void {
  transaction.create(getCollections(firestore).notices.doc(notice.id), {
    ...notice,
    isSeen: false,
    mailDueAt: notice.createdAt,
    mailAttemptCount: 0,
  });
}
