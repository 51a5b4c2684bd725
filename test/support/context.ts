import { getAdminAuth, getAdminFirestore } from '../../dev/emulators/controls';
import { MAIL_CATCHER_SMTP_SETTINGS } from '../../dev/emulators/environment';
import type { ServerContext } from '../../functions/src/context';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { createStoredCredentialVerifier } from '../../functions/src/session/credentials';

/** Starts at the real time and moves only when the test moves it. */
function createTestClock() {
  let currentEpochMs = Date.now();
  return {
    getEpochMs: async () => currentEpochMs,
    setEpochMs(epochMs: number) {
      currentEpochMs = epochMs;
    },
    advanceBy(durationMs: number) {
      currentEpochMs += durationMs;
    },
  };
}

/** A context for calling handlers and jobs in-process, on the emulators. */
export function createTestContext(
  overrides: Partial<Omit<ServerContext, 'clock'>> = {},
) {
  const firestore = getAdminFirestore();
  return {
    firestore,
    auth: getAdminAuth(),
    clock: createTestClock(),
    credentialVerifier: createStoredCredentialVerifier(firestore),
    passwordHashCost: 2 ** 8,
    mailer: createSmtpMailer(() => MAIL_CATCHER_SMTP_SETTINGS),
    aggregationProvider: null,
    ...overrides,
  };
}
