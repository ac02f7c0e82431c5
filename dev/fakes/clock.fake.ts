import type { Clock } from '../../src/types/adapters';

export interface FakeClock extends Clock {
  /** Stops the clock at this time; null follows the system's clock. */
  frozenTime: number | null;
  /** Added to the time: a skewed device clock, or time that has passed. */
  offsetMs: number;
}

export function createFakeClock(): FakeClock {
  const fake: FakeClock = {
    frozenTime: null,
    offsetMs: 0,
    now: () => (fake.frozenTime ?? Date.now()) + fake.offsetMs,
  };
  return fake;
}
