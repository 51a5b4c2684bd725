import { formatDate } from '../../domain/calendarText';
import type { AccountIndex } from '../../domain/history/rows';
import type { Movement } from '../../domain/movements/movement';
import type { RepeatRule } from '../../domain/movements/repeat';
import {
  formatMobileNumber,
  getBillerAccountMask,
  type PayeeDetails,
} from '../../domain/payees';
import type { Tone } from '../constants/theme';
import { formatMask } from './accountText';
import { joinDetails } from './detailText';

export const FREQUENCY_LABELS = {
  never: 'Never',
  weekly: 'Weekly',
  everyTwoWeeks: 'Every two weeks',
  monthly: 'Monthly',
};

export const MOVEMENT_STATUSES: Record<
  Movement['status'],
  { label: string; tone: Tone }
> = {
  scheduled: { label: 'Scheduled', tone: 'neutral' },
  processing: { label: 'Processing', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function describeRepeat(repeat: RepeatRule | null): string {
  const label = FREQUENCY_LABELS[repeat?.frequency ?? 'never'];
  return repeat?.endOn ? `${label} until ${formatDate(repeat.endOn)}` : label;
}

export function formatBillerMask(billerAccount: string): string | null {
  return formatMask(getBillerAccountMask(billerAccount));
}

export function describePayeeDestination(payee: PayeeDetails): string {
  return payee.kind === 'company'
    ? `Account ${formatBillerMask(payee.billerAccount)}`
    : joinDetails([
        payee.email,
        payee.mobile && formatMobileNumber(payee.mobile),
      ]);
}

export function getDestinationName(
  movement: Movement,
  accounts: AccountIndex | undefined,
): string {
  return movement.type === 'payment'
    ? movement.payee.name
    : (accounts?.get(movement.toAccountId)?.name ?? 'your account');
}
