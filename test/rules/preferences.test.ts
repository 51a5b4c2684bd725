import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { connectWithSession, setUpRulesEnvironment } from './environment';

setUpRulesEnvironment();

let preferences, reference;
beforeEach(async () => {
  const { firestore, userId } = await connectWithSession();
  preferences = { ...DEFAULT_PREFERENCES, id: userId, userId };
  reference = doc(firestore, 'preferences', userId);
});

test('the owner can get missing preferences', async () => {
  await assertSucceeds(getDoc(reference));
});

test('the owner can create their preferences', async () => {
  await assertSucceeds(setDoc(reference, preferences));
});

test('another customer cannot create them', async () => {
  const { firestore } = await connectWithSession();

  await assertFails(setDoc(doc(firestore, reference.path), preferences));
});

test.each([
  { id: 'other' },
  { userId: 'other' },
  { isPushEnabled: 'true' },
  { emailsUnseenPush: null },
  { twoStepSignIn: 'off' },
])('the owner cannot write %j', async changes => {
  await assertFails(setDoc(reference, { ...preferences, ...changes }));
});
