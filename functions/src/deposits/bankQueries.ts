import { randomUUID } from 'node:crypto';
import assert from 'node:assert';
import type { Firestore } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/refusals';
import { runOperation } from '../bank/operation';
import { readListPage } from '../bank/readListPage';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';

export const listDeposits: CallableHandler<'listDeposits'> = async (
  { firestore },
  { status, cursor },
) => {
  const { documents, nextCursor } = await readListPage(
    getCollections(firestore).deposits.where('status', '==', status),
    cursor,
  );
  return { deposits: documents, nextCursor };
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
