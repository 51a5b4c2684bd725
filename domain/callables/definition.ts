import { z } from 'zod';

export interface CallableDefinition {
  /** `customer` needs a live session; `bank` needs the `bank` role claim. */
  caller: 'anyone' | 'customer' | 'bank';
  request: z.ZodType;
  result: z.ZodType;
}

export type CallableDefinitions = Record<string, CallableDefinition>;

export const emptySchema = z.object({});
