// The functions' entry point under the emulators.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import type { ServerContext } from '../../functions/src/context';
import { createFunctions } from '../../functions/src/createFunctions';
import { jobs } from '../../functions/src/jobs';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { createStoredCredentialVerifier } from '../../functions/src/session/credentials';
import { createFakeProviderClient } from '../../test/fakes/provider/client';
import {
  MAIL_CATCHER_SMTP_SETTINGS,
  PROVIDER_URL,
} from '../emulators/environment';
import { disableKeepAlive } from './disableKeepAlive';
import { createOffsetClock } from './offsetClock';

disableKeepAlive();

const app = initializeApp();
const firestore = getFirestore(app);

const context: ServerContext = {
  firestore,
  auth: getAuth(app),
  clock: createOffsetClock(firestore),
  credentialVerifier: createStoredCredentialVerifier(firestore),
  // Low, because every test enrolls a customer.
  passwordHashCost: 2 ** 8,
  mailer: createSmtpMailer(() => MAIL_CATCHER_SMTP_SETTINGS),
  aggregationProvider: createFakeProviderClient(PROVIDER_URL),
};

module.exports = {
  ...createFunctions(context),

  runJobs: onRequest(async (_request, response) => {
    for (const job of Object.values(jobs)) {
      await job.run(context);
    }
    response.sendStatus(204);
  }),

  // The benchmark's baseline: a callable with one minimal transaction.
  runBareTransaction: onCall(() =>
    firestore.runTransaction(async transaction => {
      const reference = firestore.doc('devSettings/benchmark');
      const callCount = (await transaction.get(reference)).get('callCount');
      transaction.set(reference, { callCount: (callCount ?? 0) + 1 });
    }),
  ),

  // Tells the launcher that the functions loaded, and from which checkout.
  getBuildDirectory: onRequest((_request, response) => {
    response.send(process.cwd());
  }),
};
