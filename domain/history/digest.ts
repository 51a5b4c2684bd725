import { z } from 'zod';
import { type CalendarDate, calendarDateSchema } from '../calendar';
import { idSchema } from '../ids';
import { type MinorUnits, minorUnitsSchema } from '../money';
import { epochMsSchema } from '../time';
import { TRANSACTION_KINDS, TRANSACTION_STATUSES } from '../transactions';

/**
 * A compact copy of one account's transactions in one month, so that a whole
 * history costs a few reads. A busy month is split into parts, oldest first.
 */
export const digestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  accountId: idSchema,
  /** `YYYY-MM` */
  month: z.string(),
  partIndex: z.int(),
  /** The output of `encodeDigestRows`, newest row first. */
  rows: z.string(),
  updatedAt: epochMsSchema.default(0),
});
export type Digest = z.infer<typeof digestSchema>;

/** The fields of a `Transaction` that the app reads. */
export const historyRowSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  date: calendarDateSchema,
  description: z.string(),
  amount: minorUnitsSchema,
  status: z.enum(TRANSACTION_STATUSES),
  kind: z.enum(TRANSACTION_KINDS),
});
export type HistoryRow = z.infer<typeof historyRowSchema>;

type EncodedRow = [
  id: string,
  dayOfMonth: string,
  description: string,
  amount: MinorUnits,
  statusIndex: number,
  kindIndex: number,
];

export function encodeDigestRows(rows: readonly HistoryRow[]): string {
  const encodedRows = rows.map((row): EncodedRow => [
    row.id,
    row.date.slice(8),
    row.description,
    row.amount,
    TRANSACTION_STATUSES.indexOf(row.status),
    TRANSACTION_KINDS.indexOf(row.kind),
  ]);
  return JSON.stringify(encodedRows);
}

export const EMPTY_DIGEST_ROWS = encodeDigestRows([]);

export function decodeDigestRows({
  accountId,
  month,
  rows,
}: Digest): HistoryRow[] {
  const encodedRows: EncodedRow[] = JSON.parse(rows);
  return encodedRows.map(
    ([id, dayOfMonth, description, amount, statusIndex, kindIndex]) => ({
      id,
      accountId,
      date: `${month}-${dayOfMonth}` as CalendarDate,
      description,
      amount,
      status: TRANSACTION_STATUSES[statusIndex] ?? 'posted',
      kind: TRANSACTION_KINDS[kindIndex] ?? 'other',
    }),
  );
}
