import { z } from 'zod';
import { idSchema } from '../ids';
import { payeeDetailsSchema, payeeSchema } from '../payees';
import { type CallableDefinitions, emptySchema } from './definition';

export const payeeCallables = {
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
