import type { DocumentReference } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { bankConfig } from '../../../domain/bankConfig';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import { processPages } from '../processDocuments';
import type { NoticeRecord } from './createNotice';

/** Longer than any function's timeout, so no attempt outlives its lease. */
export const MAIL_LEASE_MS = 10 * MINUTE_MS;
const INITIAL_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = HOUR_MS;
/** With the backoff, these attempts span three days. */
const MAX_ATTEMPT_COUNT = 78;
const MAX_PAGE_COUNT = 5;

type NoticeReference = DocumentReference<NoticeRecord, NoticeRecord>;

/**
 * Returns null unless mail is due. Postponing `mailDueAt` is the lease: it
 * excludes other attempts, and lets the job retry one that crashes.
 */
async function acquireMailLease(
  { firestore, clock }: ServerContext,
  reference: NoticeReference,
): Promise<NoticeRecord | null> {
  const now = await clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const notice = (await transaction.get(reference)).data();
    if (!notice || notice.mailDueAt === null || notice.mailDueAt > now) {
      return null;
    }
    if (notice.channel === 'push' && (notice.isPushShown || notice.isSeen)) {
      transaction.update(reference, { mailDueAt: null });
      return null;
    }
    const lease = {
      mailDueAt: now + MAIL_LEASE_MS,
      mailAttemptCount: notice.mailAttemptCount + 1,
    };
    transaction.update(reference, lease);
    return { ...notice, ...lease };
  });
}

async function sendToCustomer(
  { firestore, mailer }: ServerContext,
  { userId, title, body }: NoticeRecord,
): Promise<void> {
  const user = (await getCollections(firestore).users.doc(userId).get()).data();
  if (!user) {
    throw new Error(`No customer has userId "${userId}"`);
  }
  await mailer.sendMail({
    to: user.email,
    subject: title,
    text: `${body}\n\n${bankConfig.name}\n${bankConfig.supportPhone}\n`,
  });
}

function getBackoffMs(attemptCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1), MAX_BACKOFF_MS);
}

/** Mails the notice if its mail is due. Calls may repeat or overlap. */
export async function mailNotice(
  context: ServerContext,
  noticeId: string,
): Promise<void> {
  const reference = getCollections(context.firestore).notices.doc(noticeId);
  const notice = await acquireMailLease(context, reference);
  if (!notice) {
    return;
  }
  let mailDueAt: number | null = null;
  try {
    await sendToCustomer(context, notice);
  } catch (error) {
    if (notice.mailAttemptCount < MAX_ATTEMPT_COUNT) {
      logger.warn(`Failed to mail ${reference.path}`, error);
      const now = await context.clock.getEpochMs();
      mailDueAt = now + getBackoffMs(notice.mailAttemptCount);
    } else {
      logger.error(
        `Failed to mail ${reference.path} in ${notice.mailAttemptCount} attempts`,
        error,
      );
    }
  }
  await reference.update({ mailDueAt });
}

export async function mailDueNotices(context: ServerContext): Promise<void> {
  const dueNotices = getCollections(context.firestore)
    .notices.where('mailDueAt', '<=', await context.clock.getEpochMs())
    .orderBy('mailDueAt');
  await processPages(dueNotices, MAX_PAGE_COUNT, ({ id }) =>
    mailNotice(context, id),
  );
}

export function createNoticeMailTrigger(context: ServerContext) {
  return onDocumentCreated('notices/{noticeId}', ({ params }) =>
    mailNotice(context, params.noticeId),
  );
}
