import { z } from 'zod';
import { idSchema } from '../ids';

/** The customer's correction of something that Outlook inferred. */
export const dismissalSchema = z.object({
  kind: z.enum(['series', 'pairing']),
  /** The id of the series, or of the pairing's outgoing transaction. */
  targetId: idSchema,
  accountId: idSchema,
});
export type Dismissal = z.infer<typeof dismissalSchema>;

export function getDismissedIds(
  dismissals: readonly Dismissal[],
  kind: Dismissal['kind'],
): Set<string> {
  return new Set(
    dismissals
      .filter(dismissal => dismissal.kind === kind)
      .map(dismissal => dismissal.targetId),
  );
}
