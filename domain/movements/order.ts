import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { idSchema } from '../ids';
import { customerAmountSchema } from '../parseAmount';
import { collapseWhitespace } from '../text';
import { repeatRuleSchema } from './repeat';

const MAX_MEMO_LENGTH = 140;

export const memoSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .max(MAX_MEMO_LENGTH, `A memo has at most ${MAX_MEMO_LENGTH} characters.`);

const orderFields = {
  fromAccountId: idSchema,
  amount: customerAmountSchema,
  sendOn: calendarDateSchema,
  repeat: repeatRuleSchema.nullable(),
};

export const transferOrderSchema = z.object({
  type: z.literal('transfer'),
  ...orderFields,
  toAccountId: idSchema,
});

export const paymentOrderSchema = z.object({
  type: z.literal('payment'),
  ...orderFields,
  payeeId: idSchema,
  /** Empty when there is none. */
  memo: memoSchema,
});

/** What the customer asks for. The server records it as a `Movement`. */
export const orderSchema = z.discriminatedUnion('type', [
  transferOrderSchema,
  paymentOrderSchema,
]);
export type Order = z.infer<typeof orderSchema>;
