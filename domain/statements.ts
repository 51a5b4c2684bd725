import { z } from 'zod';
import { idSchema } from './ids';
import { minorUnitsSchema } from './money';

export const statementSchema = z.object({
  id: idSchema,
  userId: idSchema,
  accountId: idSchema,
  /** `YYYY-MM` */
  month: z.string(),
  openingBalance: minorUnitsSchema,
  closingBalance: minorUnitsSchema,
});
export type Statement = z.infer<typeof statementSchema>;
