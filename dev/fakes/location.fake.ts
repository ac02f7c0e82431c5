import type { Location, PositionResult } from '../../src/types/adapters';

const MIDTOWN_MANHATTAN = { latitude: 40.7506, longitude: -73.9972 };

export interface FakeLocation extends Location {
  result: PositionResult;
}

export function createFakeLocation(): FakeLocation {
  const fake: FakeLocation = {
    result: { status: 'found', coordinates: MIDTOWN_MANHATTAN },
    getCurrentPosition: async () => fake.result,
  };
  return fake;
}
