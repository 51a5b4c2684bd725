import { z } from 'zod';
import {
  type CalendarDate,
  calendarDateSchema,
} from '../../../domain/calendar';
import { memoSchema, type Order } from '../../../domain/movements/order';
import {
  type RepeatRule,
  repeatRuleSchema,
} from '../../../domain/movements/repeat';
import { amountTextSchema } from '../../../domain/parseAmount';

export type Frequency = RepeatRule['frequency'] | 'never';

export interface OrderFormValues {
  type: Order['type'];
  fromAccountId: string;
  /** An account for a transfer; a payee for a payment. */
  destinationId: string;
  amount: string;
  sendOn: CalendarDate;
  frequency: Frequency;
  endOn: CalendarDate | null;
  memo: string;
}

export const orderFormSchema = z
  .object({
    type: z.enum(['transfer', 'payment']),
    fromAccountId: z.string().min(1, 'Choose an account.'),
    destinationId: z.string().min(1, 'Choose where the money goes.'),
    amount: amountTextSchema,
    sendOn: calendarDateSchema,
    frequency: repeatRuleSchema.shape.frequency.or(z.literal('never')),
    endOn: calendarDateSchema.nullable(),
    memo: memoSchema,
  })
  .transform(
    ({ type, destinationId, frequency, endOn, memo, ...fields }): Order => {
      const repeat = frequency === 'never' ? null : { frequency, endOn };
      return type === 'transfer'
        ? { type, ...fields, repeat, toAccountId: destinationId }
        : { type, ...fields, repeat, payeeId: destinationId, memo };
    },
  );
