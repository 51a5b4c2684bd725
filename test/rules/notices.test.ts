import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, updateDoc } from 'firebase/firestore';
import {
  connectWithSession,
  seedDocument,
  setUpRulesEnvironment,
} from './environment';

setUpRulesEnvironment();

async function seedOwnNotice(flags) {
  const { firestore, userId } = await connectWithSession();
  const notice = {
    id: userId,
    userId,
    title: 'Title',
    mailDueAt: null,
    ...flags,
  };
  await seedDocument('notices', notice, notice.id);
  return doc(firestore, 'notices', notice.id);
}

test('the owner can mark a notice seen', async () => {
  const reference = await seedOwnNotice({ isSeen: false });

  await assertSucceeds(updateDoc(reference, { isSeen: true }));
});

test.each([false, 'true', deleteField()])(
  'the owner cannot set isSeen to %j',
  async isSeen => {
    const reference = await seedOwnNotice({ isSeen: true });

    await assertFails(updateDoc(reference, { isSeen }));
  },
);

test('the owner can mark an unseen notice as shown', async () => {
  const reference = await seedOwnNotice({ isSeen: false, isPushShown: false });

  await assertSucceeds(updateDoc(reference, { isPushShown: true }));
});

test.each([false, 'true', deleteField()])(
  'the owner cannot set isPushShown to %j',
  async isPushShown => {
    const reference = await seedOwnNotice({ isPushShown: true });

    await assertFails(updateDoc(reference, { isPushShown }));
  },
);

test.each([
  { title: 'Other' },
  { mailDueAt: 0 },
  { channel: 'push' },
  { userId: 'other' },
  { extra: 1 },
])('the owner cannot also write %j', async changes => {
  const reference = await seedOwnNotice({ isSeen: false });

  await assertFails(updateDoc(reference, { isSeen: true, ...changes }));
});
