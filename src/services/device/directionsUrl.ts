import type { BankLocation } from '../../../domain/locations';

export function buildAppleMapsUrl({ lat, lng, name }: BankLocation): string {
  return `https://maps.apple.com/?daddr=${lat},${lng}&q=${encodeURIComponent(name)}`;
}

/** Android opens a `geo:` URL in the customer's default maps app. */
export function buildGeoUrl({ lat, lng, name }: BankLocation): string {
  // Parentheses delimit the label, and `encodeURIComponent` leaves them as is.
  const label = encodeURIComponent(name)
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return `geo:0,0?q=${lat},${lng}(${label})`;
}
