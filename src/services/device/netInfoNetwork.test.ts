import { nativeNetInfo } from './nativeModules.test.mocks';
import { DeviceEventEmitter } from 'react-native';
import { createNetInfoNetwork } from './netInfoNetwork';

const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });

function createNetwork(isConnected) {
  nativeNetInfo.getCurrentState.mockResolvedValue({ isConnected });
  return createNetInfoNetwork();
}

function emitDisconnection() {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    isConnected: false,
  });
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports native isConnected=%s as %s', async (isConnected, expected) => {
  expect(await createNetwork(isConnected).isConnected()).toBe(expected);
});

test('sends no reachability request', async () => {
  await createNetwork(true).isConnected();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('notifies a listener of a disconnection', () => {
  const onChange = jest.fn();
  createNetwork(true).watchConnection(onChange);

  emitDisconnection();

  expect(onChange).toHaveBeenLastCalledWith(false);
});

test('stops notifying after unsubscribe', () => {
  const onChange = jest.fn();
  const unsubscribe = createNetwork(true).watchConnection(onChange);

  unsubscribe();
  emitDisconnection();

  expect(onChange).not.toHaveBeenCalledWith(false);
});
