import { setTimeout } from 'node:timers/promises';
import { listCaughtMail } from '../../dev/emulators/controls';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 200;

/** Resolves with the mail to `address` under `subjectPrefix` once there is any. */
export async function waitForMail(address: string, subjectPrefix = '') {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const messages = (await listCaughtMail(address)).filter(({ subject }) =>
      subject.startsWith(subjectPrefix),
    );
    if (messages.length > 0) {
      return messages;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(
    `No mail with subjectPrefix "${subjectPrefix}" arrived for ${address}`,
  );
}
