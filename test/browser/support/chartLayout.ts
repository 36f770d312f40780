import type { Locator } from '@playwright/test';

interface Mark {
  text: string;
  left: number;
  right: number;
  middle: number;
}

/** Where each line's chords and letters are drawn, and the size of its words. */
function measure(lines: Locator) {
  return lines.evaluateAll((elements) =>
    elements.map((line) => {
      const drawn = { chords: [] as Mark[], letters: [] as Mark[], size: 0 };
      const walker = document.createTreeWalker(line, NodeFilter.SHOW_TEXT);
      for (let node = walker.nextNode(); node?.parentElement; node = walker.nextNode()) {
        const isChord = node.parentElement.closest('[data-testid=chord]') !== null;
        drawn.size = Math.max(drawn.size, parseFloat(getComputedStyle(node.parentElement).fontSize));
        for (const match of (node.textContent ?? '').matchAll(isChord ? /[^\s\p{Cf}]+/gu : /[^\s\p{Cf}]/gu)) {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          // A name that is wider than the page takes several rows. The last is the one next to its words.
          const { left, right } = range.getBoundingClientRect();
          const { top = NaN, bottom = NaN } = [...range.getClientRects()].at(-1) ?? {};
          drawn[isChord ? 'chords' : 'letters'].push({
            text: match[0],
            left,
            right,
            middle: (top + bottom) / 2,
          });
        }
      }
      return drawn;
    }),
  );
}

const TOLERANCE = 1.5;
const withoutChords = (text: string) => text.replace(/\[.*?\]/g, '');
const lettersOf = (text: string) => withoutChords(text).replace(/\s/g, '');

/** All that is wrong with how these lines of ChordPro are drawn. `lines` holds one element for each. */
export async function layoutFaults(lines: Locator, source: string[], pageWidth: number): Promise<string[]> {
  const drawn = await measure(lines);
  return source.flatMap((text, lineIndex) => {
    const { chords = [], letters = [], size = 0 } = drawn[lineIndex] ?? {};
    const brackets = [...text.matchAll(/\[(.*?)\](?=([^\s[])?)/g)];
    if (letters.map((letter) => letter.text).join('') !== lettersOf(text)) return `${text}: the words differ`;
    if (`${chords.map((chord) => chord.text)}` !== `${brackets.map(([, name]) => name)}`)
      return `${text}: the chords differ`;

    const isRightToLeft = /\p{Script=Hebrew}/u.test(text);
    const start = (mark: Mark) => (isRightToLeft ? -mark.right : mark.left);
    const shareRow = (one: Mark, other: Mark) => Math.abs(one.middle - other.middle) < size * 0.9;
    const touch = (one: Mark, other: Mark) =>
      shareRow(one, other) && Math.max(one.left - other.right, other.left - one.right) < size * 0.2;
    const faults: string[] = [];

    for (const mark of [...chords, ...letters])
      if (mark.left < 0 || mark.right > pageWidth) faults.push(`${mark.text} is cut off`);

    chords.forEach((chord, index) => {
      const bracket = brackets[index];
      const syllable = bracket?.[2] && letters[lettersOf(text.slice(0, bracket.index)).length];
      const rise = syllable ? (syllable.middle - chord.middle) / size : 1;
      if (rise < 0.9 || rise > 1.6 || (syllable && Math.abs(start(chord) - start(syllable)) > TOLERANCE))
        faults.push(`${chord.text} does not start above its syllable`);
      const touched = [...chords.slice(index + 1), ...letters].find((other) => touch(chord, other));
      if (touched) faults.push(`${chord.text} touches ${touched.text}`);
    });

    letters.forEach((letter, index) => {
      const next = letters[index + 1];
      if (next && (shareRow(letter, next) ? start(next) < start(letter) : next.middle < letter.middle))
        faults.push(`${next.text} is drawn before ${letter.text}`);
    });

    let taken = 0;
    for (const word of text.split(' ')) {
      const [first, ...rest] = letters.slice(taken, (taken += lettersOf(word).length));
      const fitsPage =
        word.replace(/[[\]]/g, '').length * size * 0.7 < pageWidth && !/\p{Script=Han}/u.test(word);
      if (first && fitsPage && rest.some((letter) => !shareRow(first, letter)))
        faults.push(`${word} is broken`);
    }
    return faults.map((fault) => `${text}: ${fault}`);
  });
}
