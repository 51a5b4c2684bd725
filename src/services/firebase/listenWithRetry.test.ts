import { listenWithRetry } from './listenWithRetry';

function openFailedListener() {
  const openListener = jest.fn(() => () => {});
  const unsubscribe = listenWithRetry(openListener, () => {});
  const [handleError] = openListener.mock.lastCall;
  handleError(new Error('resource exhausted'));
  return { openListener, unsubscribe };
}

test('reopens a failed listener', () => {
  const { openListener } = openFailedListener();
  jest.runAllTimers();
  expect(openListener).toHaveBeenCalledTimes(2);
});

test('does not reopen after unsubscribing', () => {
  const { openListener, unsubscribe } = openFailedListener();
  unsubscribe();
  jest.runAllTimers();
  expect(openListener).toHaveBeenCalledTimes(1);
});
