import { runTransaction } from 'firebase/firestore';
import { Refusal } from '../../../domain/refusals';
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

test('a refusal thrown inside a transaction stays a refusal', async () => {
  const refusal = new Refusal('invalidRequest', 'Use up to 10 tags.');
  runTransaction.mockImplementation((_firestore, update) => update({}));

  const outcome = createDocumentAccess({}).runTransaction(() =>
    Promise.reject(refusal),
  );

  await expect(outcome).rejects.toBe(refusal);
});
