import type { Transaction } from 'firebase-admin/firestore';
import type { BankCallableName } from '../../../domain/callables/bank';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';
import type { Callers, ServerContext } from '../context';
import { type PasswordHash, verifyPassword } from '../session/passwordHash';
import { computeSha256 } from '../sha256';

/** What is needed to recognize and replay a repeated operation. */
export interface OperationRecord {
  id: string;
  /** Covers the name and the request, except for its password. */
  fingerprint: string;
  passwordHash: PasswordHash | null;
  result: object;
}

export interface AuditRecord {
  id: string;
  operationName: BankCallableName;
  actorId: string;
  /** The request without its password. */
  requestJson: string;
  resultJson: string;
  createdAt: number;
}

interface Operation {
  name: BankCallableName;
  request: { operationId: string; password?: string };
  caller: Callers['bank'];
  /** The slow hash of `request.password`, when the request has one. */
  passwordHash?: PasswordHash;
}

async function assertSameRequest(
  previous: OperationRecord,
  fingerprint: string,
  password = '',
): Promise<void> {
  const isSame =
    previous.fingerprint === fingerprint &&
    (previous.passwordHash === null ||
      (await verifyPassword(password, previous.passwordHash)));
  if (!isSame) {
    throw new Refusal(
      'conflict',
      `operationId "${previous.id}" was already used with other values.`,
    );
  }
}

/**
 * Runs `applyChanges` once per `operationId`, in one transaction with its audit
 * record. A repeat returns the first result; a refused operation writes nothing.
 */
export async function runOperation<Result extends object>(
  { firestore, clock }: ServerContext,
  { name, request, caller, passwordHash }: Operation,
  applyChanges: (transaction: Transaction, now: number) => Promise<Result>,
): Promise<Result> {
  const { bankOperations, auditRecords } = getCollections(firestore);
  const { operationId: id, password, ...auditedFields } = request;
  // Parsing put the keys in schema order, so equal requests serialize equally.
  const requestJson = JSON.stringify(auditedFields);
  const fingerprint = computeSha256(name + requestJson);
  const now = await clock.getEpochMs();

  return firestore.runTransaction(async transaction => {
    const previous = (await transaction.get(bankOperations.doc(id))).data();
    if (previous) {
      await assertSameRequest(previous, fingerprint, password);
      return previous.result as Result;
    }
    const result = await applyChanges(transaction, now);
    transaction.create(bankOperations.doc(id), {
      id,
      fingerprint,
      passwordHash: passwordHash ?? null,
      result,
    });
    transaction.create(auditRecords.doc(id), {
      id,
      operationName: name,
      actorId: caller.userId,
      requestJson,
      resultJson: JSON.stringify(result),
      createdAt: now,
    });
    return result;
  });
}
