import { createI18n } from '../i18n';
import {
  DAY_MS,
  formatDate,
  formatExpiry,
  formatTimeAgo,
  getEndOfDay,
  HOUR_MS,
  MINUTE_MS,
} from './time';

const { t } = createI18n();
const now = new Date(2027, 2, 1, 12).getTime();

test.each([
  [-MINUTE_MS, 'just now'],
  [59_000, 'just now'],
  [12 * MINUTE_MS, '12m ago'],
  [23.9 * HOUR_MS, '23h ago'],
  [2 * DAY_MS, '2d ago'],
  [65 * DAY_MS, '2mo ago'],
  [400 * DAY_MS, '1y ago'],
])('an age of %i ms reads %p', (ageMs, expected) => {
  expect(formatTimeAgo(t, now - ageMs, now)).toBe(expected);
});

test.each([
  [-HOUR_MS, 'Ended Mar 1'],
  [1000, 'Ends in 1 min'],
  [HOUR_MS, 'Ends in 1 hour'],
  [2.5 * DAY_MS, 'Ends in 2 days'],
  [10 * DAY_MS, 'Ends Mar 11'],
])('an expiry in %i ms reads %p', (remainingMs, expected) => {
  expect(formatExpiry(t, now + remainingMs, now)).toBe(expected);
});

test('an expiry at midnight names the day before', () => {
  expect(formatExpiry(t, new Date(2027, 2, 21).getTime(), now)).toBe(
    'Ends Mar 20',
  );
});

test('a date over half a year away includes the year', () => {
  expect(formatDate(new Date(2026, 5, 3).getTime(), now)).toBe('Jun 3, 2026');
});

test('the end of the day is the next local midnight', () => {
  expect(getEndOfDay(now)).toEqual(new Date(2027, 2, 2));
});
