import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallableName } from '../../../domain/callables';
import type { RequestReceipt } from '../../../domain/callables/requests';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';
import type { CallableHandler, ServerContext } from '../context';
import {
  type DocumentReferences,
  type Documents,
  readDocuments,
} from '../readDocuments';
import { computeSha256 } from '../sha256';

export interface RequestKeyRecord {
  id: string;
  userId: string;
  /** Null if the key was voided before any request used it. */
  result: { fingerprint: string; receipt: RequestReceipt } | null;
  createdAt: number;
}

interface KeyedRequest<References> {
  name: CallableName;
  request: { requestKey: string };
  userId: string;
  /** Read in the same round trip as the key, and passed to `applyChanges`. */
  references: References;
}

function getKeyReference(
  firestore: Firestore,
  userId: string,
  requestKey: string,
) {
  const { requestKeys } = getCollections(firestore);
  return requestKeys.doc(computeSha256(`${userId}/${requestKey}`));
}

function replayReceipt(
  { result }: RequestKeyRecord,
  fingerprint: string,
): RequestReceipt {
  if (result === null) {
    throw new Refusal(
      'requestKeyVoided',
      'This request arrived too late, so no money moved. Start again.',
    );
  }
  if (result.fingerprint !== fingerprint) {
    throw new Refusal(
      'conflict',
      'This request was already sent with other details. Check your activity before you try again.',
    );
  }
  return result.receipt;
}

/**
 * Runs `applyChanges` once per customer and request key, in one transaction
 * with the key. A repeat returns the first receipt; a refusal writes nothing.
 */
export function runKeyedRequest<
  References extends DocumentReferences,
  Result extends RequestReceipt,
>(
  { firestore, clock }: ServerContext,
  { name, request, userId, references }: KeyedRequest<References>,
  applyChanges: (
    transaction: Transaction,
    documents: Documents<References>,
    now: number,
  ) => Promise<Result>,
): Promise<Result> {
  const keyReference = getKeyReference(firestore, userId, request.requestKey);
  // Parsing put the keys in schema order, so equal requests serialize equally.
  const fingerprint = computeSha256(name + JSON.stringify(request));

  return firestore.runTransaction(async transaction => {
    const [documents, now] = await Promise.all([
      readDocuments(transaction, { ...references, keyRecord: keyReference }),
      clock.getEpochMs(),
    ]);
    const keyRecord = documents.keyRecord as RequestKeyRecord | undefined;
    if (keyRecord) {
      return replayReceipt(keyRecord, fingerprint) as Result;
    }
    const receipt = await applyChanges(transaction, documents, now);
    transaction.create(keyReference, {
      id: keyReference.id,
      userId,
      result: { fingerprint, receipt },
      createdAt: now,
    });
    return receipt;
  });
}

export const resolveRequestKey: CallableHandler<'resolveRequestKey'> = async (
  { firestore, clock },
  { requestKey },
  { userId },
) => {
  const reference = getKeyReference(firestore, userId, requestKey);
  const now = await clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const keyRecord = (await transaction.get(reference)).data();
    if (!keyRecord) {
      transaction.create(reference, {
        id: reference.id,
        userId,
        result: null,
        createdAt: now,
      });
    }
    return { receipt: keyRecord?.result?.receipt ?? null };
  });
};
