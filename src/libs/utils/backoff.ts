const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Doubles with each failure, from 1 to 30 seconds. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RETRY_DELAY_MS);
}
