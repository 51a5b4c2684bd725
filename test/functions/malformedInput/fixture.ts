import { randomUUID } from 'node:crypto';
import { callables } from '../../../domain/callables';
import { BANK_ROLE } from '../../../functions/src/bank/role';
import { createCallable } from '../../../functions/src/callables/createCallable';
import { createStoredCredentialVerifier } from '../../../functions/src/session/credentials';
import { createSession } from '../../../functions/src/session/sessions';
import { FakeProvider } from '../../fakes/provider/fakeProvider';
import { FAKE_INSTITUTIONS } from '../../fakes/provider/institutions';
import { createEmptyState } from '../../fakes/provider/state';
import { generateCustomer } from '../../support/customers';

const PROVIDER_LOGIN = { username: 'first', password: randomUUID() };

/** Enrolls and signs in a new customer of the isolated `bank`. */
export async function createFixture(bank) {
  const provider = new FakeProvider({
    logins: [PROVIDER_LOGIN],
    institutions: FAKE_INSTITUTIONS,
    state: createEmptyState(),
    getTime: Date.now,
    deliverWebhook: async () => {},
  });
  const { firestore } = bank.context;
  const context = {
    ...bank.context,
    credentialVerifier: createStoredCredentialVerifier(firestore),
    aggregationProvider: provider,
  };
  const customer = generateCustomer();
  const userId = await bank.enrollCustomer(customer);
  const { username, password } = customer;
  const sessionId = await firestore.runTransaction(async transaction =>
    createSession(firestore, transaction, userId),
  );
  const tokens = {
    customer: { uid: userId, sessionId },
    bank: { uid: 'bank', role: BANK_ROLE },
  };
  const openAccount = type =>
    bank.openAccount({ userId, name: type, type }, 1000_00);

  return {
    bank,
    userId,
    username,
    password,
    checkingId: await openAccount('checking'),
    savingsId: await openAccount('savings'),

    /** Runs the deployed wrapper in-process, so it rejects as the server does. */
    call: (name, data) =>
      createCallable(context, name).run({
        auth: { token: tokens[callables[name].caller] },
        data,
      }),

    signInAtProvider: url =>
      provider.submitLogin(
        provider.findLinkPage(url.split('/').at(-1)),
        PROVIDER_LOGIN,
      ),
  };
}
