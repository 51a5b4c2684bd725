// The functions' production entry point.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { systemClock } from './clock';
import type { ServerContext } from './context';
import { createFunctions } from './createFunctions';
import { createScheduledFunctions } from './jobs';
import { createStoredCredentialVerifier } from './session/credentials';

// Four concurrent password hashes take 128 MiB, half of the default memory.
setGlobalOptions({ memory: '512MiB' });

const app = initializeApp();
const firestore = getFirestore(app);

const context: ServerContext = {
  firestore,
  auth: getAuth(app),
  clock: systemClock,
  credentialVerifier: createStoredCredentialVerifier(firestore),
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
