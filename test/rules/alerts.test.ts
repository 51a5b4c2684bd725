import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteField,
  doc,
  getDoc,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import omit from 'lodash/omit';
import { customerAmountSchema } from '../../domain/parseAmount';
import { generateAlert } from '../support/alerts';
import { collections } from '../support/collections';
import {
  connectWithSession,
  seedDocument,
  setUpRulesEnvironment,
} from './environment';

const REFUSED_CHANGES = [
  { armed: true },
  { lastFiredAt: 0 },
  { firedVersion: 0 },
  { id: 'other' },
  { userId: 'other' },
  { accountId: 'missing' },
  { channel: 'sms' },
  { enabled: 'true' },
  { threshold: 0 },
];

setUpRulesEnvironment();

let session, alert, reference;
beforeEach(async () => {
  session = await connectWithSession();
  alert = generateAlert(session.userId, await seedAccount(session.userId));
  reference = doc(session.firestore, 'alerts', alert.id);
});

function seedAccount(userId) {
  return seedDocument('accounts', {
    userId,
    availableBalance: 0,
    balanceVersion: 0,
  });
}

const endSession = () => collections.sessions.doc(session.sessionId).delete();

test('a customer can get a missing alert', async () => {
  await assertSucceeds(getDoc(reference));
});

describe('create', () => {
  test('accepts the six settings', async () => {
    await assertSucceeds(setDoc(reference, alert));
  });

  test.each(REFUSED_CHANGES)('refuses %j', async changes => {
    await assertFails(setDoc(reference, { ...alert, ...changes }));
  });

  test('refuses a missing setting', async () => {
    await assertFails(setDoc(reference, omit(alert, 'enabled')));
  });

  test.each([-1, 1, 1.5, '1', 10 ** 11 - 1, 10 ** 11])(
    'agrees with the schema on the threshold %j',
    async threshold => {
      const { success } = customerAmountSchema.safeParse(threshold);
      const assertOutcome = success ? assertSucceeds : assertFails;

      await assertOutcome(setDoc(reference, { ...alert, threshold }));
    },
  );

  test("refuses another customer's account", async () => {
    const accountId = await seedAccount('other');

    await assertFails(setDoc(reference, { ...alert, accountId }));
  });

  test('refuses an ended session', async () => {
    await endSession();

    await assertFails(setDoc(reference, alert));
  });
});

describe('update', () => {
  beforeEach(() =>
    seedDocument(
      'alerts',
      { ...alert, armed: false, lastFiredAt: 1 },
      alert.id,
    ),
  );

  test('accepts the four editable settings', async () => {
    const accountId = await seedAccount(session.userId);

    await assertSucceeds(
      updateDoc(reference, {
        accountId,
        threshold: 1,
        channel: 'email',
        enabled: false,
      }),
    );
  });

  test.each(REFUSED_CHANGES)('refuses %j', async changes => {
    await assertFails(updateDoc(reference, changes));
  });

  test('refuses the deletion of lastFiredAt', async () => {
    await assertFails(updateDoc(reference, { lastFiredAt: deleteField() }));
  });

  test("refuses another customer's account", async () => {
    const accountId = await seedAccount('other');

    await assertFails(updateDoc(reference, { accountId }));
  });

  test('refuses another customer who names their own account', async () => {
    const { firestore, userId } = await connectWithSession();
    const accountId = await seedAccount(userId);

    await assertFails(
      updateDoc(doc(firestore, 'alerts', alert.id), { accountId }),
    );
  });
});
