import assert from 'node:assert';
import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { bankConfig } from '../../../domain/bankConfig';
import type { CalendarDate } from '../../../domain/calendar';
import type { DailyLimit, LimitKind } from '../../../domain/limits';
import { type MinorUnits, toMinorUnits } from '../../../domain/money';
import type { UserRecord } from '../bank/customers';
import { getCollections } from '../collections';

interface UsageAmounts {
  /** The sum of the items that ran on the date and have not failed since. */
  used: MinorUnits;
  /** The sum of the items that are still scheduled for the date. */
  reserved: MinorUnits;
}

interface UsageKey {
  userId: string;
  date: CalendarDate;
}

export type LimitUsage = { id: string } & UsageKey &
  Partial<Record<LimitKind, UsageAmounts>>;

export interface LimitDocuments {
  user: UserRecord;
  usage: LimitUsage | undefined;
}

interface UsageChange extends UsageKey, Partial<UsageAmounts> {
  /** Null for an item without a limit, which changes nothing. */
  kind: LimitKind | null;
}

export function getUsageReference(
  firestore: Firestore,
  { userId, date }: UsageKey,
) {
  return getCollections(firestore).limitUsage.doc(`${userId}_${date}`);
}

/** Reads outside a transaction, so the result can be shown but not enforced. */
export async function readLimitDocuments(
  firestore: Firestore,
  { userId, date }: UsageKey,
): Promise<LimitDocuments> {
  const [userSnapshot, usageSnapshot] = await Promise.all([
    getCollections(firestore).users.doc(userId).get(),
    getUsageReference(firestore, { userId, date }).get(),
  ]);
  const user = userSnapshot.data();
  assert(user, `userId "${userId}" has a session but no user document`);
  return { user, usage: usageSnapshot.data() };
}

function subtractFromLimit(
  user: UserRecord,
  kind: LimitKind,
  amount: number,
): DailyLimit {
  const limit = user.dailyLimits?.[kind] ?? bankConfig.dailyLimitsInCents[kind];
  return { limit, remaining: toMinorUnits(Math.max(limit - amount, 0)) };
}

/**
 * A new item must fit together with those scheduled for the same date, and with
 * `projectedAmount`: the occurrences of repeats that are yet to be scheduled.
 */
export function getLimitForNewItem(
  kind: LimitKind,
  { user, usage }: LimitDocuments,
  projectedAmount = 0,
): DailyLimit {
  const { used = 0, reserved = 0 } = usage?.[kind] ?? {};
  return subtractFromLimit(user, kind, used + reserved + projectedAmount);
}

/** A due item ignores reservations, since one of them is its own. */
export function getLimitForDueItem(
  kind: LimitKind,
  { user, usage }: LimitDocuments,
): DailyLimit {
  return subtractFromLimit(user, kind, usage?.[kind]?.used ?? 0);
}

/** Adds signed amounts to a date's usage. It only writes, and checks nothing. */
export function addLimitUsage(
  firestore: Firestore,
  transaction: Transaction,
  { userId, date, kind, used, reserved }: UsageChange,
): void {
  if (kind === null) {
    return;
  }
  const reference = getUsageReference(firestore, { userId, date });
  const increments = {
    used: FieldValue.increment(used ?? 0),
    reserved: FieldValue.increment(reserved ?? 0),
  };
  transaction.set(
    reference,
    { id: reference.id, userId, date, [kind]: increments },
    { merge: true },
  );
}
