import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  runTransaction,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import omit from 'lodash/omit';
import times from 'lodash/times';
import {
  MAX_EDIT_ID_COUNT,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
} from '../../domain/history/annotations';
import { MAX_STORAGE_KEY_LENGTH } from '../../domain/photos';
import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/session';
import {
  connectAsVisitor,
  connectWithSession,
  seedDocument,
  setUpRulesEnvironment,
} from './environment';

const LONGEST_NOTE = '😀\n'.repeat(MAX_NOTE_LENGTH / 2);
const LONGEST_TAG = '😀'.repeat(MAX_TAG_LENGTH);
const LONGEST_STORAGE_KEY = 'k'.repeat(MAX_STORAGE_KEY_LENGTH);
const accountId = 'account';

let firestore, userId, transactionId;

setUpRulesEnvironment();
beforeEach(async () => {
  ({ firestore, userId } = await connectWithSession());
  transactionId = await seedDocument('transactions', { userId, accountId });
});

const createStrings = count => times(count, index => `item-${index}`);
const getAnnotationReference = () =>
  doc(firestore, 'annotations', transactionId);
const getPhotoReference = id => doc(firestore, 'photos', id);

function createAnnotation(fields) {
  return {
    id: transactionId,
    userId,
    accountId,
    tags: [],
    note: '',
    photoIds: [],
    editIds: [],
    updatedAt: Date.now(),
    ...fields,
  };
}

function createPhoto(fields) {
  return {
    id: randomUUID(),
    userId,
    accountId,
    transactionId,
    storageKey: 'key',
    kind: 'receipt',
    createdAt: Date.now(),
    ...fields,
  };
}

function saveAnnotation(fields) {
  return setDoc(getAnnotationReference(), createAnnotation(fields));
}

function attachPhoto(photoFields, annotationFields) {
  const photo = createPhoto(photoFields);
  return runTransaction(firestore, async transaction => {
    const stored = (await transaction.get(getAnnotationReference())).data();
    const photoIds = [...(stored?.photoIds ?? []), photo.id];
    transaction.set(getPhotoReference(photo.id), photo);
    transaction.set(
      getAnnotationReference(),
      createAnnotation({ ...annotationFields, photoIds }),
    );
    return photo.id;
  });
}

function detachOnlyPhoto(photoId) {
  return runTransaction(firestore, async transaction => {
    transaction.delete(getPhotoReference(photoId));
    transaction.set(getAnnotationReference(), createAnnotation());
  });
}

describe('an annotation', () => {
  test.each([
    ['note length', { note: LONGEST_NOTE }, { note: `${LONGEST_NOTE}a` }],
    ['note type', { note: '1' }, { note: 1 }],
    [
      'tag length',
      { tags: ['a', LONGEST_TAG] },
      { tags: ['a', `${LONGEST_TAG}a`] },
    ],
    [
      'tag count',
      { tags: createStrings(MAX_TAG_COUNT) },
      { tags: createStrings(MAX_TAG_COUNT + 1) },
    ],
    ['tag type', { tags: ['a', '1'] }, { tags: ['a', 1] }],
    ['tag list type', { tags: ['a'] }, { tags: 'a' }],
    ['empty tags', { tags: ['a', 'b'] }, { tags: ['a', ''] }],
    ['line breaks in tags', { tags: ['a, b/c'] }, { tags: ['a\nb'] }],
    ['duplicate tags', { tags: ['a', 'b'] }, { tags: ['a', 'a'] }],
    [
      'edit id length',
      { editIds: ['a'.repeat(128)] },
      { editIds: ['a'.repeat(129)] },
    ],
    ['edit id type', { editIds: ['1'] }, { editIds: [1] }],
    [
      'edit id count',
      { editIds: createStrings(MAX_EDIT_ID_COUNT) },
      { editIds: createStrings(MAX_EDIT_ID_COUNT + 1) },
    ],
    ['updatedAt', { updatedAt: 1 }, { updatedAt: 1.5 }],
    ['id', {}, { id: 'other' }],
    ['userId', {}, { userId: 'other' }],
    ['accountId', {}, { accountId: 'other' }],
    ['extra fields', {}, { amount: 1 }],
  ])('is checked for %s', async (_name, allowedFields, refusedFields) => {
    await assertFails(saveAnnotation(refusedFields));
    await assertSucceeds(saveAnnotation(allowedFields));
    // The document now exists, so these two are updates.
    await assertFails(saveAnnotation(refusedFields));
    await assertSucceeds(saveAnnotation(allowedFields));
  });

  test('needs every field', async () => {
    await assertFails(
      setDoc(getAnnotationReference(), omit(createAnnotation(), 'editIds')),
    );
  });

  test('cannot be deleted', async () => {
    await saveAnnotation();
    await assertFails(deleteDoc(getAnnotationReference()));
  });
});

describe.each([
  ['annotations', saveAnnotation],
  ['photos', attachPhoto],
])('%s', (collectionName, writeDocument) => {
  test('an absent document is readable only under a session', async () => {
    await assertSucceeds(getDoc(doc(firestore, collectionName, 'absent')));
    await assertFails(
      getDoc(doc(connectAsVisitor(), collectionName, 'absent')),
    );
  });

  test("a write on another customer's transaction is refused", async () => {
    transactionId = await seedDocument('transactions', {
      userId: 'other',
      accountId,
    });
    await assertFails(writeDocument());
  });

  test('a write on an absent transaction is refused', async () => {
    transactionId = randomUUID();
    await assertFails(writeDocument());
  });

  test('a write under an idle session is refused', async () => {
    ({ firestore } = await connectWithSession(userId, SESSION_IDLE_TIMEOUT_MS));
    await assertFails(writeDocument());
  });
});

describe('a photo', () => {
  test.each([
    ['kind', { kind: 'other' }, { kind: 'check' }],
    [
      'key length',
      { storageKey: LONGEST_STORAGE_KEY },
      { storageKey: `${LONGEST_STORAGE_KEY}k` },
    ],
    ['an empty key', { storageKey: 'k' }, { storageKey: '' }],
    ['createdAt', { createdAt: 1 }, { createdAt: '1' }],
    ['userId', {}, { userId: 'other' }],
    ['accountId', {}, { accountId: 'other' }],
    ['transactionId', {}, { transactionId: null }],
    ['extra fields', {}, { url: 'a' }],
  ])('is checked for %s', async (_name, allowedFields, refusedFields) => {
    await assertFails(attachPhoto(refusedFields));
    await assertSucceeds(attachPhoto(allowedFields));
  });

  test('is refused only beyond the limit, on the largest annotation', async () => {
    const largestFields = {
      note: LONGEST_NOTE,
      tags: createStrings(MAX_TAG_COUNT),
      editIds: createStrings(MAX_EDIT_ID_COUNT),
    };
    for (let count = 0; count < MAX_PHOTO_COUNT; count++) {
      await assertSucceeds(attachPhoto({}, largestFields));
    }
    await assertFails(attachPhoto({}, largestFields));
  });

  test('cannot be created without being listed', async () => {
    await saveAnnotation();
    const photo = createPhoto();
    await assertFails(setDoc(getPhotoReference(photo.id), photo));
  });

  test('cannot be listed without being created', async () => {
    await assertFails(saveAnnotation({ photoIds: [randomUUID()] }));
  });

  test('cannot be listed on a second transaction', async () => {
    const photoId = await attachPhoto();
    transactionId = await seedDocument('transactions', { userId, accountId });
    await assertFails(saveAnnotation({ photoIds: [photoId] }));
  });

  test('is deleted and unlisted only together', async () => {
    const photoId = await attachPhoto();
    await assertFails(deleteDoc(getPhotoReference(photoId)));
    await assertFails(saveAnnotation({ photoIds: [] }));
    await assertSucceeds(detachOnlyPhoto(photoId));
  });

  test('cannot be updated', async () => {
    const photoId = await attachPhoto();
    await assertFails(
      updateDoc(getPhotoReference(photoId), { storageKey: 'other' }),
    );
  });

  test('of a check cannot be deleted', async () => {
    const photo = createPhoto({ kind: 'check' });
    await seedDocument('photos', photo, photo.id);
    await assertFails(detachOnlyPhoto(photo.id));
  });
});
