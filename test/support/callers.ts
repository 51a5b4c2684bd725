import { createBankClient } from '../../dev/bankClient';
import {
  callFunction,
  exchangeCustomToken,
} from '../../dev/emulators/callableClient';
import type { CallableInput, CallableName } from '../../domain/callables';
import type { Credentials } from '../../domain/session';

function createCaller(idToken: string | null) {
  return {
    call: <Name extends CallableName>(
      name: Name,
      request: CallableInput<Name>,
    ) => callFunction(name, request, idToken),
  };
}

// Each caller goes over HTTP, and its `call` rejects with a `Refusal`.
export const visitor = createCaller(null);
export const bank = createBankClient();

/** Starts a session and returns a caller that uses it. */
export async function signInAs({ username, password }: Credentials) {
  const { customToken, userId, sessionId } = await visitor.call('signIn', {
    username,
    password,
  });
  const idToken = await exchangeCustomToken(customToken);
  return { userId, sessionId, idToken, ...createCaller(idToken) };
}
