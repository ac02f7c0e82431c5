import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';

import type { Location, PositionResult } from '../types/adapters';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  maximumAge: 5 * 60_000,
};

// The codes of the W3C Geolocation API.
const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

function toFailure({ code }: GeolocationError): PositionResult {
  if (code === PERMISSION_DENIED) {
    return { status: 'denied' };
  }
  return { status: code === TIMEOUT ? 'timeout' : 'unavailable' };
}

export function createLocation(): Location {
  Geolocation.setRNConfiguration({
    // The permissions adapter asks, after the screen has explained why.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Android's own provider works without Google Play services.
    locationProvider: 'android',
  });

  return {
    getCurrentPosition: () =>
      new Promise(resolve => {
        Geolocation.getCurrentPosition(
          ({ coords: { latitude, longitude } }) =>
            resolve({ status: 'found', coordinates: { latitude, longitude } }),
          error => resolve(toFailure(error)),
          POSITION_OPTIONS,
        );
      }),
  };
}
