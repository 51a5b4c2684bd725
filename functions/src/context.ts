import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type {
  CallableName,
  CallableRequest,
  CallableResult,
  callables,
} from '../../domain/callables';
import type { AggregationProvider } from './aggregation/provider';
import type { Clock } from './clock';
import type { Mailer } from './mail/mailer';
import type { CredentialVerifier } from './session/credentials';

/** The dependencies that an entry point hands to every handler and job. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  credentialVerifier: CredentialVerifier;
  /** The scrypt cost of new password and sign-in code hashes. */
  passwordHashCost: number;
  mailer: Mailer;
  /** Null when the bank has supplied no provider; linking is then refused. */
  aggregationProvider: AggregationProvider | null;
}

/** The verified identity behind each `caller` of a callable definition. */
export interface Callers {
  anyone: null;
  customer: { userId: string; sessionId: string };
  bank: { userId: string };
}

export type Caller<Name extends CallableName> =
  Callers[(typeof callables)[Name]['caller']];

/** Runs after the caller and request are verified. Throws `Refusal` to refuse. */
export type CallableHandler<Name extends CallableName> = (
  context: ServerContext,
  request: CallableRequest<Name>,
  caller: Caller<Name>,
) => Promise<CallableResult<Name>>;

export type CallableHandlers<Names extends CallableName = CallableName> = {
  [Name in Names]: CallableHandler<Name>;
};
