import { formatLength, parseLength, twoDigits } from '../time';

const CLOCK = /^(\d{1,2})(?:[:.,h ]?([0-5]\d))?\s*(?:([ap])\.?m?\.?|h)?$/;
const UNITS = /^(?:(\d+)\s*h[a-z]*\s*)?(?:(\d+)\s*(?:m[a-z]*\s*|$))?(?:(\d+)\s*(?:s[a-z]*)?)?$/;

/** HH:MM from "20:30", "2030", "20.30", "20h30" or "8:30 pm", or null. */
export function parseClock(text: string): string | null {
  const [, typedHours, minutes = '00', half] = CLOCK.exec(text.trim().toLowerCase()) ?? [];
  const hours = Number(typedHours);
  if (!(half ? hours >= 1 && hours <= 12 : hours <= 23)) return null;
  return `${twoDigits(half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours)}:${minutes}`;
}

/** Seconds from "4:30", "1h30", "20 min" or a bare number of `unitSec`, or null. */
export function parseSpan(text: string, unitSec: 1 | 60): number | null {
  const typed = text.trim().toLowerCase();
  if (typed === '' || typed.length > 30) return null;
  if (/^\d+$/.test(typed)) return Number(typed) * unitSec;
  const [matched, hours = 0, minutes = 0, seconds = 0] = UNITS.exec(typed) ?? [];
  return matched ? Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) : parseLength(typed);
}

/** A span as it is shown in a field that counts minutes: "45", or "45:30". */
export function minutesText(seconds: number | null): string {
  if (seconds === null) return '';
  return seconds % 60 === 0 ? String(seconds / 60) : formatLength(seconds);
}
