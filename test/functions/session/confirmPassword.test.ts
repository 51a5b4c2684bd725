import { MAX_SIGN_IN_ATTEMPTS } from '../../../domain/session';
import { confirmPassword } from '../../../functions/src/session/confirmPassword';
import { signInAs } from '../../support/callers';
import { collections, readDocument } from '../../support/collections';
import { createTestContext } from '../../support/context';
import { createCustomer } from '../../support/customers';

let customer, session;
beforeEach(async () => {
  customer = await createCustomer();
  session = await signInAs(customer);
});

function submitPassword(password) {
  return session.call('confirmPassword', { password });
}

async function submitWrongPasswords(count) {
  for (let index = 0; index < count; index++) {
    await expect(submitPassword('wrong')).rejects.toThrow();
  }
}

test('refuses a wrong password', async () => {
  await expect(submitPassword('wrong')).rejects.toMatchObject({
    code: 'incorrectCredentials',
    message: 'Incorrect password',
  });
});

test('counts wrong tries toward the sign-in lock', async () => {
  await submitWrongPasswords(MAX_SIGN_IN_ATTEMPTS - 1);

  await expect(
    signInAs({ ...customer, password: 'wrong' }),
  ).rejects.toMatchObject({ code: 'accountLocked' });
});

test('ends the session on the try that locks the account', async () => {
  await submitWrongPasswords(MAX_SIGN_IN_ATTEMPTS - 1);

  await expect(submitPassword('wrong')).rejects.toMatchObject({
    code: 'accountLocked',
  });
  expect(
    await readDocument(collections.sessions, session.sessionId),
  ).toBeUndefined();
});

test('resets the count after the correct password', async () => {
  await submitWrongPasswords(MAX_SIGN_IN_ATTEMPTS - 1);
  await submitPassword(customer.password);

  await expect(submitPassword('wrong')).rejects.toMatchObject({
    code: 'incorrectCredentials',
  });
});

test('refuses a session that ends after its authorization', async () => {
  await collections.sessions.doc(session.sessionId).delete();

  await expect(
    confirmPassword(createTestContext(), customer, session),
  ).rejects.toMatchObject({ code: 'sessionEnded' });
});
