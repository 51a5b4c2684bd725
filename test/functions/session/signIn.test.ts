import { randomUUID } from 'node:crypto';
import { bankConfig } from '../../../domain/bankConfig';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import {
  deleteStaleSignInAttempts,
  getAttemptsReference,
} from '../../../functions/src/session/attempts';
import { signIn } from '../../../functions/src/session/signIn';
import { bank, signInAs } from '../../support/callers';
import { collections, listUserDocuments } from '../../support/collections';
import { createTestContext } from '../../support/context';
import { createCustomer, generateCustomer } from '../../support/customers';

const LOCK_DURATION_MS = bankConfig.signInLockHours * HOUR_MS;

let context;

beforeEach(() => {
  context = createTestContext();
});

/** Calls the handler in-process and returns its outcome as a code. */
function attemptSignIn({ username, password }) {
  return signIn(context, { username, password }, null).then(
    () => ({ code: 'signedIn' }),
    ({ code, message }) => ({ code, message }),
  );
}

async function failSignIn({ username }, attemptCount) {
  const refusals = [];
  while (refusals.length < attemptCount) {
    refusals.push(await attemptSignIn({ username, password: randomUUID() }));
  }
  return refusals;
}

describe('credentials', () => {
  test('a correct password returns a token that names its session', async () => {
    const customer = await createCustomer();

    const { idToken, sessionId } = await signInAs(customer);

    expect(await context.auth.verifyIdToken(idToken)).toMatchObject({
      uid: customer.userId,
      sessionId,
    });
  });

  test('a username ignores case and surrounding spaces', async () => {
    const { userId, username, password } = await createCustomer();

    const caller = await signInAs({
      username: ` ${username.toUpperCase()} `,
      password,
    });

    expect(caller.userId).toBe(userId);
  });

  test('a username may hold characters that a document id cannot', async () => {
    const customer = await createCustomer({ username: `../é/${randomUUID()}` });

    expect((await signInAs(customer)).userId).toBe(customer.userId);
  });

  test('a wrong password is refused', async () => {
    const { username } = await createCustomer();

    await expect(
      signInAs({ username, password: randomUUID() }),
    ).rejects.toMatchObject({
      code: 'incorrectCredentials',
      message: 'Incorrect username or password',
    });
  });

  test('an unknown username gets the same answers as a known one', async () => {
    const expected = await failSignIn(await createCustomer(), 6);

    expect(await failSignIn(generateCustomer(), 6)).toEqual(expected);
  });

  test('a password changed during its check starts no session', async () => {
    const customer = await createCustomer();
    const { userId } = customer;
    const { verifyCredentials } = context.credentialVerifier;
    context.credentialVerifier.verifyCredentials = async credentials => {
      const verified = await verifyCredentials(credentials);
      await bank.call('changePassword', { userId, password: randomUUID() });
      return verified;
    };

    expect((await attemptSignIn(customer)).code).toBe('incorrectCredentials');
    expect(await listUserDocuments(collections.sessions, userId)).toEqual([]);
  });
});

describe("with the bank's own verifier", () => {
  function signInWithVerifier(customer) {
    context.credentialVerifier = {
      verifyCredentials: async () => customer.userId,
    };
    return attemptSignIn(customer);
  }

  test('a userId is enough to sign in', async () => {
    const { code } = await signInWithVerifier(await createCustomer());

    expect(code).toBe('signedIn');
  });

  test('a customer who never enrolled is told so', async () => {
    const { code } = await signInWithVerifier(generateCustomer());

    expect(code).toBe('notEnrolled');
  });
});

describe('a customer who is not enrolled', () => {
  let customer;

  beforeEach(async () => {
    customer = await createCustomer();
    await bank.call('unenrollCustomer', { userId: customer.userId });
  });

  test('is told so after a correct password', async () => {
    expect(await attemptSignIn(customer)).toEqual({
      code: 'notEnrolled',
      message: expect.stringContaining('not enrolled'),
    });
  });

  test('is not told so after a wrong password', async () => {
    const [refusal] = await failSignIn(customer, 1);

    expect(refusal.code).toBe('incorrectCredentials');
  });
});

describe('the lock', () => {
  let customer;

  beforeEach(async () => {
    customer = await createCustomer();
  });

  test('starts at the fifth failure', async () => {
    const refusals = await failSignIn(customer, 5);

    expect(refusals.map(refusal => refusal.code)).toEqual([
      ...Array(4).fill('incorrectCredentials'),
      'accountLocked',
    ]);
  });

  test("gives the bank's phone number", async () => {
    const refusals = await failSignIn(customer, 5);

    expect(refusals.at(-1).message).toContain(
      `Contact the bank at ${bankConfig.supportPhone}`,
    );
  });

  test('refuses the correct password until it expires', async () => {
    await failSignIn(customer, 5);

    context.clock.advanceBy(LOCK_DURATION_MS - 1);
    expect((await attemptSignIn(customer)).code).toBe('accountLocked');
    context.clock.advanceBy(1);
    expect((await attemptSignIn(customer)).code).toBe('signedIn');
  });

  test('allows five new attempts after it expires', async () => {
    const expected = await failSignIn(customer, 5);
    context.clock.advanceBy(LOCK_DURATION_MS);

    expect(await failSignIn(customer, 5)).toEqual(expected);
  });

  test('is lifted by the bank', async () => {
    await failSignIn(customer, 5);
    await bank.call('unlockCustomer', { userId: customer.userId });

    expect((await attemptSignIn(customer)).code).toBe('signedIn');
  });

  test('counts only consecutive failures', async () => {
    await failSignIn(customer, 4);
    await attemptSignIn(customer);
    await failSignIn(customer, 4);

    expect((await attemptSignIn(customer)).code).toBe('signedIn');
  });

  test('lets five of twenty parallel wrong passwords be checked', async () => {
    const verifySpy = jest.spyOn(
      context.credentialVerifier,
      'verifyCredentials',
    );

    const refusals = await Promise.all(
      Array.from({ length: 20 }, () => failSignIn(customer, 1)),
    );

    expect(verifySpy).toHaveBeenCalledTimes(5);
    expect(refusals.map(([refusal]) => refusal.code).sort()).toEqual([
      ...Array(16).fill('accountLocked'),
      ...Array(4).fill('incorrectCredentials'),
    ]);
  });
});

test.each([
  { ageDays: 30, isKept: true },
  { ageDays: 32, isKept: false },
])(
  'deleteStaleSignInAttempts at $ageDays days: record kept is $isKept',
  async ({ ageDays, isKept }) => {
    const { username } = generateCustomer();
    context.clock.setEpochMs(Date.now() - ageDays * DAY_MS);
    await failSignIn({ username }, 1);
    context.clock.setEpochMs(Date.now());

    await deleteStaleSignInAttempts(context);

    const record = await getAttemptsReference(
      context.firestore,
      username,
    ).get();
    expect(record.exists).toBe(isKept);
  },
);
