import { z } from 'zod';
import {
  type CalendarDate,
  calendarDateSchema,
} from '../../../domain/calendar';
import { providerIdSchema } from '../../../domain/ids';
import { toMinorUnits } from '../../../domain/money';
import { collapseWhitespace } from '../../../domain/text';
import { MAX_DESCRIPTION_LENGTH } from '../../../domain/transactions';

const EMPTY_DESCRIPTION = 'No description';
// Control characters, text direction overrides and unpaired surrogates.
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Bidi_Control}\p{Cs}]/gu;

function normalizeDescription(text: string | null): string {
  // Truncating can split a surrogate pair, so it comes before the replacement.
  const printableText = collapseWhitespace(text ?? '')
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .replace(UNPRINTABLE_PATTERN, ' ');
  return collapseWhitespace(printableText) || EMPTY_DESCRIPTION;
}

export const providerTransactionSchema = z.object({
  /** Unique within one account. Posting or a reconnect may change it. */
  providerTransactionId: providerIdSchema,
  /** The id of the pending row that this one replaces, if the provider knows. */
  replacesId: providerIdSchema.nullish(),
  date: calendarDateSchema,
  description: z.string().nullable().transform(normalizeDescription),
  /** In minor units of the account's currency. Negative is money out. */
  amount: z.int().transform(toMinorUnits),
  isPending: z.boolean(),
});

/** A transaction as an adapter returns it, before validation. */
type ProviderTransactionInput = z.input<typeof providerTransactionSchema>;

export interface TransactionPageRequest {
  accessToken: string;
  providerAccountId: string;
  /**
   * The `nextCursor` of the previous page. On a first page it is null, or, in
   * cursor form, the `nextCursor` that ended the previous update.
   */
  cursor: string | null;
  /**
   * Both dates are inclusive, and the cursor form ignores them. An adapter that
   * cannot go back to `startDate` reports its limit as `historyStartDate`.
   */
  startDate: CalendarDate;
  endDate: CalendarDate;
}

interface PageFields {
  transactions: ProviderTransactionInput[];
  hasMore: boolean;
  nextCursor: string | null;
  /**
   * The `YYYY-MM-DD` date at which the provider's history starts. Earlier posted
   * rows are kept although absent. If null, the earliest listed date is used.
   */
  historyStartDate: string | null;
}

/** The rows added or modified since `cursor`; every row if it is null. */
interface CursorPage extends PageFields {
  type: 'cursor';
  removedIds: string[];
  nextCursor: string;
}

/**
 * Every row in the requested dates. Absence removes a row, so the adapter must
 * reject if the rows changed between two pages.
 */
interface WindowPage extends PageFields {
  type: 'window';
}

export type TransactionPage = CursorPage | WindowPage;

export type TransactionPageResponse =
  | TransactionPage
  /** The provider is still importing the account's history. */
  | { type: 'notReady' }
  /** The provider no longer accepts `cursor`; the sync restarts from null. */
  | { type: 'cursorExpired' };
