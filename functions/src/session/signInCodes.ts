import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { bankConfig } from '../../../domain/bankConfig';
import { Refusal } from '../../../domain/refusals';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { UserRecord } from '../bank/customers';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import {
  hashPassword,
  type PasswordHash,
  verifyPassword,
} from './passwordHash';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_SENDS_PER_WINDOW = 5;
const SEND_WINDOW_MS = HOUR_MS;

interface StoredCode {
  hash: PasswordHash;
  credentialVersion: number;
  expiresAt: number;
  failedAttempts: number;
}

/** One per customer, so a new code replaces the previous one. */
export interface SignInCodeRecord {
  id: string;
  userId: string;
  code: StoredCode | null;
  sendCount: number;
  sendWindowEndsAt: number;
}

function getValidCode(
  record: SignInCodeRecord | undefined,
  user: UserRecord,
  now: number,
): StoredCode | null {
  const code = record?.code;
  const isValid =
    code?.credentialVersion === user.credentialVersion &&
    now < code.expiresAt &&
    code.failedAttempts < MAX_ATTEMPTS_PER_CODE;
  return isValid ? code : null;
}

function maskEmail(email: string): string {
  return `${email.charAt(0)}•••${email.slice(email.lastIndexOf('@'))}`;
}

/** Counts a send before it happens, so parallel requests share one limit. */
function reserveSend(
  { firestore }: ServerContext,
  user: UserRecord,
  now: number,
): Promise<'reserved' | 'limitedWithValidCode' | 'limited'> {
  const reference = getCollections(firestore).signInCodes.doc(user.id);
  return firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data();
    const code = getValidCode(record, user, now);
    const { sendCount, sendWindowEndsAt } =
      record && now < record.sendWindowEndsAt
        ? record
        : { sendCount: 0, sendWindowEndsAt: now + SEND_WINDOW_MS };
    if (sendCount >= MAX_SENDS_PER_WINDOW) {
      return code ? 'limitedWithValidCode' : 'limited';
    }
    transaction.set(reference, {
      id: user.id,
      userId: user.id,
      code,
      sendCount: sendCount + 1,
      sendWindowEndsAt,
    });
    return 'reserved';
  });
}

/** A failed send keeps the previous code valid and does not count as a send. */
async function sendNewCode(
  { firestore, mailer, passwordHashCost }: ServerContext,
  user: UserRecord,
  now: number,
): Promise<void> {
  const reference = getCollections(firestore).signInCodes.doc(user.id);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hash = await hashPassword(code, passwordHashCost);
  try {
    await mailer.sendMail({
      to: user.email,
      subject: 'Your sign-in code',
      text: `Your ${bankConfig.name} sign-in code is ${code}. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.\n\nWe’ll never call or text you to ask for it. If you aren’t signing in, someone has your password: call ${bankConfig.supportPhone} right away.\n`,
    });
  } catch {
    // The error is not logged, because a mail server may quote the message.
    logger.warn(`Failed to mail a sign-in code to userId "${user.id}"`);
    await reference.update({ sendCount: FieldValue.increment(-1) });
    throw new Refusal(
      'featureUnavailable',
      'We couldn’t email your code. Try again in a few minutes.',
    );
  }
  await reference.update({
    code: {
      hash,
      credentialVersion: user.credentialVersion,
      expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      failedAttempts: 0,
    },
  });
}

/** Mails a code if the limit allows. Returns the refusal that answers sign-in. */
export async function requestSignInCode(
  context: ServerContext,
  user: UserRecord,
): Promise<Refusal> {
  const now = await context.clock.getEpochMs();
  const address = maskEmail(user.email);
  switch (await reserveSend(context, user, now)) {
    case 'reserved':
      await sendNewCode(context, user, now);
      return new Refusal(
        'codeRequired',
        `We emailed a ${CODE_LENGTH}-digit code to ${address}.`,
      );
    case 'limitedWithValidCode':
      return new Refusal(
        'codeRequired',
        `We can’t send another code right now. Enter the latest one we emailed to ${address}.`,
      );
    case 'limited':
      return new Refusal(
        'tooManyCodes',
        `You’ve asked for too many codes. Try again in an hour, or call ${bankConfig.supportPhone}.`,
      );
  }
}

/** Invalidates the stored code if `enteredCode` matches it; otherwise refuses. */
export async function consumeSignInCode(
  { firestore, clock }: ServerContext,
  user: UserRecord,
  enteredCode: string,
): Promise<void> {
  const reference = getCollections(firestore).signInCodes.doc(user.id);
  const now = await clock.getEpochMs();
  // Throwing inside the transaction would roll back the failed attempt.
  const errorMessage = await firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data();
    const code = getValidCode(record, user, now);
    if (!code) {
      return 'That code no longer works. Ask for a new one.';
    }
    if (await verifyPassword(enteredCode, code.hash)) {
      transaction.update(reference, { code: null, sendCount: 0 });
      return null;
    }
    const failedAttempts = code.failedAttempts + 1;
    transaction.update(reference, { code: { ...code, failedAttempts } });
    return failedAttempts < MAX_ATTEMPTS_PER_CODE
      ? 'Incorrect code. Check the latest email and try again.'
      : 'Too many incorrect tries. Ask for a new code.';
  });
  if (errorMessage) {
    throw new Refusal('incorrectCode', errorMessage);
  }
}
