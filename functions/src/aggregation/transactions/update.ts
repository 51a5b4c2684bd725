import * as logger from 'firebase-functions/logger';
import minBy from 'lodash/minBy';
import { calendarDateSchema } from '../../../../domain/calendar';
import type { HistoryRow } from '../../../../domain/history/digest';
import { providerIdSchema } from '../../../../domain/ids';
import { computeSha256 } from '../../sha256';
import {
  providerTransactionSchema,
  type TransactionPage,
  type TransactionPageRequest,
} from '../providerTransactions';

// 80 bits make a collision within one account negligible.
const ALIAS_LENGTH = 20;
const ALL_DATES: DateInterval = {
  startDate: calendarDateSchema.parse('0001-01-01'),
  endDate: calendarDateSchema.parse('9999-12-31'),
};

const identifiedRowSchema = providerTransactionSchema.pick({
  providerTransactionId: true,
});

export type RowContent = Pick<
  HistoryRow,
  'date' | 'description' | 'amount' | 'status'
>;

export interface ReportedRow extends RowContent {
  alias: string;
  replacedAlias: string | null;
}

/** Both dates are inclusive. */
type DateInterval = Pick<TransactionPageRequest, 'startDate' | 'endDate'>;

/** The net effect of all pages of one update. */
export interface Update {
  rows: ReportedRow[];
  removedAliases: ReadonlySet<string>;
  /** Rows that failed validation. Their stored versions stay as they are. */
  malformedAliases: ReadonlySet<string>;
  /** Where absence removes a pending row. Null in an incremental update. */
  requestedRange: DateInterval | null;
  /** The part that the provider's history covers, where absence removes any row. */
  completeRange: DateInterval | null;
}

function toAlias(providerTransactionId: string): string {
  return computeSha256(providerTransactionId).slice(0, ALIAS_LENGTH);
}

function parseRow(input: unknown): ReportedRow | null {
  const { data, error } = providerTransactionSchema.safeParse(input);
  if (error) {
    logger.warn('Skipped a malformed provider transaction', {
      fields: error.issues.map(issue => issue.path.join('.')),
    });
    return null;
  }
  const { providerTransactionId, replacesId, isPending, ...content } = data;
  return {
    ...content,
    status: isPending ? 'pending' : 'posted',
    alias: toAlias(providerTransactionId),
    replacedAlias:
      replacesId && replacesId !== providerTransactionId
        ? toAlias(replacesId)
        : null,
  };
}

function isValidRemovedId(input: unknown): boolean {
  const { success } = providerIdSchema.safeParse(input);
  if (!success) {
    logger.warn('Skipped a malformed entry of removedIds', {
      type: typeof input,
    });
  }
  return success;
}

function getRequestedRange(
  { cursor, startDate, endDate }: TransactionPageRequest,
  page: TransactionPage | undefined,
): DateInterval | null {
  if (page?.type === 'window') {
    return { startDate, endDate };
  }
  return cursor === null ? ALL_DATES : null;
}

function getCompleteRange(
  { startDate, endDate }: DateInterval,
  page: TransactionPage | undefined,
  rows: ReportedRow[],
): DateInterval | null {
  const historyStartDate =
    calendarDateSchema.safeParse(page?.historyStartDate).data ??
    minBy(rows, 'date')?.date;
  if (!historyStartDate) {
    return null;
  }
  return {
    startDate: historyStartDate > startDate ? historyStartDate : startDate,
    endDate,
  };
}

/** Validates the rows of `pages`. A later page overrides an earlier one. */
export function mergePages(
  request: TransactionPageRequest,
  pages: readonly TransactionPage[],
): Update {
  const rowsByAlias = new Map<string, ReportedRow>();
  const removedAliases = new Set<string>();
  const malformedAliases = new Set<string>();

  function addRow(input: unknown): void {
    const row = parseRow(input);
    if (row) {
      rowsByAlias.set(row.alias, row);
      removedAliases.delete(row.alias);
      return;
    }
    const { data } = identifiedRowSchema.safeParse(input);
    if (data) {
      malformedAliases.add(toAlias(data.providerTransactionId));
    }
  }

  for (const page of pages) {
    page.transactions.forEach(addRow);
    const removedIds = page.type === 'cursor' ? page.removedIds : [];
    for (const alias of removedIds.filter(isValidRemovedId).map(toAlias)) {
      rowsByAlias.delete(alias);
      removedAliases.add(alias);
    }
  }
  const rows = [...rowsByAlias.values()];
  const lastPage = pages.at(-1);
  const requestedRange = getRequestedRange(request, lastPage);
  const completeRange =
    requestedRange && getCompleteRange(requestedRange, lastPage, rows);
  return {
    rows,
    removedAliases,
    malformedAliases,
    requestedRange,
    completeRange,
  };
}
