import { z } from 'zod';
import { reorderReasonSchema } from '../cards';
import { idSchema } from '../ids';
import { type CallableDefinitions, emptySchema } from './definition';

const cardRequestSchema = z.strictObject({ cardId: idSchema });

/** Repeating any of these has no further effect. */
export const cardCallables = {
  switchCard: {
    caller: 'customer',
    request: cardRequestSchema.extend({ isOn: z.boolean() }),
    result: emptySchema,
  },
  reorderCard: {
    caller: 'customer',
    request: cardRequestSchema.extend({ reason: reorderReasonSchema }),
    result: emptySchema,
  },
  activateCard: {
    caller: 'customer',
    request: cardRequestSchema,
    result: emptySchema,
  },
} satisfies CallableDefinitions;
