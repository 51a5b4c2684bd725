import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';
import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/session';
import {
  connectWithSession,
  seedDocument,
  setUpRulesEnvironment,
} from './environment';

setUpRulesEnvironment();

async function createOwner(idleMs = 0) {
  const { firestore, userId } = await connectWithSession(undefined, idleMs);
  const dismissal = {
    id: `${userId}_series_rent`,
    userId,
    kind: 'series',
    targetId: 'rent',
    accountId: `account-${userId}`,
  };
  await seedDocument('accounts', { userId }, dismissal.accountId);
  return { firestore, dismissal };
}

function writeDismissal(firestore, dismissal) {
  return setDoc(doc(firestore, 'dismissals', dismissal.id), dismissal);
}

test('the owner can write a dismissal, and write it again', async () => {
  const { firestore, dismissal } = await createOwner();

  await assertSucceeds(writeDismissal(firestore, dismissal));
  await assertSucceeds(writeDismissal(firestore, dismissal));
});

test('an idle session cannot write it', async () => {
  const { firestore, dismissal } = await createOwner(SESSION_IDLE_TIMEOUT_MS);

  await assertFails(writeDismissal(firestore, dismissal));
});

test('another customer cannot write it', async () => {
  const { dismissal } = await createOwner();
  const { firestore } = await createOwner();

  await assertFails(writeDismissal(firestore, dismissal));
});

test('it cannot point at another customer’s account', async () => {
  const { firestore, dismissal } = await createOwner();
  const { accountId } = (await createOwner()).dismissal;

  await assertFails(writeDismissal(firestore, { ...dismissal, accountId }));
});

test.each([
  { id: 'other' },
  { userId: 'other' },
  { kind: 'other' },
  { targetId: 7 },
  { note: 'extra' },
])('the owner cannot write %j', async changes => {
  const { firestore, dismissal } = await createOwner();

  await assertFails(writeDismissal(firestore, { ...dismissal, ...changes }));
});
