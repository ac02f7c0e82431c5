import type { AlertRecord, PushMessage } from '../../api';
import { DAY_MS } from './time';

export const WATCH_DAY_COUNT = 30;
export const WATCH_DURATION_MS = WATCH_DAY_COUNT * DAY_MS;

const CENTS_PER_DOLLAR = 100;
const MIN_ROUNDED_TARGET_CENTS = 2000;

export type AlertDisplayState = AlertRecord['state'] | 'ended';

export function getAlertState(
  alert: AlertRecord,
  now: number,
): AlertDisplayState {
  const hasEnded = alert.ends_at !== null && Date.parse(alert.ends_at) <= now;
  return hasEnded ? 'ended' : alert.state;
}

/** Whether `alert` can notify, and so counts toward the limit. */
export function isAlertEnabled(alert: AlertRecord, now: number): boolean {
  const state = getAlertState(alert, now);
  return state === 'active' || state === 'triggered';
}

/** Returns `percent` below `priceCents`, rounded down to whole dollars from $20. */
export function suggestTarget(priceCents: number, percent: number): number {
  const cents = Math.floor((priceCents * (100 - percent)) / 100);
  return cents < MIN_ROUNDED_TARGET_CENTS
    ? cents
    : cents - (cents % CENTS_PER_DOLLAR);
}

/** Adds the id to the message's path, so that the opened screen can mark it read. */
export function buildNotificationPath({ id, path }: PushMessage): string {
  return `${path}${path.includes('?') ? '&' : '?'}notificationId=${id}`;
}
