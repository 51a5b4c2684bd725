import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { addOperationId, type BankInput } from '../../dev/bankClient';
import { getAdminAuth } from '../../dev/emulators/controls';
import {
  type CallableInput,
  type CallableName,
  type CallableRequest,
  type CallableResult,
  callables,
} from '../../domain/callables';
import type { BankCallableName } from '../../domain/callables/bank';
import type { PayeeDetails } from '../../domain/payees';
import { handlers } from '../../functions/src/callables/handlers';
import { getCollections } from '../../functions/src/collections';
import type { Caller } from '../../functions/src/context';
import { createTestContext } from './context';
import { generateCustomer } from './customers';

export const PERSON_PAYEE: PayeeDetails = {
  kind: 'person',
  name: 'Sam Rivera',
  email: 'sam@example.com',
  mobile: null,
};

export const COMPANY_PAYEE: PayeeDetails = {
  kind: 'company',
  name: 'Hudson Power',
  billerAccount: '5501-22',
  address: 'PO Box 12, Albany, NY 12201',
};

/**
 * The real handlers, in-process, on an empty database of the emulator. A job
 * covers every customer, so a test that moves the clock cannot share a database.
 */
export function createIsolatedBank() {
  const firestore = getFirestore(getAdminAuth().app, `test-${randomUUID()}`);
  const context = createTestContext({ firestore });
  const collections = getCollections(firestore);

  async function callHandler<Name extends CallableName>(
    userId: string,
    name: Name,
    input: unknown,
  ) {
    const request = callables[name].request.parse(
      input,
    ) as CallableRequest<Name>;
    const caller = { userId, sessionId: 'session' } as Caller<Name>;
    const result = await handlers[name](context, request, caller);
    return callables[name].result.parse(result) as CallableResult<Name>;
  }

  function callAsCustomer<Name extends CallableName>(
    userId: string,
    name: Name,
    input: CallableInput<Name>,
  ) {
    return callHandler(userId, name, input);
  }

  function callAsBank<Name extends BankCallableName>(
    name: Name,
    input: BankInput<Name>,
  ) {
    return callHandler('bank', name, addOperationId(name, input));
  }

  async function enrollCustomer(
    overrides: Partial<BankInput<'enrollCustomer'>> = {},
  ) {
    const customer = { ...generateCustomer(), ...overrides };
    await callAsBank('enrollCustomer', customer);
    return customer.userId;
  }

  async function postAmount(accountId: string, amount: number) {
    const postings = [{ description: 'Adjustment', amount }];
    await callAsBank('postTransactions', { accountId, postings });
  }

  async function openAccount(
    account: Omit<BankInput<'openAccount'>, 'mask'>,
    balance: number,
  ) {
    const { accountId } = await callAsBank('openAccount', {
      ...account,
      mask: '4821',
    });
    await postAmount(accountId, balance);
    return accountId;
  }

  /** Writes the document, because `savePayee` requires a recent sign-in. */
  async function storePayee(
    userId: string,
    details: PayeeDetails,
    id: string = randomUUID(),
  ) {
    await collections.payees.doc(id).set({ id, userId, ...details });
    return id;
  }

  return {
    context,
    collections,
    callAsCustomer,
    callAsBank,
    enrollCustomer,
    postAmount,
    openAccount,
    storePayee,
    close: () => firestore.terminate(),
  };
}

export type IsolatedBank = ReturnType<typeof createIsolatedBank>;
