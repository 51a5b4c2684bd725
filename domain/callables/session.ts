import { z } from 'zod';
import { idSchema } from '../ids';
import { credentialsSchema, signInCodeSchema } from '../session';
import { type CallableDefinitions, emptySchema } from './definition';

export const sessionCallables = {
  // With two-step sign-in, a call from an unknown device without `code` emails
  // a new code and is refused with `codeRequired`.
  signIn: {
    caller: 'anyone',
    request: credentialsSchema.extend({
      /** A random secret from the keychain. Without it the device is unknown. */
      deviceSecret: z.hex().length(32).optional(),
      code: signInCodeSchema.optional(),
    }),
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
  setTwoStepSignIn: {
    caller: 'customer',
    request: z.strictObject({ isEnabled: z.boolean() }),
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
