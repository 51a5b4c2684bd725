import { randomUUID } from 'node:crypto';
import { callFunction } from '../../dev/emulators/callableClient';

const PAIR_COUNT = 100;

test('each of many parallel calls reaches the function that it names', async () => {
  // A visitor's endSession succeeds and a visitor's openAccount is refused.
  const names = Array(PAIR_COUNT).fill(['endSession', 'openAccount']).flat();
  const expected = Array(PAIR_COUNT).fill(['fulfilled', 'rejected']).flat();

  const outcomes = await Promise.allSettled(
    names.map(name => callFunction(name, { sessionId: randomUUID() }, null)),
  );

  expect(outcomes.map(outcome => outcome.status)).toEqual(expected);
});
