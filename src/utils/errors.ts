import { Refusal } from '../../domain/refusals';
import { NoResponseError } from '../services/backend';
import { StorageWriteError } from '../services/storage/storageWriteError';

/** Returns text for the customer. Technical messages are never shown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof Refusal) {
    return error.message;
  }
  if (error instanceof NoResponseError) {
    return 'We didn’t hear back from the bank. Check your connection and try again.';
  }
  if (error instanceof StorageWriteError) {
    return 'This phone couldn’t save that. Check its free space and try again.';
  }
  return 'Something went wrong on this phone. Try again.';
}

/** Logs only the error's name, because a message may quote customer data. */
export function logFailure(operationName: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  console.warn(`${operationName} failed with ${errorName}`);
}

/** Runs work that nothing waits for and whose failure loses no data. */
export function runInBackground(
  operationName: string,
  operation: Promise<unknown>,
): void {
  operation.catch(error => logFailure(operationName, error));
}
