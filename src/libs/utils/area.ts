import type { Coordinates } from '../../types/adapters';

export const RADIUS_OPTIONS_MILES = [5, 10, 25] as const;
export type RadiusMiles = (typeof RADIUS_OPTIONS_MILES)[number];
export const DEFAULT_RADIUS_MILES: RadiusMiles = 10;

/** About 100 m, so that jitter between two readings rarely starts a new query. */
const COORDINATE_DECIMAL_COUNT = 3;
const WHOLE_MILES_THRESHOLD = 100;

export type Area = { radiusMiles: RadiusMiles } & (
  { zip: string } | { coordinates: Coordinates }
);

export interface AreaRequest {
  query: { radius: number; zip?: string };
  headers?: { 'Geo-Position': string };
}

/**
 * The request options that name `area`. Coordinates go in a header, because servers log URLs.
 * Keep a query that uses them out of the keys that the catalog cache stores.
 */
export function buildAreaRequest(area: Area): AreaRequest {
  const radius = area.radiusMiles;
  if ('zip' in area) {
    return { query: { radius, zip: area.zip } };
  }
  const { latitude, longitude } = area.coordinates;
  const position = [latitude, longitude]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(';');
  return { query: { radius }, headers: { 'Geo-Position': position } };
}

/** "2.4", or "2,451" where tenths say nothing. */
export function formatMiles(miles: number): string {
  const fractionDigitCount = miles < WHOLE_MILES_THRESHOLD ? 1 : 0;
  return miles.toLocaleString('en-US', {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}
