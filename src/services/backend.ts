import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '../../domain/callables';
import type { Unsubscribe } from '../types/subscription';

/** A query over one customer's documents in a top-level collection. */
export interface DocumentQuery {
  collection: string;
  userId: string;
  filters?: [
    field: string,
    operator: '==' | '>' | '>=' | '<',
    value: unknown,
  ][];
  /** Field names; each sorts in descending order. */
  orderByDescending?: string[];
  limit?: number;
}

export type BulkQuery = Pick<
  DocumentQuery,
  'collection' | 'userId' | 'filters'
>;

/** All reads must come before the first write. */
export interface DocumentTransaction {
  /** Resolves to undefined if the document does not exist. */
  get(collection: string, id: string): Promise<unknown>;
  set(collection: string, id: string, document: object): void;
  update(collection: string, id: string, fields: object): void;
  delete(collection: string, id: string): void;
}

export type SessionStatus = 'live' | 'ended' | 'unreachable';

/** The server gave no answer, so a write may or may not have taken effect. */
export class NoResponseError extends Error {
  constructor(operationName: string, cause?: unknown) {
    super(`No response for ${operationName}: ${String(cause ?? 'offline')}`);
    this.name = 'NoResponseError';
  }
}

/** Network methods reject with `Refusal` or `NoResponseError`; none hangs. */
export interface Backend {
  call<Name extends CallableName>(
    name: Name,
    request: CallableInput<Name>,
  ): Promise<CallableResult<Name>>;

  signInWithToken(customToken: string): Promise<void>;
  /** Needs no network. */
  deleteTokens(): Promise<void>;
  sendHeartbeat(sessionId: string): Promise<void>;
  watchSession(
    sessionId: string,
    onStatus: (status: SessionStatus) => void,
  ): Unsubscribe;

  /** Unlike a plain write, a transaction is never queued by the SDK. */
  runTransaction<Result>(
    update: (transaction: DocumentTransaction) => Promise<Result>,
  ): Promise<Result>;
  fetchDocuments(query: DocumentQuery): Promise<unknown[]>;
  /** Needs far less CPU time per document, but shares no reads with a listener. */
  fetchDocumentsInBulk(query: BulkQuery): Promise<unknown[]>;
  /** Reports only results that the server has confirmed. */
  watchDocuments(
    query: DocumentQuery,
    onDocuments: (documents: unknown[]) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}
