import { z } from 'zod';
import { MINUTE_MS } from './time';

/** firestore.rules repeats this value; a rules test keeps the two equal. */
export const SESSION_IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
export const MAX_SIGN_IN_ATTEMPTS = 5;

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your username.')
  .max(64, 'A username has at most 64 characters.');

export const passwordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(256, 'A password has at most 256 characters.');

export const credentialsSchema = z.strictObject({
  username: usernameSchema,
  password: passwordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const signInCodeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');
