import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { idSchema } from '../ids';
import { storedPayeeDetailsSchema } from '../payees';
import { epochMsSchema } from '../time';
import { paymentOrderSchema, transferOrderSchema } from './order';
import { repeatSeriesSchema } from './repeat';

const recordFields = {
  id: idSchema,
  userId: idSchema,
  repeat: repeatSeriesSchema.nullable(),
  confirmation: z.string(),
  /** Text for the customer; null unless the status is `failed`. */
  failureReason: z.string().nullable(),
  createdAt: epochMsSchema,
};

export const transferSchema = transferOrderSchema.extend({
  ...recordFields,
  status: z.enum(['scheduled', 'completed', 'failed', 'cancelled']),
});
export type Transfer = z.infer<typeof transferSchema>;

export const paymentSchema = paymentOrderSchema.extend({
  ...recordFields,
  status: z.enum(['scheduled', 'processing', 'sent', 'failed', 'cancelled']),
  /** Copied when scheduled, and again on becoming `processing`. */
  payee: storedPayeeDetailsSchema,
  /** The business day by which a company should have it; null for a person. */
  expectedOn: calendarDateSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** A transfer or a payment. */
export const movementSchema = z.discriminatedUnion('type', [
  transferSchema,
  paymentSchema,
]);
export type Movement = Transfer | Payment;
