import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { idSchema } from '../ids';
import { dailyLimitSchema, limitKindSchema } from '../limits';
import { movementSchema } from '../movements/movement';
import { orderSchema } from '../movements/order';
import { type CallableDefinitions, emptySchema } from './definition';

export const movementCallables = {
  getSendTerms: {
    caller: 'customer',
    request: z.strictObject({ sendOn: calendarDateSchema }),
    result: z.object({
      limits: z.record(limitKindSchema.exclude(['deposits']), dailyLimitSchema),
      companyExpectedOn: calendarDateSchema,
    }),
  },
  // The same `requestKey` replays the first result and moves nothing.
  submitOrder: {
    caller: 'customer',
    request: z.strictObject({ requestKey: idSchema, order: orderSchema }),
    result: movementSchema,
  },
  // For a repeat, `occurrence` skips one and `series` stops them all.
  cancelMovement: {
    caller: 'customer',
    request: z.strictObject({
      type: z.enum(['transfer', 'payment']),
      movementId: idSchema,
      scope: z.enum(['occurrence', 'series']),
    }),
    result: emptySchema,
  },
} satisfies CallableDefinitions;
