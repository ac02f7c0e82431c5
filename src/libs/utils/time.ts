import type { TFunction } from 'i18next';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const COUNTDOWN_LIMIT_MS = 7 * DAY_MS;
const IMPLIED_YEAR_LIMIT_MS = 182 * DAY_MS;

const AGE_UNITS = [
  { name: 'year', durationMs: 365 * DAY_MS },
  { name: 'month', durationMs: 30 * DAY_MS },
  { name: 'day', durationMs: DAY_MS },
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'minute', durationMs: MINUTE_MS },
] as const;

/** An ISO 8601 string from the API, or epoch milliseconds. */
type Timestamp = string | number;

function toEpochMs(timestamp: Timestamp): number {
  return new Date(timestamp).getTime();
}

/** "Mar 5", with the year when it is more than half a year from `now`. */
export function formatDate(timestamp: Timestamp, now: number): string {
  const date = new Date(timestamp);
  const isNear = Math.abs(date.getTime() - now) <= IMPLIED_YEAR_LIMIT_MS;
  return date.toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    year: isNear ? undefined : 'numeric',
  });
}

/** "12m", or "now" for under a minute and for a future `timestamp`. */
export function formatAge(
  t: TFunction,
  timestamp: Timestamp,
  now: number,
): string {
  const ageMs = now - toEpochMs(timestamp);
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit
    ? t(`age.${unit.name}`, { count: Math.floor(ageMs / unit.durationMs) })
    : t('age.now');
}

/** "12m ago" or "just now". */
export function formatTimeAgo(
  t: TFunction,
  timestamp: Timestamp,
  now: number,
): string {
  return now - toEpochMs(timestamp) < MINUTE_MS
    ? t('age.justNow')
    : t('age.ago', { age: formatAge(t, timestamp, now) });
}

/** "Ends in 2 days" within a week of `expiresAt`, otherwise "Ends Mar 5" or "Ended Mar 5". */
export function formatExpiry(
  t: TFunction,
  expiresAt: Timestamp,
  now: number,
): string {
  const remainingMs = toEpochMs(expiresAt) - now;
  // `expiresAt` is exclusive: an expiry at midnight belongs to the day before.
  const date = formatDate(toEpochMs(expiresAt) - 1, now);
  if (remainingMs <= 0) {
    return t('expiry.ended', { date });
  }
  if (remainingMs < HOUR_MS) {
    return t('expiry.minute', { count: Math.ceil(remainingMs / MINUTE_MS) });
  }
  if (remainingMs < DAY_MS) {
    return t('expiry.hour', { count: Math.floor(remainingMs / HOUR_MS) });
  }
  if (remainingMs < COUNTDOWN_LIMIT_MS) {
    return t('expiry.day', { count: Math.floor(remainingMs / DAY_MS) });
  }
  return t('expiry.date', { date });
}

/** The first midnight after `timestamp` in the device's time zone. */
export function getEndOfDay(timestamp: Timestamp): Date {
  const date = new Date(timestamp);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + 1);
}
