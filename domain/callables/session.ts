import { z } from 'zod';
import { idSchema } from '../ids';
import { credentialsSchema } from '../session';
import { type CallableDefinitions, emptySchema } from './definition';

export const sessionCallables = {
  signIn: {
    caller: 'anyone',
    request: credentialsSchema,
    result: z.object({
      customToken: z.string(),
      userId: idSchema,
      username: z.string(),
      sessionId: idSchema,
    }),
  },
  // Answers a `passwordRequired` refusal. Wrong tries count toward the lock.
  confirmPassword: {
    caller: 'customer',
    request: credentialsSchema.pick({ password: true }),
    result: emptySchema,
  },
  // The app deletes its tokens before this call, so the unguessable
  // `sessionId` is the authorization.
  endSession: {
    caller: 'anyone',
    request: z.strictObject({ sessionId: idSchema }),
    result: emptySchema,
  },
} satisfies CallableDefinitions;
