import { expect, test } from 'vitest';
import { readForm } from '../records';
import { breakForm, detailsForm, lengthsForm, noteForm, timingForm } from './forms';

const read = ({ schema, initial }, typed = {}) => readForm(schema, { ...initial, ...typed });
const blankTiming = timingForm({ startTime: null, gapSec: null, setTargetSec: null, breaks: [] });

test.each([
  ['startTime', ['20:30', '2030', '20.30', '20h30', ' 8:30 pm', '830PM', '8.30 p.m.'], '20:30'],
  ['startTime', ['9', '900', '9am', '09:00'], '09:00'],
  ['startTime', ['12 am', '0:00'], '00:00'],
  ['startTime', ['12pm'], '12:00'],
  ['gapSec', ['90', '1:30', '90s', '90 sec', '1m30', '1 min 30 sec'], 90],
  ['setTargetSec', ['90', '90:00', '1:30:00', '1h30', '90 min', '1 hour 30 minutes'], 5400],
  ['setTargetSec', ['', '  '], null],
])('%s reads %j as %s', (name, texts, value) => {
  expect(texts.map((text) => read(blankTiming, { [name]: text }).value?.[name])).toEqual(
    texts.map(() => value),
  );
});

test.each([
  ['startTime', ['24:00', '20:60', '13 pm', 'eight'], 'Enter a time such as 20:30 or 8:30 pm.'],
  ['gapSec', ['-5', '1.5', '0:75', 'short'], 'Enter seconds, such as 30.'],
  ['gapSec', ['3601'], 'This can be up to 60 minutes.'],
  ['setTargetSec', ['721', '9'.repeat(25)], 'This can be up to 720 minutes.'],
])('%s refuses %j', (name, texts, message) => {
  for (const text of texts)
    expect(read(blankTiming, { [name]: text })).toEqual({ errors: { [name]: message } });
});

test('an untouched timing form gives back what it was opened with', () => {
  const timing = {
    startTime: '07:05',
    gapSec: 0,
    setTargetSec: 2730,
    breaks: [{ id: 'one', breakSec: 900, setTargetSec: null }],
  };
  expect(read(timingForm(timing))).toEqual({ value: timing });
});

test('details are trimmed, and only the name is required', () => {
  expect(read(detailsForm(null), { name: ' Gig ', venue: ' ' })).toEqual({
    value: { name: 'Gig', gigDate: null, venue: null, notes: '' },
  });
  expect(read(detailsForm(null), { name: ' ' })).toEqual({ errors: { name: 'Name is required.' } });
});

test('text past a limit is refused beside its field', () => {
  expect(read(detailsForm(null), { name: 'n'.repeat(121) }).errors.name).toContain('120');
  expect(read(breakForm(null), { breakLabel: 'n'.repeat(121) }).errors.breakLabel).toContain('120');
  expect(read(noteForm({ note: null }), { note: 'n'.repeat(201) }).errors.note).toContain('200');
});

test('missing lengths may be filled in or skipped', () => {
  const form = lengthsForm([{ id: 'a' }, { id: 'b' }]);
  expect(read(form, { a: '3:30' })).toEqual({ value: { a: 210, b: null } });
  expect(Object.keys(read(form, { a: '61:00', b: 'long' }).errors)).toEqual(['a', 'b']);
});
