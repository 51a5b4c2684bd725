import { z } from 'zod';
import { calendarDateSchema } from './calendar';
import { idSchema } from './ids';
import { minorUnitsSchema } from './money';
import { epochMsSchema } from './time';

export const MAX_DESCRIPTION_LENGTH = 200;

export const transactionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  accountId: idSchema,
  date: calendarDateSchema,
  description: z.string(),
  amount: minorUnitsSchema,
  status: z.enum(['pending', 'posted']),
  /** The bank date on which the server posted the row; null while pending. */
  postedOn: calendarDateSchema.nullable(),
  createdAt: epochMsSchema,
});
export type Transaction = z.infer<typeof transactionSchema>;
