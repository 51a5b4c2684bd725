import { z } from 'zod';
import {
  coordinatesSchema,
  nearbyLocationSchema,
  zipSchema,
} from '../locations';
import type { CallableDefinitions } from './definition';

export const finderCallables = {
  // Returns the nearest locations, nearest first.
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
} satisfies CallableDefinitions;
