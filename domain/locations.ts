import { z } from 'zod';
import { idSchema } from './ids';

export const SEARCH_RADIUS_MILES = 100;
export const MAX_NEARBY_LOCATIONS = 20;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Accepts ZIP+4 and keeps the first five digits. */
export const zipSchema = z
  .string()
  .trim()
  .regex(/^\d{5}([\s-]?\d{4})?$/, 'Enter a 5-digit ZIP code.')
  .transform(zip => zip.slice(0, 5));

export const locationSchema = coordinatesSchema.extend({
  id: idSchema,
  kind: z.enum(['branch', 'atm']),
  name: z.string().trim().min(1).max(100),
  address: z.string().trim().min(1).max(200),
  hours: z.string().trim().min(1).max(200),
  zip: zipSchema,
});
export type BankLocation = z.infer<typeof locationSchema>;

export const nearbyLocationSchema = locationSchema.extend({
  distanceMiles: z.number(),
});
export type NearbyLocation = z.infer<typeof nearbyLocationSchema>;
