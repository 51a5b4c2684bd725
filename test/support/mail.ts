import { setTimeout } from 'node:timers/promises';
import { listCaughtMail } from '../../dev/emulators/controls';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 200;

/** Resolves with the mail sent to `address` once there is any. */
export async function waitForMail(address: string) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const messages = await listCaughtMail(address);
    if (messages.length > 0) {
      return messages;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No mail arrived for ${address}`);
}
