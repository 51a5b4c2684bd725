/** Returns 0 when `values` is empty. */
export function getQuantile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  const sorted = new Float32Array(values).sort();
  return sorted[Math.round((sorted.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}
