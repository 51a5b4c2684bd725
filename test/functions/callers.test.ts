import { createBankIdToken } from '../../dev/bankClient';
import {
  callFunction,
  exchangeCustomToken,
} from '../../dev/emulators/callableClient';
import { getAdminAuth } from '../../dev/emulators/controls';
import { callables } from '../../domain/callables';
import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/session';
import { BANK_ROLE } from '../../functions/src/bank/role';
import { signInAs, visitor } from '../support/callers';
import { createCustomer } from '../support/customers';
import { setSessionIdleTime } from '../support/sessions';

// By the `caller` of a definition. Each name is a key of `idTokens`.
const ACCESS = {
  anyone: { allowedCaller: 'visitor', refusedCallers: [] },
  customer: {
    allowedCaller: 'customer',
    refusedCallers: [
      'visitor',
      'bank',
      'endedSession',
      'idleSession',
      'otherUsersSession',
    ],
    expectedCode: 'sessionEnded',
  },
  bank: {
    allowedCaller: 'bank',
    refusedCallers: ['visitor', 'customer', 'customerWithBankRole'],
    expectedCode: 'forbidden',
  },
};

let idTokens;

async function createIdToken(userId, claims) {
  return exchangeCustomToken(
    await getAdminAuth().createCustomToken(userId, claims),
  );
}

beforeAll(async () => {
  const customer = await createCustomer();
  const { idToken, userId, sessionId } = await signInAs(customer);
  const ended = await signInAs(customer);
  await visitor.call('endSession', { sessionId: ended.sessionId });
  const idle = await signInAs(customer);
  await setSessionIdleTime(idle.sessionId, SESSION_IDLE_TIMEOUT_MS);

  idTokens = {
    visitor: null,
    customer: idToken,
    bank: await createBankIdToken(),
    endedSession: ended.idToken,
    idleSession: idle.idToken,
    otherUsersSession: await createIdToken('other-user', { sessionId }),
    customerWithBankRole: await createIdToken(userId, {
      sessionId,
      role: BANK_ROLE,
    }),
  };
});

describe.each(Object.keys(callables))('%s', name => {
  const { allowedCaller, refusedCallers, expectedCode } =
    ACCESS[callables[name].caller];

  for (const caller of refusedCallers) {
    test(`refuses the caller "${caller}"`, async () => {
      await expect(
        callFunction(name, {}, idTokens[caller]),
      ).rejects.toMatchObject({ code: expectedCode });
    });
  }

  test('refuses a malformed request from the allowed caller', async () => {
    await expect(
      callFunction(name, 'not an object', idTokens[allowedCaller]),
    ).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});
