import type { Coordinates } from '../../../domain/locations';
import { Refusal } from '../../../domain/refusals';

export async function getZipCentroid(zip: string): Promise<Coordinates> {
  // Imported on first use, to keep the table out of other functions' cold start.
  const { default: zipcodes } = await import('zipcodes');
  const entry = zipcodes.lookup(zip);
  // Some entries, such as military ZIP codes, have no coordinates.
  if (!entry?.latitude || !entry.longitude) {
    throw new Refusal(
      'notFound',
      `We don’t know the ZIP code ${zip}. Check it or try one nearby.`,
    );
  }
  return { lat: entry.latitude, lng: entry.longitude };
}
