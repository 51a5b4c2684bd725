import { AppState } from 'react-native';
import { appStateLifecycle } from './appStateLifecycle';

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports app state %s as %s', (state, expected) => {
  const onChange = jest.fn();
  appStateLifecycle.watchVisibility(onChange);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('removes its listener on unsubscribe', () => {
  const unsubscribe = appStateLifecycle.watchVisibility(jest.fn());
  const subscription = AppState.addEventListener.mock.results[0].value;

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
