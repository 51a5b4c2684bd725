import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

/** Formats in the phone's zone: "9:41 AM", with the date if it is not today. */
export function formatInstant(epochMs: number, nowEpochMs: number): string {
  if (isSameDay(epochMs, nowEpochMs)) {
    return format(epochMs, 'h:mm a');
  }
  return isSameYear(epochMs, nowEpochMs)
    ? format(epochMs, 'MMM d, h:mm a')
    : format(epochMs, 'MMM d, yyyy, h:mm a');
}
