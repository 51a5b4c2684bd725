import type { ModelItem } from './state';

// Swedish formats dates as YYYY-MM-DD.
const BANK_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'America/New_York',
});

export function getToday({ now }: { now: number }): string {
  return BANK_DATE_FORMAT.format(now);
}

export function shiftDate(date: string, dayCount: number): string {
  const shifted = new Date(date);
  shifted.setUTCDate(shifted.getUTCDate() + dayCount);
  return shifted.toISOString().slice(0, 10);
}

function isMonthlyDate(date: string, startOn: string): boolean {
  const day = date.slice(8);
  const startDay = startOn.slice(8);
  const isLastDay = shiftDate(date, 1).endsWith('-01');
  return day === startDay || (isLastDay && day < startDay);
}

export function getNextDate({
  repeat,
  sendOn,
  startOn,
}: ModelItem): string | null {
  if (!repeat) {
    return null;
  }
  let date = shiftDate(sendOn, repeat.frequency === 'weekly' ? 7 : 14);
  while (repeat.frequency === 'monthly' && !isMonthlyDate(date, startOn)) {
    date = shiftDate(date, 1);
  }
  return repeat.endOn !== null && date > repeat.endOn ? null : date;
}
