import { httpsCallable } from 'firebase/functions';
import { MINUTE_MS } from '../../../domain/time';
import { NoResponseError } from '../backend';
import { createFirebaseBackend } from './firebaseBackend';

jest.mock('firebase/app', () => ({ FirebaseError: class {} }));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/firestore/lite', () => ({}));
jest.mock('firebase/functions', () => ({
  FunctionsError: class {},
  httpsCallable: jest.fn(),
}));

function createBackend(getIdToken, sendRequest) {
  httpsCallable.mockReturnValue(sendRequest);
  return createFirebaseBackend({ auth: { currentUser: { getIdToken } } });
}

test('a call is not sent when the token cannot be refreshed', async () => {
  const sendRequest = jest.fn();
  const backend = createBackend(
    () => Promise.reject(new Error('network')),
    sendRequest,
  );

  await expect(backend.call('getBankDay', {})).rejects.toThrow(NoResponseError);
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a malformed result is an unknown outcome', async () => {
  const backend = createBackend(
    async () => 'token',
    async () => ({ data: {} }),
  );

  await expect(backend.call('getBankDay', {})).rejects.toThrow(NoResponseError);
});

test('a call with no response becomes an unknown outcome after one minute', async () => {
  const backend = createBackend(
    async () => 'token',
    () => new Promise(() => {}),
  );
  const onRejected = jest.fn();
  backend.call('getBankDay', {}).catch(onRejected);

  await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.any(NoResponseError));
});
