import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  CHECK_SIDES,
  type CheckSide,
  type Deposit,
} from '../../../domain/deposits';
import { getCollections } from '../collections';
import type { CheckImages } from './checkImages';

export interface DepositRecord extends Deposit {
  imageHashes: Record<CheckSide, string>;
}

/** The bank's copy of one side. `id` equals that of its photo record. */
export interface CheckImageRecord {
  id: string;
  userId: string;
  depositId: string;
  jpeg: Buffer;
}

/**
 * Reserves an image, across all customers, until its deposit is rejected. `id`
 * is the image's hash, so concurrent deposits contend for one document.
 */
export interface CheckImageHashRecord {
  id: string;
  userId: string;
  depositId: string;
}

/** Creates `deposit` and the records of both of its images. It only writes. */
export function createDepositRecords(
  firestore: Firestore,
  transaction: Transaction,
  deposit: Deposit,
  images: CheckImages,
): void {
  const { deposits, photos, checkImages, checkImageHashes } =
    getCollections(firestore);
  const { id: depositId, userId, accountId, submittedAt } = deposit;
  transaction.create(deposits.doc(depositId), {
    ...deposit,
    imageHashes: { front: images.front.hash, back: images.back.hash },
  });
  for (const side of CHECK_SIDES) {
    const { storageKey, jpeg, hash } = images[side];
    const id = deposit[`${side}PhotoId`];
    transaction.create(photos.doc(id), {
      id,
      userId,
      accountId,
      transactionId: null,
      storageKey,
      kind: 'check',
      createdAt: submittedAt,
    });
    transaction.create(checkImages.doc(id), { id, userId, depositId, jpeg });
    transaction.create(checkImageHashes.doc(hash), {
      id: hash,
      userId,
      depositId,
    });
  }
}
