import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { type CallableDefinitions, emptySchema } from './definition';

export const calendarCallables = {
  // The phone's clock and zone may differ from the bank's.
  getBankDay: {
    caller: 'customer',
    request: emptySchema,
    result: z.object({ today: calendarDateSchema, remainingMs: z.int() }),
  },
} satisfies CallableDefinitions;
