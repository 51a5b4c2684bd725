import { createListenerPool } from './listenerPool';

function acquireTwice() {
  const pool = createListenerPool();
  const closeListener = jest.fn();
  const openListener = jest.fn(() => closeListener);
  const releases = [1, 2].map(() => pool.acquire('accounts', openListener));
  return { pool, openListener, closeListener, releases };
}

test('two consumers share one listener', () => {
  expect(acquireTwice().openListener).toHaveBeenCalledTimes(1);
});

test('a listener closes only after its last consumer', () => {
  const { closeListener, releases } = acquireTwice();

  releases[0]();
  expect(closeListener).not.toHaveBeenCalled();
  releases[1]();
  expect(closeListener).toHaveBeenCalledTimes(1);
});

test('a closed listener opens again for a new consumer', () => {
  const { pool, openListener, releases } = acquireTwice();
  releases.forEach(release => release());

  pool.acquire('accounts', openListener);

  expect(openListener).toHaveBeenCalledTimes(2);
});
