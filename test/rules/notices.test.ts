import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, updateDoc } from 'firebase/firestore';
import {
  connectWithSession,
  seedDocument,
  setUpRulesEnvironment,
} from './environment';

setUpRulesEnvironment();

async function seedOwnNotice({ isSeen }) {
  const { firestore, userId } = await connectWithSession();
  const notice = {
    id: userId,
    userId,
    title: 'Title',
    mailDueAt: null,
    isSeen,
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

test.each([
  { title: 'Other' },
  { mailDueAt: 0 },
  { userId: 'other' },
  { extra: 1 },
])('the owner cannot also write %j', async changes => {
  const reference = await seedOwnNotice({ isSeen: false });

  await assertFails(updateDoc(reference, { isSeen: true, ...changes }));
});
