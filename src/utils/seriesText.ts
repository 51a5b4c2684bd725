import type { Cadence } from '../../domain/outlook/series';

export const CADENCE_LABELS: Record<Cadence, string> = {
  weekly: 'Weekly',
  everyTwoWeeks: 'Every two weeks',
  twiceMonthly: 'Twice a month',
  monthly: 'Monthly',
  yearly: 'Yearly',
};
