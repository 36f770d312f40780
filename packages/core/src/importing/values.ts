import { LIMITS } from '../records';
import { parseLength } from '../time';

/** What a bare number counts in a column of lengths. */
export type LengthUnit = 'milliseconds' | 'seconds' | 'minutes';

const decimal = (text: string) => Number(text.replace(',', '.'));

/** Reads "96", "92,5", "100 bpm", "♩ = 120" and "~120". */
export function readTempo(text: string): number | null {
  const beats = /^(?:[~≈]|ca?\.?|about|approx\.?|(?:♩|bpm) ?[=:]?)? ?(\d+(?:[.,]\d+)?) ?(?:bpm)?$/i.exec(
    text,
  )?.[1];
  return beats ? Math.round(decimal(beats)) : null;
}

// A spreadsheet stores a time of day on its day zero, in December 1899, and may write that date too.
const CLOCK = /^(?:[\d./-]*1899[\d./-]*[ t])?(\d+)((?::\d\d){1,2})([.,]\d+)? ?(?:([ap])\.?m\.?|min\w*\.?)?$/;
const SPELT_OUT =
  /^(?:(\d+) ?(?:m|mins?|minutes?|['’′])\.? ?)?(?:(\d+) ?(?:s|secs?|seconds?|["”]|''|′′)?\.?)?$/;

/** Numbers writes a duration as "0h 3m 30s", and may add milliseconds. */
const IN_UNITS = /^(?:(\d+)h )?([0-5]?\d)m(?: ([0-5]?\d)s)?(?: \d+ms)?$/;
const asClock = (_: string, hours = '0', minutes = '', seconds = '') =>
  `${hours}:${minutes.padStart(2, '0')}:${seconds.padStart(2, '0')}`;

/** A spreadsheet takes a typed 3:30 for half past three, and saves it as 3:30:00 or 03:30:00 AM. */
function readClock([, first = '', rest = '', fraction = '.0', half]: RegExpExecArray): number | null {
  const lead = half ? (Number(first) % 12) + (half === 'p' ? 12 : 0) : Number(first);
  const seconds = parseLength(`${lead}${rest}`);
  if (seconds === null) return null;
  const wasMinutes = seconds > LIMITS.durationSec.max && /^:\d\d:00$/.test(rest);
  return wasMinutes ? seconds / 60 : Math.round(seconds + decimal(fraction));
}

function readBareNumber(text: string, unit: LengthUnit): number | null {
  if (unit === 'milliseconds') return /^\d+(\.0)?$/.test(text) ? Math.round(Number(text) / 1000) : null;
  // 3.30 may mean 3:30 or 3.3 minutes, so it is left unread.
  if (unit === 'minutes') return /^\d+([.,](0+|5))?$/.test(text) ? decimal(text) * 60 : null;
  if (/^[1-3],\d{3}$/.test(text)) return Number(text.replace(/\D/, ''));
  return /^\d+([.,]0)?$/.test(text) || decimal(text) > 60 ? Math.round(decimal(text)) : null;
}

/** Seconds from "210", "3:30", "3m 30s" and whatever a spreadsheet makes of them. */
export function readLength(text: string, unit: LengthUnit): number | null {
  const lower = text
    .toLowerCase()
    .replace(/^(\d) (\d{3})$/, '$1$2')
    .replace(IN_UNITS, asClock);
  if (/^\d+([.,]\d+)?$/.test(lower)) return readBareNumber(lower, unit);
  const clock = CLOCK.exec(lower);
  if (clock) return readClock(clock);
  const spelt = SPELT_OUT.exec(lower);
  return spelt && Number(spelt[1] ?? 0) * 60 + Number(spelt[2] ?? 0);
}
