import type { CalendarDate } from './calendar';
import type { MinorUnits } from './money';

export const MAX_DESCRIPTION_LENGTH = 200;

/** Digests store these by index, so new values go at the end. */
export const TRANSACTION_STATUSES = ['posted', 'pending', 'removed'] as const;
export const TRANSACTION_KINDS = [
  'other',
  'transfer',
  'payment',
  'checkDeposit',
  'cardPurchase',
] as const;

/** The app reads these through digests; see history/digest.ts. */
export interface Transaction {
  id: string;
  userId: string;
  accountId: string;
  date: CalendarDate;
  description: string;
  amount: MinorUnits;
  /** `removed` is a tombstone: outside all totals, and kept for its annotation. */
  status: (typeof TRANSACTION_STATUSES)[number];
  /** The feature of this bank that made the row; `other` for all the rest. */
  kind: (typeof TRANSACTION_KINDS)[number];
  /** The bank date on which the server posted the row; null while pending. */
  postedOn: CalendarDate | null;
  createdAt: number;
}
