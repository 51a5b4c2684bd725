import { randomUUID } from 'node:crypto';
import assert from 'node:assert';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/refusals';
import { runOperation } from '../bank/operation';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';

export const DEPOSIT_PAGE_SIZE = 100;

export const listDeposits: CallableHandler<'listDeposits'> = async (
  { firestore },
  { status, cursor },
) => {
  const { deposits: collection } = getCollections(firestore);
  const query = collection
    .where('status', '==', status)
    .orderBy(FieldPath.documentId())
    .limit(DEPOSIT_PAGE_SIZE);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
  return {
    deposits: docs.map(document => document.data()),
    nextCursor: docs[DEPOSIT_PAGE_SIZE - 1]?.id ?? null,
  };
};

async function readCheckImage(firestore: Firestore, photoId: string) {
  const { checkImages } = getCollections(firestore);
  const image = (await checkImages.doc(photoId).get()).data();
  assert(image, `photoId "${photoId}" has no document in checkImages`);
  return { jpegBase64: image.jpeg.toString('base64') };
}

export const getDepositImages: CallableHandler<'getDepositImages'> = async (
  context,
  { depositId },
  caller,
) => {
  const { firestore } = context;
  const { deposits } = getCollections(firestore);
  const deposit = (await deposits.doc(depositId).get()).data();
  if (!deposit) {
    throw new Refusal('notFound', `No deposit has id "${depositId}".`);
  }
  const [front, back] = await Promise.all([
    readCheckImage(firestore, deposit.frontPhotoId),
    readCheckImage(firestore, deposit.backPhotoId),
  ]);
  // Each viewing is audited, so it gets its own operation id.
  const request = { operationId: randomUUID(), depositId };
  await runOperation(
    context,
    { name: 'getDepositImages', request, caller },
    async () => ({}),
  );
  return { front, back };
};
