import Geolocation from '@react-native-community/geolocation';
import type { Locator } from '../deviceServices';

// On iOS this includes the time that the permission prompt is open.
const POSITION_TIMEOUT_MS = 20_000;
const MAX_POSITION_AGE_MS = 60_000;
const PERMISSION_DENIED_CODE = 1;

export function createGeolocationLocator(): Locator {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    getPosition: () =>
      new Promise(resolve => {
        Geolocation.getCurrentPosition(
          ({ coords }) =>
            resolve({ lat: coords.latitude, lng: coords.longitude }),
          ({ code }) =>
            resolve(code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable'),
          { timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
        );
      }),
  };
}
