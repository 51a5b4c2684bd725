import { stringify } from 'csv-stringify/browser/esm/sync';
import { formatDecimal } from '../money';
import { type AnnotationIndex, EMPTY_ANNOTATION } from './annotations';
import type { HistoryRow } from './digest';
import type { AccountIndex } from './rows';

/** The byte order mark makes Excel read the file as UTF-8. */
export const CSV_HEADER =
  '\ufeffDate,Account,Description,Amount,Currency,Status,Tags,Note\r\n';

// The library's `escape_formulas` would also turn negative amounts into text.
function escapeFormula(text: string): string {
  return /^\s*[=+\-@＝＋－＠]|^[\t\r]/.test(text) ? `'${text}` : text;
}

export function formatCsvRows(
  rows: readonly HistoryRow[],
  accounts: AccountIndex,
  annotations: AnnotationIndex,
): string {
  const records = rows.map(row => {
    const account = accounts.get(row.accountId);
    if (!account) {
      throw new Error(`accounts has no entry for accountId ${row.accountId}`);
    }
    const { tags, note } = annotations.get(row.id) ?? EMPTY_ANNOTATION;
    return [
      row.date,
      escapeFormula([account.name, account.mask].filter(Boolean).join(' ')),
      escapeFormula(row.description),
      // Left empty so that the column's sum equals the total on screen.
      row.status === 'removed'
        ? ''
        : formatDecimal(row.amount, account.currency),
      account.currency,
      row.status,
      escapeFormula(tags.join('; ')),
      escapeFormula(note),
    ];
  });
  return stringify(records, {
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
}
