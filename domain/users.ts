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
  /** Only the bank sets or lifts `required`. */
  twoStepSignIn: z.enum(['off', 'on', 'required']),
});
export type User = z.infer<typeof userSchema>;
