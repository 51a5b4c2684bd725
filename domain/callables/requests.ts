import { z } from 'zod';
import { depositSchema } from '../deposits';
import { idSchema } from '../ids';
import { movementSchema } from '../movements/movement';
import type { CallableDefinitions } from './definition';

/** The result of any request that carries a request key. */
const requestReceiptSchema = z.discriminatedUnion('type', [
  movementSchema,
  depositSchema,
]);
export type RequestReceipt = z.infer<typeof requestReceiptSchema>;

export const requestCallables = {
  // An unknown key gives null and is voided, so a late original is refused.
  resolveRequestKey: {
    caller: 'customer',
    request: z.strictObject({ requestKey: idSchema }),
    result: z.object({ receipt: requestReceiptSchema.nullable() }),
  },
} satisfies CallableDefinitions;
