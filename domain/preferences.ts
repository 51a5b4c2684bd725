import { z } from 'zod';

/** The owner writes `preferences/{userId}`, which also holds `id` and `userId`. */
export const preferencesSchema = z.object({
  /** When false, push alerts are emailed instead. */
  isPushEnabled: z.boolean(),
  /** Emails a push alert that no device could show. */
  emailsUnseenPush: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  isPushEnabled: true,
  emailsUnseenPush: true,
};
