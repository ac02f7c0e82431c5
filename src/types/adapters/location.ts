export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'denied' | 'unavailable' | 'timeout' };

export interface Location {
  /** Reads one approximate position. Request the permission first. */
  getCurrentPosition(): Promise<PositionResult>;
}
