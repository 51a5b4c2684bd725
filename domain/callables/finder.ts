import { z } from 'zod';
import { idSchema } from '../ids';
import {
  coordinatesSchema,
  locationSchema,
  nearbyLocationSchema,
  zipSchema,
} from '../locations';
import { type CallableDefinitions, emptySchema } from './definition';

export const MAX_LOCATIONS_PER_REQUEST = 400;

export const finderCallables = {
  // Returns the nearest locations within SEARCH_RADIUS_MILES, nearest first.
  findLocations: {
    caller: 'anyone',
    request: z.strictObject({
      origin: z.union([coordinatesSchema, z.object({ zip: zipSchema })]),
      kind: z.enum(['both', 'branch', 'atm']),
    }),
    result: z.object({
      center: coordinatesSchema,
      locations: z.array(nearbyLocationSchema),
    }),
  },
  // Adds or replaces `locations` by id. Locations that it does not name remain.
  loadLocations: {
    caller: 'bank',
    request: z
      .strictObject({
        operationId: idSchema,
        locations: z.array(locationSchema).max(MAX_LOCATIONS_PER_REQUEST),
        removedIds: z
          .array(idSchema)
          .max(MAX_LOCATIONS_PER_REQUEST)
          .default([]),
      })
      .refine(
        ({ locations, removedIds }) => locations.length + removedIds.length > 0,
        'locations and removedIds must not both be empty',
      )
      .refine(({ locations, removedIds }) => {
        const ids = [...locations.map(({ id }) => id), ...removedIds];
        return new Set(ids).size === ids.length;
      }, 'each id must appear only once in locations and removedIds'),
    result: emptySchema,
  },
} satisfies CallableDefinitions;
