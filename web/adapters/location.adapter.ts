import type { Location, PositionResult } from '../../src/types/adapters';

const POSITION_OPTIONS = { timeout: 10_000, maximumAge: 5 * 60_000 };

function toFailure({ code }: GeolocationPositionError): PositionResult {
  switch (code) {
    case GeolocationPositionError.PERMISSION_DENIED:
      return { status: 'denied' };
    case GeolocationPositionError.TIMEOUT:
      return { status: 'timeout' };
    default:
      return { status: 'unavailable' };
  }
}

export const location: Location = {
  getCurrentPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ status: 'found', coordinates: { latitude, longitude } }),
        error => resolve(toFailure(error)),
        POSITION_OPTIONS,
      ),
    ),
};
