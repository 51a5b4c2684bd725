import { z } from 'zod';
import { idSchema } from './ids';

/** The fields of `users/{userId}` that the app reads. */
export const userSchema = z.object({
  id: idSchema,
  userId: idSchema,
  username: z.string(),
  fullName: z.string(),
  email: z.string(),
  mailingAddress: z.string(),
  enrolled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;
