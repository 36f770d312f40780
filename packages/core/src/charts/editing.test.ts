import { describe, expect, test } from 'vitest';
import { convertPaste, EDITOR_TAGS, insertTag } from '.';

/** "‹" and "›" mark the selection, and "|" the cursor afterwards. */
function insert(marked, name) {
  const tag = EDITOR_TAGS.find(({ label }) => label.includes(name));
  const at = { start: marked.indexOf('‹'), end: marked.indexOf('›') - 1 };
  const { text, selection } = insertTag(marked.replace(/[‹›]/g, ''), at, tag);
  return `${text.slice(0, selection.start)}|${text.slice(selection.end)}`;
}

test.each([
  ['chord', 'Haul ‹›away', 'Haul [|]away'],
  ['chord', '‹Am ›Haul', '[Am|] Haul'],
  ['title', '‹›', '{title: |}'],
  ['key', '‹›Haul', '{key: |}\nHaul'],
  ['artist', 'Haul‹›', 'Haul\n{artist: |}'],
  ['comment', 'Haul\n‹softly›\naway', 'Haul\n{comment: softly|}\naway'],
  ['comment', '‹Haul\naway›', '{comment: |}\nHaul\naway'],
  ['chorus', '‹Haul\naway\n›home', '{start_of_chorus}\nHaul\naway|\n{end_of_chorus}\nhome'],
])('the %s tag goes into %j', (name, before, after) => {
  expect(insert(before, name)).toBe(after);
});

describe('a paste', () => {
  const pasted = 'G    C\nHaul away\n';

  test('is converted without touching the text around it', () => {
    const [top, bottom] = ['[D]First\nA  B\nkept\n', 'E  F\nkept too'];
    expect(convertPaste(top + bottom, top + pasted + bottom)).toBe(`${top}[G]Haul [C]away\n${bottom}`);
  });

  test('is found when it replaces text that begins the same way', () => {
    expect(convertPaste('Gone', pasted)).toBe('[G]Haul [C]away\n');
  });

  test('is not seen in typing, deleting or plain words', () => {
    expect(convertPaste(pasted, `${pasted}\n`)).toBeNull();
    expect(convertPaste(pasted + pasted, pasted)).toBeNull();
    expect(convertPaste('', 'Am I early\nA fair wind')).toBeNull();
  });
});
