export interface Clock {
  /** The device's time, in milliseconds since the Unix epoch. */
  now(): number;
}
