import { randomUUID } from 'node:crypto';
import type { AlertSettings } from '../../domain/alerts';
import { toMinorUnits } from '../../domain/money';

/** An enabled push alert at $200, as its owner writes it. */
export function generateAlert(
  userId: string,
  accountId: string,
): AlertSettings {
  return {
    id: randomUUID(),
    userId,
    accountId,
    threshold: toMinorUnits(200_00),
    channel: 'push',
    enabled: true,
  };
}
