import { randomUUID } from 'node:crypto';
import type { CallableInput, CallableResult } from '../domain/callables';
import { type BankCallableName, bankCallables } from '../domain/callables/bank';
import { BANK_ROLE } from '../functions/src/bank/role';
import { callFunction, exchangeCustomToken } from './emulators/callableClient';
import { getAdminAuth } from './emulators/controls';

export const BANK_USER_ID = 'dev-bank-system';

/** `operationId` is generated unless the caller passes one. */
export type BankInput<Name extends BankCallableName> = Omit<
  CallableInput<Name>,
  'operationId'
> & { operationId?: string };

export interface BankClient {
  call<Name extends BankCallableName>(
    name: Name,
    request: BankInput<Name>,
  ): Promise<CallableResult<Name>>;
}

export async function createBankIdToken(): Promise<string> {
  return exchangeCustomToken(
    await getAdminAuth().createCustomToken(BANK_USER_ID, { role: BANK_ROLE }),
  );
}

/** Generates the `operationId` of an operation that takes one, unless `request` has it. */
export function addOperationId(
  name: BankCallableName,
  request: object,
): object {
  return 'operationId' in bankCallables[name].request.shape
    ? { operationId: randomUUID(), ...request }
    : request;
}

/** Calls the emulated bank operations from Node, as the bank's systems do. */
export function createBankClient(): BankClient {
  return {
    // Each call signs in, because an ID token expires after an hour.
    call: async (name, request) =>
      callFunction(
        name,
        addOperationId(name, request),
        await createBankIdToken(),
      ),
  };
}
