/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const NON_ASCII = /[^ -~\s]/;
// Accents, Hebrew points and Arabic vowel signs. The marks of other scripts spell the word.
const ACCENT = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]/g;
const APOSTROPHE = /['`‘’ʼ]/g;
// Most gaps are one space already, and passing over those halves the time.
const ASCII_GAP = /(?! [a-z0-9])[^a-z0-9]+/g;
const ANY_GAP = /(?! [a-z0-9])[^\p{L}\p{N}\p{M}\p{So}]+/gu;

/**
 * Text as search and sorting compare it: lower case, no accents or apostrophes,
 * and one space for each run of other punctuation and white space.
 */
export function foldText(text: string): string {
  const bare = text.replace(APOSTROPHE, '');
  if (!NON_ASCII.test(bare)) return bare.toLowerCase().replace(ASCII_GAP, ' ').trim();
  return bare
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(ANY_GAP, ' ')
    .trim();
}

/** Orders folded text. `localeCompare` can stall an Android phone for seconds. */
export const compareText = (one: string, other: string) => (one < other ? -1 : one > other ? 1 : 0);
