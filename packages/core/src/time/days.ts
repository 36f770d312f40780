import { twoDigits } from './lengths';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The day on which an instant falls in the device's time zone, as YYYY-MM-DD. */
export function localDay(instant: number): string {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The pieces of a YYYY-MM-DD day, the same in every time zone. */
export function dayParts(day: string) {
  const date = new Date(`${day}T00:00:00Z`);
  return {
    weekday: WEEKDAYS[date.getUTCDay()] ?? '',
    dayOfMonth: date.getUTCDate(),
    month: MONTHS[date.getUTCMonth()] ?? '',
    year: date.getUTCFullYear(),
  };
}

/** "8 Jan 2027" */
export function formatShortDay(day: string): string {
  const { dayOfMonth, month, year } = dayParts(day);
  return `${dayOfMonth} ${month} ${year}`;
}

/** "Fri 8 Jan 2027" */
export const formatDay = (day: string) => `${dayParts(day).weekday} ${formatShortDay(day)}`;

/** "today at 20:45" or "Fri 8 Jan 2027 at 20:45", in the device's time zone. */
export function formatMoment(instant: number, now: number): string {
  const date = new Date(instant);
  const day = localDay(instant);
  const clock = `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
  return `${day === localDay(now) ? 'today' : formatDay(day)} at ${clock}`;
}
