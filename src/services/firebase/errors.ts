import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { Refusal, refusalDetailsSchema } from '../../../domain/refusals';
import { SECOND_MS } from '../../../domain/time';
import { NoResponseError } from '../backend';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

export function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

/** Any error other than an explicit refusal leaves the outcome unknown. */
export function translateError(operationName: string, error: unknown): Error {
  // A transaction's callback refuses by throwing.
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof FunctionsError) {
    const details = refusalDetailsSchema.safeParse(error.details);
    if (details.success) {
      return new Refusal(details.data.code, details.data.message);
    }
  }
  if (isPermissionDenied(error)) {
    return new Refusal('forbidden', 'The bank didn’t accept this request.');
  }
  return new NoResponseError(operationName, error);
}

/** Adds a timeout, because the SDK leaves offline writes pending forever. */
export async function awaitResponse<Result>(
  operationName: string,
  operation: Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(operation, { milliseconds: timeoutMs });
  } catch (error) {
    throw translateError(operationName, error);
  }
}
