import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countOf, dotted, foldText, shorten, utf8Length } from '.';

it.each([
  ['  Don’t STOP,\nnow! ', 'dont stop now'],
  ['Été à Łódź', 'ete a lodz'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['שָׁלוֹם', 'שלום'],
  ['桜、さくら', '桜 さくら'],
  ['*?[a]%_', 'a'],
])('folds %j', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

it('measures any text as UTF-8 does', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(utf8Length(text)).toBe(Buffer.byteLength(text));
  });
  fc.assert(property, { seed: 1 });
});

it('shortens without splitting an emoji', () => {
  expect(shorten('Gig 🎸', 5)).toBe('Gig');
});

it('counts with separators and plurals', () => {
  expect([0, 1, 10_000].map((count) => countOf(count, 'song'))).toEqual([
    '0 songs',
    '1 song',
    '10,000 songs',
  ]);
});

it('keeps a right-to-left name from reordering the details beside it', () => {
  expect(dotted('הנמל', null, '96 BPM')).toBe('\u200eהנמל\u200e · 96 BPM');
});
