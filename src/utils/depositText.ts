import { bankConfig } from '../../domain/bankConfig';
import type { CheckSide, Deposit } from '../../domain/deposits';
import type { Tone } from '../constants/theme';

export const SIDE_TITLES: Record<CheckSide, string> = {
  front: 'Front of check',
  back: 'Back of check',
};

export const DEPOSIT_STATUSES: Record<
  Deposit['status'],
  { label: string; tone: Tone }
> = {
  submitted: { label: 'Submitted', tone: 'neutral' },
  underReview: { label: 'Under review', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
};

export function describeCutOff(): string {
  const { depositCutOffHour: hour, timeZoneLabel } = bankConfig;
  const time = `${hour % 12 || 12}:00 ${hour < 12 ? 'AM' : 'PM'} ${timeZoneLabel}`;
  return `Deposits made before ${time} on a business day count as received that day.`;
}
