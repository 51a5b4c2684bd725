// The functions' production entry point.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { systemClock } from './clock';
import type { ServerContext } from './context';
import { createFunctions } from './createFunctions';
import { createScheduledFunctions } from './jobs';
import { createSmtpMailer } from './mail/smtpMailer';
import { createStoredCredentialVerifier } from './session/credentials';
import { PASSWORD_HASH_COST } from './session/passwordHash';

// A secret, because the URL holds the mail server's password.
const smtpUrl = defineSecret('SMTP_URL');
const mailSenderAddress = defineString('MAIL_SENDER_ADDRESS', {
  description: 'The From address of mail to customers',
});

// Four concurrent password hashes take 128 MiB, half of the default memory.
setGlobalOptions({ memory: '512MiB', secrets: [smtpUrl] });

const app = initializeApp();
const firestore = getFirestore(app);

const context: ServerContext = {
  firestore,
  auth: getAuth(app),
  clock: systemClock,
  credentialVerifier: createStoredCredentialVerifier(firestore),
  passwordHashCost: PASSWORD_HASH_COST,
  mailer: createSmtpMailer(() => ({
    url: smtpUrl.value(),
    senderAddress: mailSenderAddress.value(),
  })),
  // The bank hands in its AggregationProvider adapter here, and lists the
  // adapter's keys as `secrets` in the global options above. While this is
  // null, linking is unavailable and everything else works.
  aggregationProvider: null,
};

// The function names come from tables, which `export` cannot express.
module.exports = {
  ...createFunctions(context),
  ...createScheduledFunctions(context),
};
