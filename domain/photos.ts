import { z } from 'zod';
import { idSchema } from './ids';
import { epochMsSchema } from './time';

export const MAX_STORAGE_KEY_LENGTH = 1024;

export const photoSchema = z.object({
  id: idSchema,
  userId: idSchema,
  accountId: idSchema,
  /** Null for the photos of a check deposit. */
  transactionId: idSchema.nullable(),
  /** The key that `MediaStore.put` returned. */
  storageKey: z.string().min(1).max(MAX_STORAGE_KEY_LENGTH),
  kind: z.enum(['receipt', 'check', 'other']),
  createdAt: epochMsSchema,
});
export type Photo = z.infer<typeof photoSchema>;
