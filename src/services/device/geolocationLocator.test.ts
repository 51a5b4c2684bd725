import { nativeGeolocation } from './nativeModules.test.mocks';
import { createGeolocationLocator } from './geolocationLocator';

test('resolves to the coordinates', async () => {
  nativeGeolocation.getCurrentPosition.mockImplementation(
    (_options, onSuccess) =>
      onSuccess({
        coords: { latitude: 42.36, longitude: -71.06, altitude: 9 },
      }),
  );

  expect(await createGeolocationLocator().getPosition()).toEqual({
    lat: 42.36,
    lng: -71.06,
  });
});

test.each([
  ['a denied permission', 'denied', 1],
  ['a disabled location provider', 'unavailable', 2],
  ['a timeout', 'unavailable', 3],
])('reports %s as %s', async (_description, expected, code) => {
  nativeGeolocation.getCurrentPosition.mockImplementation(
    (_options, _onSuccess, onError) => onError({ code }),
  );

  expect(await createGeolocationLocator().getPosition()).toBe(expected);
});

test('sets a timeout on the request', () => {
  createGeolocationLocator().getPosition();

  const [options] = nativeGeolocation.getCurrentPosition.mock.lastCall;
  expect(options.timeout).toBe(20_000);
});

test('requests access only while the app is in use', () => {
  createGeolocationLocator();

  expect(nativeGeolocation.setConfiguration.mock.lastCall[0]).toMatchObject({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});
