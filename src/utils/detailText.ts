export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces the symbols that a screen reader would name one by one. */
export function toSpokenText(text: string): string {
  return text.replaceAll('••\u00a0', 'ending in ').replaceAll(' · ', ', ');
}
