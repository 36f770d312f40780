import { expect, test } from 'vitest';
import { convertChordsAbove } from '.';

test.each([
  ['a chord inside a word', 'G  D/F#\nAnchorage', '[G]Anc[D/F#]horage'],
  ['one plain chord over each line', 'G\nHaul away\nC\nHaul again', '[G]Haul away\n[C]Haul again'],
  ['chords that are also words', 'Am\nHaul away\nE\nHaul again', '[Am]Haul away\n[E]Haul again'],
  ['chords past the end of the words', 'G        C  D\nHaul', '[G]Haul [C] [D]'],
  ['chords with no words below', '| G | C | x2\n\nHaul', '[|] [G] [|] [C] [|] [x2]\n\nHaul'],
  ['a labelled run of chords', 'Intro: G C\nHaul', 'Intro: [G] [C]\nHaul'],
  ['chords above a heading', 'G  C\n[Verse 1]\nD\nHaul', '[G] [C]\n[Verse 1]\n[D]Haul'],
  ['tab stops', 'G\tC\nHaul in line', '[G]Haul in [C]line'],
  ['hard spaces from a web page', 'G\u00a0\u00a0\u00a0\u00a0C\r\nHaul away', '[G]Haul [C]away'],
  ['double-width characters', 'C   G\n夜の港', '[C]夜の[G]港'],
  ['combining accents', 'C    G\ncafe\u0301 noir', '[C]cafe\u0301 [G]noir'],
  ['solfège', 'Do    Sol7\nMar y cielo\nLa La La', '[Do]Mar y [Sol7]cielo\nLa La La'],
  ['German notation', 'H7   Emi\nEbbe und Flut', '[H7]Ebbe [Emi]und Flut'],
  ['an aside among the chords', 'G    C (let ring)\nHaul on', '[G]Haul [C]on [(let ring)]'],
  ['a count of repeats', 'G    C  [x2]\nHaul on\nD  x 2', '[G]Haul [C]on [x2]\n[D] [x 2]'],
  ['the chords around a mistyped one', 'G    Dsu4 Em\nHaul away now', '[G]Haul [Dsu4]away [Em]now'],
  [
    'runs whose label has no colon',
    'Solo - G C\nOutro G D\n(Intro) C D',
    'Solo - [G] [C]\nOutro [G] [D]\n(Intro) [C] [D]',
  ],
  [
    'chords above a heading in capitals',
    'G  C\nTAG\nD  G\nCHORUS 1A (2X)',
    '[G] [C]\nTAG\n[D] [G]\nCHORUS 1A (2X)',
  ],
  [
    'all but the fingerings',
    'G   320003\nC: x-3-2-0-1-0\nG    C\nHaul on',
    'G   320003\nC: x-3-2-0-1-0\n[G]Haul [C]on',
  ],
  ['a chord site’s markup', '[tab][ch]G[/ch]    [ch]C[/ch]\nHaul on[/tab]', '[G]Haul [C]on'],
  ['a cue among the words', 'G      C\nHaul [x2]', '[G]Haul [C][x2]'],
  [
    'a tab with its chords',
    '  G    C\ne|--3----0--|\nB|--0----1--|',
    '{start_of_tab}\n  G    C\ne|--3----0--|\nB|--0----1--|\n{end_of_tab}',
  ],
])('converts %s', (_, text, expected) => {
  expect(convertChordsAbove(text)).toBe(expected);
  expect(convertChordsAbove(expected)).toBeNull();
});

test.each([
  ['ChordPro', '[G]Haul away\nA\nlong way'],
  ['a lone A', 'A\nlong way down'],
  ['backing vocals and road names', 'A (ooh ooh)\nlong way\n(Am I late)\nA1\nSolo a ti'],
  ['sung syllables', 'La La La\nDo Re Mi\nall the way home'],
  ['a marked tab or grid', '{sot}\nG    C\ne|--3--0--|\n{eot}\n{sog}\n| G | C |\n{eog}'],
])('leaves %s alone', (_, text) => {
  expect(convertChordsAbove(text)).toBeNull();
});
