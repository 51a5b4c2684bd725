import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { depositSchema } from '../deposits';
import { idSchema } from '../ids';
import { dailyLimitSchema, limitKindSchema } from '../limits';
import { movementSchema } from '../movements/movement';
import { orderSchema } from '../movements/order';
import { payeeDetailsSchema, payeeSchema } from '../payees';
import { type CallableDefinitions, emptySchema } from './definition';

/** The result of any request that carries a request key. */
const receiptSchema = z.discriminatedUnion('type', [
  movementSchema,
  depositSchema,
]);
export type Receipt = z.infer<typeof receiptSchema>;

export const movementCallables = {
  getSendTerms: {
    caller: 'customer',
    request: z.strictObject({ sendOn: calendarDateSchema }),
    result: z.object({
      limits: z.record(limitKindSchema, dailyLimitSchema),
      companyExpectedOn: calendarDateSchema,
    }),
  },
  // The same `requestKey` replays the first result and moves nothing.
  submitOrder: {
    caller: 'customer',
    request: z.strictObject({ requestKey: idSchema, order: orderSchema }),
    result: movementSchema,
  },
  // An unknown key gives null and is voided, so a late original is refused.
  resolveRequestKey: {
    caller: 'customer',
    request: z.strictObject({ requestKey: idSchema }),
    result: z.object({ receipt: receiptSchema.nullable() }),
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
  // The app generates a new payee's id, so a repeated request adds one payee.
  savePayee: {
    caller: 'customer',
    request: z.strictObject({ payeeId: idSchema, details: payeeDetailsSchema }),
    result: payeeSchema,
  },
  // Also cancels the payee's scheduled payments.
  deletePayee: {
    caller: 'customer',
    request: z.strictObject({ payeeId: idSchema }),
    result: emptySchema,
  },
} satisfies CallableDefinitions;
