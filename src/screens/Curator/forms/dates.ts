import { getEndOfDay } from '../../../libs/utils/time';

/** Which midnight of a picked day is meant. Days are in the device's time zone. */
export type DayEdge = 'start' | 'end';

/** Returns `YYYY-MM-DD`. */
export function toCalendarDate(time: number): string {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

export function toInstant(calendarDate: string, edge: DayEdge): string {
  // Without a time, the text would parse as UTC.
  const startOfDay = new Date(`${calendarDate}T00:00:00`);
  return (
    edge === 'start' ? startOfDay : getEndOfDay(startOfDay.getTime())
  ).toISOString();
}

/** Returns a time within the day of `instant`. An end at midnight belongs to the day before. */
export function getDayTime(instant: string, edge: DayEdge): number {
  return Date.parse(instant) - (edge === 'end' ? 1 : 0);
}
