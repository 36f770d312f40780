import { afterEach, expect, it, vi } from 'vitest';
import { formatDay, formatLength, formatMoment, formatTotal, localDay, parseLength } from '.';

afterEach(() => vi.unstubAllEnvs());

it('writes lengths and totals', () => {
  expect([5, 210, 3600].map(formatLength)).toEqual(['0:05', '3:30', '60:00']);
  expect([0, 450, 36_061].map(formatTotal)).toEqual(['0:00:00', '0:07:30', '10:01:01']);
});

it('reads seconds, minutes and hours, and nothing else', () => {
  expect(['210', ' 3:30 ', '0:03:30'].map(parseLength)).toEqual([210, 210, 210]);
  expect(['', '3:75', '3:5', '-1', 'long'].map(parseLength)).toEqual([null, null, null, null, null]);
});

it('takes today from the device’s time zone, and names a day alike in all', () => {
  const instant = Date.parse('2027-01-08T03:30:00Z');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(localDay(instant)).toBe('2027-01-07');
  expect(formatMoment(instant, instant)).toBe('today at 19:30');
  expect(formatDay('2027-01-08')).toBe('Fri 8 Jan 2027');
});
