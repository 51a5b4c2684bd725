/** Formats as "1 account" or "1,200 accounts". `noun` has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
