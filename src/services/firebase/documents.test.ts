import { runTransaction } from 'firebase/firestore';
import { NoResponseError } from '../backend';
import { createDocumentAccess } from './documents';

jest.mock('firebase/app', () => ({ FirebaseError: class {} }));
jest.mock('firebase/functions', () => ({ FunctionsError: class {} }));
jest.mock('firebase/firestore', () => ({ runTransaction: jest.fn() }));

test('a transaction whose read outlasts the timeout does not commit', async () => {
  const commit = jest.fn();
  runTransaction.mockImplementation((_firestore, update) =>
    update({}).then(commit),
  );
  const readSlowly = () => new Promise(resolve => setTimeout(resolve, 60_000));

  const outcome = createDocumentAccess({})
    .runTransaction(readSlowly)
    .catch(error => error);
  await jest.runAllTimersAsync();

  expect(await outcome).toBeInstanceOf(NoResponseError);
  expect(commit).not.toHaveBeenCalled();
});
