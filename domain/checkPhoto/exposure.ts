import { getQuantile } from './statistics';
import type { Thumbnail } from './thumbnail';

/** Below this level of 255, ink is lost in sensor noise and compression. */
const MIN_HIGHLIGHT_LEVEL = 45;
/** Falls on the paper even when a small check lies on a black desk. */
const HIGHLIGHT_QUANTILE = 0.96;
/** A prime, so that samples do not line up in columns. */
const SAMPLE_STRIDE = 37;

export function isUnderexposed({ red, green, blue }: Thumbnail): boolean {
  const levels: number[] = [];
  for (let index = 0; index < green.length; index += SAMPLE_STRIDE) {
    levels.push(Math.max(red[index] ?? 0, green[index] ?? 0, blue[index] ?? 0));
  }
  return getQuantile(levels, HIGHLIGHT_QUANTILE) < MIN_HIGHLIGHT_LEVEL;
}
