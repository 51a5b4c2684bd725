import { toEpochDay } from '../../../../domain/calendar';
import { hasSameNamePrefix, isSameMerchant } from '../../../../domain/merchant';
import type { StoredRow } from '../../history/digestParts';
import type { RowContent } from './update';

export const MAX_POSTING_DELAY_DAYS = 10;
// Time zones can date a posted row one day before its authorization.
export const MIN_POSTING_DELAY_DAYS = -1;
// Allows for a tip or a currency conversion.
const MAX_AMOUNT_CHANGE_PERCENT = 35;

/** A pending row can disappear some updates before its successor arrives. */
export function canHaveSuccessor(row: StoredRow): boolean {
  return (
    row.status === 'pending' ||
    (row.status === 'removed' && row.isAwaitingSuccessor === true)
  );
}

function isWithinPostingDelay(
  pending: RowContent,
  posted: RowContent,
): boolean {
  const delayDays = toEpochDay(posted.date) - toEpochDay(pending.date);
  return (
    delayDays >= MIN_POSTING_DELAY_DAYS && delayDays <= MAX_POSTING_DELAY_DAYS
  );
}

/** True if `posted` is plausibly the posted form of `pending`. */
export function isSuccessor(pending: RowContent, posted: RowContent): boolean {
  const amountChange = Math.abs(posted.amount - pending.amount);
  return (
    posted.status === 'posted' &&
    amountChange * 100 <=
      Math.abs(pending.amount) * MAX_AMOUNT_CHANGE_PERCENT &&
    isWithinPostingDelay(pending, posted) &&
    (isSameMerchant(pending.description, posted.description) ||
      (amountChange === 0 &&
        hasSameNamePrefix(pending.description, posted.description)))
  );
}

export function isSuccessorWithSameAmount(
  pending: RowContent,
  posted: RowContent,
): boolean {
  return pending.amount === posted.amount && isSuccessor(pending, posted);
}
